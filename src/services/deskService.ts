import {
  closeDeskThreadContract,
  createDeskThreadContract,
  sendDeskMessageContract,
  type NewDeskMessage,
  type NewDeskThread,
} from '../models/callables/desk';
import type {MemberClient} from './memberClient';

export async function createDeskThread(
  client: MemberClient,
  thread: NewDeskThread,
): Promise<void> {
  await client.callFunction(createDeskThreadContract, thread);
}

export async function sendDeskMessage(
  client: MemberClient,
  message: NewDeskMessage,
): Promise<void> {
  await client.callFunction(sendDeskMessageContract, message);
}

export async function closeDeskThread(
  client: MemberClient,
  threadId: string,
): Promise<void> {
  await client.callFunction(closeDeskThreadContract, {threadId});
}
