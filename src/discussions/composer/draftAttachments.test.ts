import { expect, it, vi } from 'vitest';
import { createStore } from 'zustand/vanilla';

import { createFakeDiscussionServices } from '../../../dev/fakes/discussions/fakeDiscussionServices';
import { createFakeKeyValueStore } from '../../../dev/fakes/fakeStorage';
import { ScopedStorage } from '../../storage/ScopedStorage';
import {
  addAttachment,
  discardDraft,
  removeAttachment,
  startDraftUploads,
} from './draftAttachments';
import { getDraft, listDrafts, updateDraft } from './drafts';

const DRAFT_ID = 'community';
const UPLOAD_URL = 'http://127.0.0.1/upload';
const FILE = {
  kind: 'file',
  uri: 'file:///notes.pdf',
  name: 'notes.pdf',
  mime: 'application/pdf',
  bytes: 1000,
  durationSec: null,
};

async function startAccount({ isOnline = true } = {}) {
  const services = {
    ...createFakeDiscussionServices(),
    keyValueStore: createFakeKeyValueStore(),
    mediaStore: { upload: async () => ({ url: UPLOAD_URL }), remove: vi.fn(async () => {}) },
    network: createStore(() => ({ isOnline })),
  };
  const storage = await ScopedStorage.open(services, 'account/');
  const account = { services, storage, signOutHandlers: [] };
  startDraftUploads(account);
  return account;
}

const getAttachment = (account) => getDraft(account, DRAFT_ID).attachments[0];
const expectUploaded = (account) => expect.poll(() => getAttachment(account).url).toBe(UPLOAD_URL);

it.each([
  [20_971_520, 'added'],
  [20_971_521, 'tooLarge'],
])('reports a file of %i bytes as %s', async (bytes, expectedResult) => {
  expect(addAttachment(await startAccount(), DRAFT_ID, { ...FILE, bytes })).toBe(expectedResult);
});

it('uploads a file that was attached offline when the network returns', async () => {
  const account = await startAccount({ isOnline: false });
  addAttachment(account, DRAFT_ID, FILE);

  account.services.network.setState({ isOnline: true });

  await expectUploaded(account);
});

it('removes the upload of an attachment that was removed while it was uploading', async () => {
  const account = await startAccount();
  addAttachment(account, DRAFT_ID, FILE);

  removeAttachment(account, DRAFT_ID, getAttachment(account));

  await expect.poll(() => account.services.mediaStore.remove.mock.calls).toEqual([[UPLOAD_URL]]);
});

it('removes a discarded draft with its upload', async () => {
  const account = await startAccount();
  updateDraft(account, DRAFT_ID, { body: 'Text' });
  addAttachment(account, DRAFT_ID, FILE);
  await expectUploaded(account);

  discardDraft(account, getDraft(account, DRAFT_ID));

  expect(listDrafts(account)).toEqual([]);
  expect(account.services.mediaStore.remove.mock.calls).toEqual([[UPLOAD_URL]]);
});
