import { EmailAuthProvider } from 'firebase/auth';
import { expect, it, vi } from 'vitest';

import { createHeadlessPhone, openAccountScope } from '../../test/support/headlessPhone';
import { createStudent, readDocument } from '../../test/support/server';
import { deleteAccount } from './deleteAccount';

vi.mock('./revokeAppleSignIn', () => ({
  revokeAppleSignIn: () => Promise.reject(new Error('Status 400')),
}));

it('deletes the account although revoking Sign in with Apple fails', async () => {
  const student = await createStudent();
  const phone = await createHeadlessPhone(student);

  await deleteAccount((await openAccountScope(phone)).device, {
    credential: EmailAuthProvider.credential(student.email, student.password),
    appleAuthorization: { code: 'apple-code', bundleId: 'app.belfry.student' },
  });

  expect(phone.loggedErrors).toMatchObject([{ message: 'Revoking Sign in with Apple failed' }]);
  expect(await readDocument(`users/${student.userId}`)).toBeUndefined();
});
