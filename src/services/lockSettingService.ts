import * as z from 'zod';
import type {MemberStorage} from './storage/MemberStorage';

const SETTING_KEY = 'setting/biometricLock';

const lockSettingSchema = z.object({
  isEnabled: z.boolean(),
  /** False until `isEnabled` has been copied to `biometricLock` in the member document. */
  isUploaded: z.boolean(),
});

/** One member's choice on this installation. */
export type LockSetting = z.infer<typeof lockSettingSchema>;

export async function readLockSetting(
  storage: MemberStorage,
): Promise<LockSetting> {
  const setting = await storage.readValue(SETTING_KEY, lockSettingSchema);
  return setting ?? {isEnabled: false, isUploaded: true};
}

export function writeLockSetting(
  storage: MemberStorage,
  setting: LockSetting,
): Promise<void> {
  return storage.writeValue(SETTING_KEY, setting);
}
