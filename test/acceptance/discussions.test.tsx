import { screen, waitFor } from '@testing-library/react-native';

import { listUserDocuments, readDocument } from '../support/backend';
import {
  launchInThread,
  listReplies,
  openThread,
  sendReply,
  setOnline,
} from '../support/discussionsApp';
import { pressButton } from '../support/interactions';
import { restartApp } from '../support/phone';

it('check 10: voting twice on the same post raises its count by only 1', async () => {
  const { student, thread } = await launchInThread();

  await pressButton('Vote up, 0 votes');
  await pressButton('You voted, 1 vote');

  await waitFor(async () =>
    expect(await readDocument(`posts/${thread.id}`)).toMatchObject({ votes: 1 }),
  );
  expect(await listUserDocuments(`posts/${thread.id}/votes`, student.userId)).toHaveLength(1);
  expect(screen.getByRole('button', { name: 'You voted, 1 vote' })).toBeOnTheScreen();
});

it('check 11: a reply written offline is pending, across a restart, and is sent when the network returns', async () => {
  const { phone, thread } = await launchInThread();
  await setOnline(phone, false);

  await sendReply('That helps, thank you!');
  await screen.findByText('Pending');
  await restartApp(phone);
  await openThread(phone, thread);

  await screen.findByText('Pending');
  expect(await listReplies(thread)).toEqual([]);

  await setOnline(phone, true);

  await waitFor(() => expect(screen.queryByText('Pending')).not.toBeOnTheScreen());
  expect(await screen.findByText('That helps, thank you!')).toBeOnTheScreen();
  expect(await listReplies(thread)).toMatchObject([{ body: 'That helps, thank you!' }]);
});
