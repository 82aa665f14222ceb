import { expect, it } from 'vitest';

import { createStudent, readDocument, serverServices } from '../../../test/support/server';
import { createProfile } from './createProfile';

const PROFILE = { displayName: 'Second name', locale: 'de' };

it('starts a new account on the Free plan without credits', async () => {
  const { uid } = await serverServices.auth.createUser({});

  await createProfile(serverServices, uid, PROFILE);

  expect(await readDocument(`users/${uid}`)).toMatchObject({ plan: 'free', credits: 0 });
});

it('leaves an existing profile unchanged', async () => {
  const { userId } = await createStudent({ credits: 2 });

  await createProfile(serverServices, userId, PROFILE);

  expect(await readDocument(`users/${userId}`)).toMatchObject({
    displayName: 'Student',
    credits: 2,
  });
});

it('creates no profile for a deleted account', async () => {
  await expect(createProfile(serverServices, 'deletedUser', PROFILE)).rejects.toMatchObject({
    code: 'auth/user-not-found',
  });
});
