import {clearAllMockStorages} from '@react-native-async-storage/async-storage/jest';
import {applyPreferenceChanges} from '../../src/domain/memberPreferences';
import {AppError} from '../../src/models/appError';
import {
  signInMember,
  signOutUser,
  watchUser,
} from '../../src/services/authService';
import {callFunction} from '../../src/services/callableService';
import {
  fetchDocuments,
  watchDocuments,
} from '../../src/services/documentService';
import {
  updateMemberPreferences,
  watchMember,
} from '../../src/services/memberService';
import {parseDocuments} from '../../src/services/parseDocuments';
import {createFirestoreRecordServer} from '../../src/services/sync/firestoreRecordServer';
import {createMemoryRecordServer} from '../testing/memoryRecordServer';

/**
 * `documents` maps a collection to its documents, or to the error that reading it gives.
 * `functions` maps a callable's name to its handler.
 */
export function createFakeBackend({member, documents = {}, functions = {}}) {
  const recordServer = createMemoryRecordServer();
  const documentsByCollection = {...documents};
  const documentListeners = new Set<() => void>();
  let preferences = member;

  function assertReachable() {
    if (!recordServer.isReachable) {
      throw new AppError('connectionNeeded', 'isReachable is false');
    }
  }

  function readDocuments(source) {
    const collectionDocuments = documentsByCollection[source.collection] ?? [];
    if (collectionDocuments instanceof Error) {
      throw collectionDocuments;
    }
    const {filter} = source;
    return parseDocuments(
      source,
      collectionDocuments.filter(
        document => !filter || document[filter.field] === filter.value,
      ),
    );
  }

  clearAllMockStorages();
  jest.mocked(createFirestoreRecordServer).mockReturnValue(recordServer);
  jest.mocked(signInMember).mockReset().mockResolvedValue(member);
  jest.mocked(signOutUser).mockResolvedValue();
  jest.mocked(watchUser).mockReturnValue(jest.fn());
  jest.mocked(watchMember).mockReturnValue(jest.fn());
  jest
    .mocked(updateMemberPreferences)
    .mockReset()
    .mockImplementation(async (_client, changes) => {
      assertReachable();
      preferences = applyPreferenceChanges(preferences, changes);
      return preferences;
    });
  jest
    .mocked(callFunction)
    .mockImplementation(async (_firebase, contract, input) =>
      functions[contract.name](input),
    );
  jest.mocked(fetchDocuments).mockImplementation(async (_firestore, source) => {
    assertReachable();
    return readDocuments(source);
  });
  jest
    .mocked(watchDocuments)
    .mockImplementation((_firestore, source, onChange) => {
      const notifyListener = () => onChange(readDocuments(source));
      documentListeners.add(notifyListener);
      return () => documentListeners.delete(notifyListener);
    });

  return {
    recordServer,
    signInMember: jest.mocked(signInMember),
    getPreferences: () => preferences,
    getMemberObserver: () => jest.mocked(watchMember).mock.lastCall[2],
    setDocuments(collection, collectionDocuments) {
      documentsByCollection[collection] = collectionDocuments;
      documentListeners.forEach(notifyListener => notifyListener());
    },
  };
}
