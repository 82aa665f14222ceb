import {
  checkAccountDeletionContract,
  deleteAccountContract,
} from '@belfry/core/model/accountDeletion';
import { createProfileContract } from '@belfry/core/model/user';
import { onCall } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';
import { runWith } from 'firebase-functions/v1';

import { createCallable, parseRequest, type FunctionGroup } from '../createCallable';
import type { ServerServices } from '../ServerServices';
import { createProfile } from './createProfile';
import {
  deleteAccount,
  DELETION_TIMEOUT_SEC,
  requestAccountDeletion,
  resumeAccountDeletions,
} from './deleteAccount';

export function createAccountFunctions(services: ServerServices): FunctionGroup {
  return {
    createProfile: createCallable(createProfileContract, (userId, request) =>
      createProfile(services, userId, request),
    ),
    deleteAccount: createCallable(deleteAccountContract, (userId, _request, token) =>
      requestAccountDeletion(services, userId, token.auth_time * 1000),
    ),
    checkAccountDeletion: onCall(async ({ data }) => {
      const { userId } = parseRequest(checkAccountDeletionContract, data);
      const profile = await services.firestore.doc(`users/${userId}`).get();
      return { isDeleted: !profile.exists };
    }),
    onUserDeleted: runWith({ timeoutSeconds: DELETION_TIMEOUT_SEC, failurePolicy: true })
      .auth.user()
      .onDelete(({ uid }) => deleteAccount(services, uid)),
    resumeAccountDeletions: onSchedule(
      { schedule: 'every 60 minutes', timeoutSeconds: DELETION_TIMEOUT_SEC },
      () => resumeAccountDeletions(services),
    ),
  };
}
