import {notifyManager} from '@tanstack/react-query';
import {configure} from '@testing-library/react-native';
import '../../src/i18n/i18n';

jest.mock('@gorhom/bottom-sheet', () => require('./bottomSheetMock'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The modules that contact Firebase. fakeBackend.ts implements them.
jest.mock('../../src/services/authService');
jest.mock('../../src/services/callableService');
jest.mock('../../src/services/documentService');
jest.mock('../../src/services/firebaseClient', () => ({
  setFirestoreOnline: async () => {},
}));
jest.mock('../../src/services/memberService');
jest.mock('../../src/services/sync/firestoreRecordServer');

configure({asyncUtilTimeout: 10_000});
// React Query's default setTimeout would update components outside act().
notifyManager.setScheduler(queueMicrotask);
