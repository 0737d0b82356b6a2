import {
  HttpsError,
  onCall,
  type CallableFunction,
  type CallableOptions,
} from 'firebase-functions/https';
import * as z from 'zod';
import {AppError} from '../../src/models/appError';
import type {CallableContract} from '../../src/models/callables/contract';
import {memberSchema, type Member} from '../../src/models/member';
import {firestore} from './adminApp';
import {findMembershipError} from './membership';

interface AccessOptions {
  isStaffOnly?: boolean;
  /** Accepts `status: 'deleted'`, so that an interrupted deletion can be retried. */
  isDeletedMemberAllowed?: boolean;
}

async function authorizeCaller(
  userId: string | undefined,
  access: AccessOptions,
): Promise<Member> {
  if (!userId) {
    throw new HttpsError('unauthenticated', 'request.auth is missing', {
      code: 'sessionExpired',
    });
  }
  const member = await firestore.doc(`members/${userId}`).get();
  const code = findMembershipError(member);
  if (code && !(code === 'accountDeleted' && access.isDeletedMemberAllowed)) {
    throw new HttpsError(
      'permission-denied',
      `status of members/${userId} must be "active", got "${member.get('status')}"`,
      {code},
    );
  }
  if (access.isStaffOnly && member.get('role') !== 'staff') {
    throw new HttpsError(
      'permission-denied',
      `role must be "staff", got "${member.get('role')}"`,
      {code: 'staffOnly'},
    );
  }
  return memberSchema.parse({...member.data(), id: userId});
}

/**
 * Defines a callable that authorizes the caller and parses the input before `handler`
 * runs. The code of an AppError that `handler` throws is sent to the app.
 */
export function defineCallable<Input, Output>(
  contract: CallableContract<Input, Output>,
  handler: (input: Input, caller: Member) => Promise<Output>,
  {
    isStaffOnly,
    isDeletedMemberAllowed,
    ...runtimeOptions
  }: AccessOptions & CallableOptions = {},
): CallableFunction<unknown, Promise<Output>> {
  return onCall(runtimeOptions, async request => {
    const caller = await authorizeCaller(request.auth?.uid, {
      isStaffOnly,
      isDeletedMemberAllowed,
    });
    const input = contract.inputSchema.safeParse(request.data ?? {});
    if (!input.success) {
      throw new HttpsError('invalid-argument', z.prettifyError(input.error), {
        code: 'invalidInput',
      });
    }
    try {
      return await handler(input.data, caller);
    } catch (error) {
      throw error instanceof AppError
        ? new HttpsError('failed-precondition', error.message, {
            code: error.code,
          })
        : error;
    }
  });
}
