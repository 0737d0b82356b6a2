import {notifyManager} from '@tanstack/react-query';
import {configure} from '@testing-library/react-native';
import '../../src/i18n/i18n';

jest.mock('@gorhom/bottom-sheet', () => require('./bottomSheetMock'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock('react-native-reanimated', () =>
  require('react-native-reanimated/mock'),
);
jest.mock('react-native-worklets', () =>
  require('react-native-worklets/src/mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('../../src/navigation/MenuNavigator', () =>
  require('./deferredMenuNavigator'),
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
// React captures a stack trace for every element, and Jest's limit of 100 makes that slow.
Error.stackTraceLimit = 10;

// These library components update themselves from timers, outside any act() scope.
const SELF_UPDATING_COMPONENTS = [
  'BottomTabView',
  'ForwardRef(FlashList)',
  'ViewHolderCollection',
  'VirtualizedList',
];
const logError = console.error;
console.error = (message, ...values) => {
  if (!(
    String(message).includes('not wrapped in act') &&
    SELF_UPDATING_COMPONENTS.includes(values[0])
  )) {
    logError(message, ...values);
  }
};
