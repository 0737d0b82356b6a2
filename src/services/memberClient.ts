import type {Firestore} from 'firebase/firestore';
import type {CallableContract} from '../models/callables/contract';
import type {MemberStorage} from './storage/MemberStorage';
import type {RecordRepository} from './sync/RecordRepository';

/** What a service needs in order to act for the signed-in member. */
export interface MemberClient {
  memberId: string;
  installationId: string;
  firestore: Firestore;
  storage: MemberStorage;
  records: RecordRepository;
  /** Rejects with an AppError, and signs the member out if they are no longer active. */
  callFunction: <Input, Output>(
    contract: CallableContract<Input, Output>,
    input: Input,
    timeoutMs?: number,
  ) => Promise<Output>;
}
