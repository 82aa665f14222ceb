import { expect, it } from 'vitest';

import { createStudent, readDocument, serverServices } from '../../../test/support/server';

const PAYLOAD = { id: 'changes_1', type: 'import_changes', changeCount: 2 };
const { push, firestore } = serverServices;

it('stores the push as an unread notification', async () => {
  const { userId } = await createStudent();

  await push.send(userId, PAYLOAD);

  expect(await readDocument(`users/${userId}/notifications/changes_1`)).toMatchObject({
    payload: PAYLOAD,
    read: false,
  });
});

it('ignores a second push with the same id', async () => {
  const { userId } = await createStudent();
  await push.send(userId, PAYLOAD);

  await push.send(userId, { ...PAYLOAD, changeCount: 3 });

  const notification = await readDocument(`users/${userId}/notifications/changes_1`);
  expect(notification.payload.changeCount).toBe(2);
});

it('sends nothing when the student turned the category off', async () => {
  const { userId } = await createStudent();
  await firestore.doc(`users/${userId}`).update({ 'preferences.notifications.changes': false });

  await push.send(userId, PAYLOAD);

  expect(await readDocument(`users/${userId}/notifications/changes_1`)).toBeUndefined();
});

it('sends nothing to a deleted account', async () => {
  await push.send('deletedUser', PAYLOAD);

  expect(await readDocument('users/deletedUser/notifications/changes_1')).toBeUndefined();
});
