import { systemClock } from '@belfry/core/time/clock';
import { DAY_MS } from '@belfry/core/time/durations';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { disableNetwork } from 'firebase/firestore';

import { readDocument, writeDocument } from '../../test/support/backend';
import {
  launchInThread,
  listReplies,
  openThread,
  sendReply,
  setOnline,
  writeNumberedPosts,
  writeReply,
} from '../../test/support/discussionsApp';
import { createAttachmentRecord } from '../../test/support/discussionsRecords';
import {
  enterText,
  openLink,
  pressButton,
  selectMenuItem,
  selectOption,
} from '../../test/support/interactions';
import { closeApp, createPhone, launchSignedIn, restartApp } from '../../test/support/phone';

function listAnswerTexts() {
  return screen.getAllByText(/^Answer/).map((element) => element.children.join(''));
}

describe('reading', () => {
  it('sorts live replies by votes, or by newest', async () => {
    const { thread } = await launchInThread();

    await writeReply(thread, { body: 'Answer with votes', votes: 2, createdAt: new Date(1000) });
    await writeReply(thread, { body: 'Answer from today' });
    await waitFor(() =>
      expect(listAnswerTexts()).toEqual(['Answer with votes', 'Answer from today']),
    );

    await selectOption('Newest');
    await waitFor(() =>
      expect(listAnswerTexts()).toEqual(['Answer from today', 'Answer with votes']),
    );
  });

  it('loads the next page at the end of the list', async () => {
    const { thread } = await launchInThread();
    await writeNumberedPosts({ communityId: thread.communityId, threadId: thread.id }, 26);
    let scrollView = await screen.findByText('Answer 1');
    while (scrollView.type !== 'RCTScrollView') scrollView = scrollView.parent;

    await fireEvent.scroll(scrollView, { nativeEvent: { contentOffset: { x: 0, y: 1000 } } });

    expect(await screen.findByText('Answer 26')).toBeOnTheScreen();
  });

  it('takes a reply offline in a thread that was only listed', async () => {
    const { phone, thread } = await launchInThread();
    await writeNumberedPosts({ communityId: thread.communityId, threadId: null }, 1);
    await openLink(phone, `belfry://communities/${thread.communityId}`);
    await screen.findByText('Answer 1');
    await setOnline(phone, false);

    await pressButton('Answer 1');
    await sendReply('Thank you');

    expect(await screen.findByText('Pending')).toBeOnTheScreen();
  });

  it('keeps stored replies on screen while the listener fails, and recovers by itself', async () => {
    const { student, phone, thread } = await launchInThread();
    await writeDocument(`posts/${thread.id}`, { authorId: student.userId });
    await writeReply(thread, { body: 'Answer before the failure' });
    await screen.findByText('Answer before the failure');
    // The phone does not pull a record with an old `updatedAt`, so only the rules see the change.
    const connectionPath = `connections/${student.userId}_${thread.communityId}`;
    await writeDocument(connectionPath, { deleted: true, updatedAt: new Date(0) });
    await restartApp(phone);
    await openThread(phone, thread);

    await screen.findByText(/^Updates aren’t coming through/);
    expect(screen.getByText('Answer before the failure')).toBeOnTheScreen();

    await writeDocument(connectionPath, { deleted: false });
    await writeReply(thread, { body: 'Answer after the failure' });
    expect(await screen.findByText('Answer after the failure')).toBeOnTheScreen();
  });

  it('opens a link', async () => {
    const { phone } = await launchInThread({
      threadProperties: { body: 'See https://example.edu/notes.' },
    });

    await fireEvent.press(screen.getByRole('link'));

    expect(phone.links.openedUrls).toEqual(['https://example.edu/notes']);
  });

  it('opens an attached file', async () => {
    const { phone } = await launchInThread({
      threadProperties: { attachments: [createAttachmentRecord()] },
    });

    await pressButton('Open notes.pdf');

    expect(phone.attachmentFiles.openedUrls).toEqual(['http://127.0.0.1/notes.pdf']);
  });

  it('loads no attachment without a media store', async () => {
    await launchInThread({
      phone: createPhone({ mediaStore: null }),
      threadProperties: { attachments: [createAttachmentRecord({ kind: 'image' })] },
    });

    expect(screen.getByText('Photo')).toBeOnTheScreen();
    expect(screen.queryByLabelText('View photo')).not.toBeOnTheScreen();
  });

  it('shows a vote on the student’s other phone', async () => {
    const { student, thread } = await launchInThread();
    await pressButton('Vote up, 0 votes');
    await screen.findByRole('button', { name: 'You voted, 1 vote' });
    await closeApp();

    const { phone: otherPhone } = await launchSignedIn({ student });
    await openThread(otherPhone, thread);

    expect(await screen.findByRole('button', { name: 'You voted, 1 vote' })).toBeOnTheScreen();
  });
});

describe('own posts', () => {
  async function launchWithOwnReply() {
    const { student, phone, thread } = await launchInThread();
    await writeReply(thread, { authorId: student.userId, body: 'First version' });
    return { phone, thread };
  }

  it('marks an edited reply', async () => {
    await launchWithOwnReply();

    await selectMenuItem('Options for your post', 'Edit');
    await enterText('Your post', 'Second version');
    await pressButton('Save');

    await screen.findByText('Second version');
    expect(screen.getByText(/· edited$/)).toBeOnTheScreen();
  });

  it('asks before closing an edit that the server has not received', async () => {
    const { phone } = await launchWithOwnReply();
    await selectMenuItem('Options for your post', 'Edit');
    await enterText('Your post', 'Second version');
    await disableNetwork(phone.firebase.firestore);
    await pressButton('Save');
    await screen.findByText(/· edited$/, { includeHiddenElements: true });

    await pressButton('Close');

    expect(await screen.findByRole('button', { name: 'Keep editing' })).toBeOnTheScreen();
  });

  it('deletes a reply', async () => {
    const { thread } = await launchWithOwnReply();

    await selectMenuItem('Options for your post', 'Delete');
    await pressButton('Delete');

    await screen.findByText(/^No replies yet/);
    expect(await listReplies(thread)).toEqual([]);
  });
});

describe('a reply that stayed queued for 24 h', () => {
  async function launchWithExpiredReply() {
    const { phone, thread } = await launchInThread({
      phone: createPhone({ clock: { ...systemClock } }),
    });
    await setOnline(phone, false);
    await sendReply('A late answer');
    phone.clock.getNowMs = () => Date.now() + DAY_MS;
    await setOnline(phone, true);
    await screen.findByText('It couldn’t be sent within 24 hours.');
    return { phone, thread };
  }

  it('is sent by Retry', async () => {
    const { thread } = await launchWithExpiredReply();

    await pressButton('Retry');

    await waitFor(async () =>
      expect(await listReplies(thread)).toMatchObject([{ body: 'A late answer' }]),
    );
  });

  it('can be read and discarded outside its thread', async () => {
    const { phone } = await launchWithExpiredReply();
    await openLink(phone, 'belfry://communities');

    await pressButton('Show');
    await screen.findByText('A late answer');
    await pressButton('Discard');

    expect(await screen.findByText('Nothing left to do')).toBeOnTheScreen();
  });
});

describe('following', () => {
  async function launchWithReplyPush() {
    const { student, phone, thread } = await launchInThread();
    await pressButton('Follow');
    await waitFor(async () =>
      expect(await readDocument(`posts/${thread.id}/follows/${student.userId}`)).toBeDefined(),
    );
    await openLink(phone, 'belfry://communities');
    await writeReply(thread, { body: 'It is symmetric.' });
    await waitFor(() => expect(phone.localNotifications.presented).toHaveLength(1));
    return phone;
  }

  it('opens the thread from the push', async () => {
    const phone = await launchWithReplyPush();

    await openLink(phone, phone.localNotifications.presented[0].link);

    expect(await screen.findByText('It is symmetric.')).toBeOnTheScreen();
  });

  it('marks a listed push as read when it is opened', async () => {
    await launchWithReplyPush();

    await pressButton('Notifications, 1 unread');
    await pressButton(/^Unread: Discussion University/);
    await screen.findByText('It is symmetric.');
    await pressButton('Back');

    await screen.findByText('Discussion University');
    expect(screen.queryByRole('button', { name: /^Unread/ })).not.toBeOnTheScreen();
  });
});
