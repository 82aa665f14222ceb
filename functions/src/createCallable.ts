import type { CallableContract } from '@belfry/core/model/callable';
import type { DecodedIdToken } from 'firebase-admin/auth';
import {
  HttpsError,
  onCall,
  type CallableFunction,
  type CallableOptions,
} from 'firebase-functions/https';
import { z } from 'zod';

/** Cloud Functions by deployed name. */
export type FunctionGroup = Record<string, unknown>;

export function parseRequest<Request>(
  contract: CallableContract<Request, unknown>,
  data: unknown,
): Request {
  const request = contract.requestSchema.safeParse(data);
  if (!request.success) throw new HttpsError('invalid-argument', z.prettifyError(request.error));
  return request.data;
}

/** Wraps `handleRequest` with the sign-in check and the contract's request validation. */
export function createCallable<Request, Response>(
  contract: CallableContract<Request, Response>,
  handleRequest: (userId: string, request: Request, token: DecodedIdToken) => Promise<Response>,
  options: CallableOptions = {},
): CallableFunction<unknown, Promise<Response>> {
  return onCall(options, ({ auth, data }) => {
    if (auth === undefined) {
      throw new HttpsError('unauthenticated', `${contract.name} requires a signed-in user`);
    }
    return handleRequest(auth.uid, parseRequest(contract, data), auth.token);
  });
}
