import { systemClock } from '@belfry/core/time/clock';
import { MINUTE_MS } from '@belfry/core/time/durations';
import { screen, waitFor } from '@testing-library/react-native';

import { writeDocument } from '../../test/support/backend';
import {
  launchInThread,
  listReplies,
  openThread,
  sendReply,
  setOnline,
} from '../../test/support/discussionsApp';
import { enterText, openLink, pressButton, selectMenuItem } from '../../test/support/interactions';
import { createPhone, restartApp } from '../../test/support/phone';

const UPLOAD_URL = 'http://127.0.0.1/upload';

function launchWithMediaStore() {
  const mediaStore = {
    upload: jest.fn(async ({ bytes, mime }) => ({ url: UPLOAD_URL, bytes, mime })),
    remove: jest.fn(async () => {}),
  };
  return launchInThread({ phone: createPhone({ mediaStore, clock: { ...systemClock } }) });
}

async function attachFile(phone, bytes = 1000) {
  phone.files.queueFile({ name: 'notes.pdf', mime: 'application/pdf', text: '', bytes });
  await selectMenuItem('Attach', 'File');
}

async function expectSentAttachment(thread, attachment) {
  await pressButton('Send');
  await waitFor(async () =>
    expect(await listReplies(thread)).toMatchObject([{ attachments: [attachment] }]),
  );
}

it('keeps the text and the attachments of a draft across a restart', async () => {
  const { phone, thread } = await launchWithMediaStore();
  await enterText('Write a reply', 'Half a thought');
  await selectMenuItem('Attach', 'Photo');

  await restartApp(phone);
  await openThread(phone, thread);

  expect(await screen.findByDisplayValue('Half a thought')).toBeOnTheScreen();
  await expectSentAttachment(thread, { kind: 'image', url: UPLOAD_URL });
});

it.each([
  ['member', 'Post not available'],
  ['moderator', /^Hidden\./],
])('shows a %s the draft of a thread that has been hidden', async (role, expectedNotice) => {
  const { thread } = await launchInThread({ role });
  await enterText('Write a reply', 'Half a thought');

  await writeDocument(`posts/${thread.id}`, { hidden: true });

  await screen.findByText(expectedNotice);
  expect(screen.getByText('Half a thought')).toBeOnTheScreen();
});

it('warns that signing out removes a draft', async () => {
  const { phone } = await launchInThread();
  await enterText('Write a reply', 'Half a thought');
  await openLink(phone, 'belfry://settings');

  await pressButton(/Sign out/);

  expect(await screen.findByText(/^1 draft of a post hasn’t been sent/)).toBeOnTheScreen();
});

it('keeps a text of 4,001 characters, but does not send it', async () => {
  await launchInThread();

  await enterText('Write a reply', 'a'.repeat(4001));

  expect(screen.getByText('A post can have 4,000 characters. Remove 1.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

it('refuses a file over 20 MB before uploading it', async () => {
  const { phone } = await launchWithMediaStore();

  await attachFile(phone, 20_971_521);

  await screen.findByText('That file is too large. The limit is 20 MB.');
  expect(phone.mediaStore.upload).not.toHaveBeenCalled();
});

it('refuses a fifth attachment', async () => {
  const { phone } = await launchWithMediaStore();

  for (let count = 0; count < 5; count++) await attachFile(phone);

  await screen.findByText('A post can have up to 4 attachments.');
  expect(phone.mediaStore.upload).toHaveBeenCalledTimes(4);
});

it('shows the progress of an upload, and waits for it', async () => {
  const { phone } = await launchWithMediaStore();
  phone.mediaStore.upload.mockImplementation(
    (_file, onProgress) => new Promise(() => onProgress(0.4)),
  );

  await attachFile(phone);

  expect(await screen.findByText('Uploading… 40%')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

it('keeps a failed upload for Retry', async () => {
  const { phone, thread } = await launchWithMediaStore();
  phone.mediaStore.upload.mockRejectedValueOnce(new Error('Status 503'));

  await attachFile(phone);
  await screen.findByText('The upload failed.');
  await pressButton('Retry');

  await expectSentAttachment(thread, { kind: 'file', name: 'notes.pdf', url: UPLOAD_URL });
});

it('says that a file which was never uploaded is gone', async () => {
  const { phone, thread } = await launchWithMediaStore();
  await setOnline(phone, false);
  await attachFile(phone);

  phone.attachmentFiles.isCacheCleared = true;
  await restartApp(phone);
  await openThread(phone, thread);

  expect(await screen.findByText(/^This file is no longer on your phone/)).toBeOnTheScreen();
});

it('removes the upload of a removed attachment', async () => {
  const { phone } = await launchWithMediaStore();
  await attachFile(phone);

  await pressButton('Remove notes.pdf');

  expect(phone.mediaStore.remove).toHaveBeenCalledWith(UPLOAD_URL);
});

it('plays a recording before it is sent', async () => {
  await launchWithMediaStore();

  await pressButton('Record a voice message');
  await pressButton('Stop recording');
  await pressButton('Play voice message');

  expect(screen.getByRole('button', { name: 'Pause voice message' })).toBeOnTheScreen();
});

it('does not record after a double tap on Send', async () => {
  const { phone } = await launchWithMediaStore();
  const requestMicrophone = jest.spyOn(phone.voiceAudio, 'requestMicrophone');
  jest.spyOn(phone.clock, 'getNowMs').mockReturnValue(Date.now());

  await sendReply('Thank you');
  await pressButton('Record a voice message');

  expect(requestMicrophone).not.toHaveBeenCalled();
});

it('ends a recording after five minutes', async () => {
  const { phone, thread } = await launchWithMediaStore();
  await pressButton('Record a voice message');
  await screen.findByText('Recording');

  phone.clock.getNowMs = () => Date.now() + 5 * MINUTE_MS;

  await expectSentAttachment(thread, { kind: 'voice', durationSec: 300 });
});

it('keeps a recording in the draft when the student leaves the thread', async () => {
  const { phone, thread } = await launchWithMediaStore();
  await pressButton('Record a voice message');
  await screen.findByText('Recording');

  await pressButton('Back');
  await openThread(phone, thread);

  expect(await screen.findByRole('button', { name: 'Play voice message' })).toBeOnTheScreen();
});

it('explains a denied microphone and offers the settings', async () => {
  const { phone } = await launchWithMediaStore();
  phone.voiceAudio.isMicrophoneGranted = false;

  await pressButton('Record a voice message');
  await screen.findByText('Allow the microphone to record a voice message.');
  await pressButton('Open settings');

  expect(phone.links.openedUrls).toEqual(['app-settings:']);
});

it('says that attachments are unavailable without a media store', async () => {
  await launchInThread({ phone: createPhone({ mediaStore: null }) });

  await selectMenuItem('Attach', 'Photo');

  expect(await screen.findByText(/aren’t available in this version/)).toBeOnTheScreen();
});
