import { MAX_ATTACHMENT_BYTES } from '@belfry/core/model/post';
import type { Unsubscribe } from '@belfry/core/model/primitives';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';

import type { PickedFile } from '../../services/device';
import { runInBackground } from '../../services/runInBackground';
import { memoizeByScope, useAccount, type AccountScope } from '../../services/scopes';
import { generateId } from '../../storage/generateId';
import { getDraft, listDrafts, updateDraft, type Draft, type DraftAttachment } from './drafts';

/** `missing`: the system removed the local file before it was uploaded. */
type UploadStatus =
  { state: 'uploading'; fraction: number } | { state: 'uploaded' | 'failed' | 'missing' };

/** The progress of the running uploads, by attachment id. */
const getProgressStore = memoizeByScope((_account: AccountScope) =>
  createStore<Record<string, number | undefined>>(() => ({})),
);

/** Nothing refers to the file any more, so a failure is only logged. */
function removeUpload({ services: { mediaStore, logger } }: AccountScope, url: string): void {
  if (mediaStore !== null) runInBackground(logger, 'Removing an upload', mediaStore.remove(url));
}

async function uploadAttachment(
  account: AccountScope,
  draftId: string,
  attachment: DraftAttachment,
): Promise<void> {
  const { mediaStore, network } = account.services;
  const progressStore = getProgressStore(account);
  const setProgress = (fraction?: number): void =>
    progressStore.setState({ [attachment.id]: fraction });
  const isRunning = progressStore.getState()[attachment.id] !== undefined;
  if (mediaStore === null || isRunning || !network.getState().isOnline) return;

  setProgress(0);
  try {
    const upload = await mediaStore.upload(attachment, setProgress);
    const { attachments } = getDraft(account, draftId);
    // The student can remove the attachment during the upload.
    if (!attachments.some(({ id }) => id === attachment.id)) removeUpload(account, upload.url);
    updateDraft(account, draftId, {
      attachments: attachments.map((other) =>
        other.id === attachment.id ? { ...other, ...upload } : other,
      ),
    });
  } finally {
    setProgress(undefined);
  }
}

/** A failure leaves the attachment in the draft, where `useUploadStatus` reports it. */
export function startUpload(
  account: AccountScope,
  draftId: string,
  attachment: DraftAttachment,
): void {
  const upload = uploadAttachment(account, draftId, attachment);
  runInBackground(account.services.logger, 'Uploading an attachment', upload);
}

export function addAttachment(
  account: AccountScope,
  draftId: string,
  file: PickedFile & Pick<DraftAttachment, 'kind' | 'durationSec'>,
): 'added' | 'tooLarge' {
  if (file.bytes > MAX_ATTACHMENT_BYTES) {
    account.services.attachmentFiles.removeLocalFile(file.uri);
    return 'tooLarge';
  }
  const attachment = { ...file, id: generateId(), url: null };
  updateDraft(account, draftId, {
    attachments: [...getDraft(account, draftId).attachments, attachment],
  });
  startUpload(account, draftId, attachment);
  return 'added';
}

export function removeAttachment(
  account: AccountScope,
  draftId: string,
  attachment: DraftAttachment,
): void {
  const attachments = getDraft(account, draftId).attachments.filter(
    ({ id }) => id !== attachment.id,
  );
  updateDraft(account, draftId, { attachments });
  if (attachment.url !== null) removeUpload(account, attachment.url);
  account.services.attachmentFiles.removeLocalFile(attachment.uri);
}

export function discardDraft(account: AccountScope, draft: Draft): void {
  for (const attachment of draft.attachments) removeAttachment(account, draft.id, attachment);
  updateDraft(account, draft.id, { body: '' });
}

export function useUploadStatus({ id, uri, url }: DraftAttachment): UploadStatus {
  const account = useAccount();
  const fraction = useStore(getProgressStore(account), (fractions) => fractions[id]);
  if (url !== null) return { state: 'uploaded' };
  if (fraction !== undefined) return { state: 'uploading', fraction };
  return { state: account.services.attachmentFiles.hasLocalFile(uri) ? 'failed' : 'missing' };
}

export function removeDraftFiles(account: AccountScope): void {
  const attachments = listDrafts(account).flatMap((draft) => draft.attachments);
  for (const { uri } of attachments) account.services.attachmentFiles.removeLocalFile(uri);
}

/** Resumes the drafts' uploads at start and when the network returns. */
export function startDraftUploads(account: AccountScope): Unsubscribe {
  const { attachmentFiles, network } = account.services;

  function resumeUploads(): void {
    for (const draft of listDrafts(account)) {
      for (const attachment of draft.attachments) {
        const isResumable = attachment.url === null && attachmentFiles.hasLocalFile(attachment.uri);
        if (isResumable) startUpload(account, draft.id, attachment);
      }
    }
  }

  resumeUploads();
  return network.subscribe(resumeUploads);
}
