import type { CallableContract } from '@belfry/core/model/callable';
import { FirebaseError } from 'firebase/app';
import { httpsCallable } from 'firebase/functions';

import type { Services } from '../services/Services';

/** Throws at once what the Firebase SDKs would report only after a timeout. */
export function assertOnline(services: Pick<Services, 'network'>): void {
  if (!services.network.getState().isOnline) throw new FirebaseError('unavailable', 'No network');
}

export async function callFunction<Request, Response>(
  services: Pick<Services, 'firebase' | 'network'>,
  contract: CallableContract<Request, Response>,
  request: NoInfer<Request>,
): Promise<Response> {
  assertOnline(services);
  const { data } = await httpsCallable(services.firebase.functions, contract.name)(request);
  return contract.responseSchema.parse(data);
}
