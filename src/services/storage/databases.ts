import {
  createAsyncStorage,
  type AsyncStorage,
} from '@react-native-async-storage/async-storage';
import {MemberStorage} from './MemberStorage';

export function openMemberStorage(memberId: string): Promise<MemberStorage> {
  return MemberStorage.open(createAsyncStorage(`member-${memberId}`));
}

/** Holds values that belong to the installation and to no member. */
export function openInstallationDatabase(): AsyncStorage {
  return createAsyncStorage('installation');
}
