import type {PushMessage} from '../models/notification';
import type {MemberClient} from '../services/memberClient';

export type PushRecipient = Pick<
  MemberClient,
  'memberId' | 'installationId' | 'storage'
>;

export type PushListener = (message: PushMessage) => Promise<void>;

export interface PushGateway {
  /** Stores the installation id in `pushToken`. Earlier messages are never delivered. */
  register(recipient: PushRecipient): Promise<void>;
  /** Clears `pushToken`. */
  unregister(recipient: PushRecipient): Promise<void>;
  /** Sets the listener that receives each message once, oldest first. */
  onMessage(listener: PushListener): void;
  /** Delivers messages as the server writes them. Returns the unsubscribe function. */
  watchMessages(recipient: PushRecipient): () => void;
  /** Delivers the pending messages and returns their count. */
  fetchMessages(recipient: PushRecipient): Promise<number>;
}
