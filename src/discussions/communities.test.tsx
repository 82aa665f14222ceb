import { screen, waitFor } from '@testing-library/react-native';

import { readDocument, writeDocument } from '../../test/support/backend';
import {
  createEnrolledStudent,
  launchInThread,
  writeNumberedPosts,
  writeReply,
} from '../../test/support/discussionsApp';
import {
  createInstitutionRecord,
  createReportRecord,
  LINEAR_ALGEBRA,
} from '../../test/support/discussionsRecords';
import {
  enterText,
  openLink,
  openTab,
  pressButton,
  selectMenuItem,
  selectOption,
} from '../../test/support/interactions';
import { launchSignedIn } from '../../test/support/phone';

const MIRA_MENU = 'Options for the post by Mira';

describe('communities', () => {
  async function launchOnCommunities() {
    const institution = createInstitutionRecord();
    await writeDocument(`institutions/${institution.id}`, institution);
    const student = await createEnrolledStudent({ institution, courses: [LINEAR_ALGEBRA] });
    await launchSignedIn({ student });
    await openTab('Discuss');
  }

  it('finds a community by its course code', async () => {
    await launchOnCommunities();

    await enterText('Search communities', '104');

    await screen.findByRole('button', { name: 'Join Linear Algebra' });
    expect(screen.queryByText('Discussion University')).not.toBeOnTheScreen();
  });

  it('counts a student as a member from joining until leaving', async () => {
    await launchOnCommunities();
    await pressButton('Join Linear Algebra');
    await screen.findByText('Your communities');
    await pressButton(/104.218 · 1 member/);

    await selectMenuItem('More', 'Leave community');
    await pressButton('Leave');

    await waitFor(() => expect(screen.getByText('104.218 · No members yet')).toBeOnTheScreen());
  });

  it('shows a new thread in the list', async () => {
    const { phone, thread } = await launchInThread();
    await openLink(phone, `belfry://communities/${thread.communityId}`);

    await pressButton('New thread');
    await enterText('Your post', 'When is the exam?');
    await pressButton('Post');

    expect(await screen.findByRole('button', { name: 'When is the exam?' })).toBeOnTheScreen();
  });
});

describe('reports and blocks', () => {
  async function reportPost() {
    await selectMenuItem(MIRA_MENU, 'Report');
    await selectOption(/^Cheating/);
    await pressButton('Send report');
  }

  it('accepts one report with its reason', async () => {
    const { student, thread } = await launchInThread();

    await reportPost();
    await screen.findByText('Thanks. The moderators will take a look.');
    await reportPost();

    await screen.findByText('You’ve already reported this post.');
    expect(await readDocument(`posts/${thread.id}/reports/${student.userId}`)).toMatchObject({
      reason: 'cheating',
    });
  });

  it('replaces the posts of a blocked author until the author is unblocked', async () => {
    const classmate = await createEnrolledStudent({ institution: createInstitutionRecord() });
    const { phone, thread } = await launchInThread({
      threadProperties: { authorId: classmate.userId },
    });

    await selectMenuItem(MIRA_MENU, 'Block author');
    await pressButton('Block');
    await screen.findByText('A post by someone you blocked.');
    expect(screen.queryByText(thread.body)).not.toBeOnTheScreen();

    await openLink(phone, 'belfry://communities');
    await selectMenuItem('More', 'Blocked people');
    await pressButton('Unblock');
    expect(await screen.findByText('Nobody is blocked')).toBeOnTheScreen();
  });

  it('lists the threads that follow a full page by a blocked author', async () => {
    const { student, phone, thread } = await launchInThread({
      threadProperties: { authorId: 'otherClassmate', createdAt: new Date(0) },
    });
    const block = { blockedUserId: 'classmate', displayName: 'Mira' };
    await writeDocument(`users/${student.userId}/blockedUsers/classmate`, block);
    await writeNumberedPosts({ communityId: thread.communityId, threadId: null }, 25);

    await openLink(phone, `belfry://communities/${thread.communityId}`);

    expect(await screen.findByRole('button', { name: thread.body })).toBeOnTheScreen();
  });
});

describe('moderation', () => {
  it('tells the author that a reply is hidden', async () => {
    const { student, thread } = await launchInThread();

    await writeReply(thread, { authorId: student.userId, hidden: true });

    expect(await screen.findByText(/^Your post was hidden/)).toBeOnTheScreen();
  });

  it('lets a moderator hide and restore a post in its thread', async () => {
    const { thread } = await launchInThread({ role: 'moderator' });

    await selectMenuItem(MIRA_MENU, 'Hide');
    await screen.findByText('Post hidden.');
    await selectMenuItem(MIRA_MENU, 'Restore');

    await screen.findByText('Post restored.');
    expect(await readDocument(`posts/${thread.id}`)).toMatchObject({ hidden: false });
  });

  it('lets a moderator resolve an open report from the community', async () => {
    const { phone, thread } = await launchInThread({ role: 'moderator' });
    await writeDocument(
      `posts/${thread.id}/reports/reporter`,
      createReportRecord(thread, 'reporter'),
    );
    await openLink(phone, `belfry://communities/${thread.communityId}`);

    await pressButton('Review');
    await screen.findByText('1 × Spam or advertising');
    await pressButton('Resolve');

    expect(await screen.findByText('No open reports')).toBeOnTheScreen();
  });
});
