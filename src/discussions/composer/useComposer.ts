import { MAX_ATTACHMENT_COUNT, postContentSchema, type Attachment } from '@belfry/core/model/post';
import { useState } from 'react';

import { useAccount } from '../../services/scopes';
import { useAsyncAction } from '../../ui/useAsyncAction';
import { getListId, type PostListKey } from '../posts/postOrder';
import { enqueuePost } from '../queue/postQueue';
import { addAttachment } from './draftAttachments';
import { getDraft, updateDraft, useDraft, type Draft } from './drafts';
import { useVoiceRecorder, type VoiceRecorder } from './useVoiceRecorder';

type AttachmentRefusal = 'noMediaStore' | 'tooMany' | 'tooLarge' | 'microphoneDenied';

export interface Composer {
  draft: Draft;
  /** Why the last attempt to attach something was refused. */
  refusal: AttachmentRefusal | null;
  recorder: VoiceRecorder;
  canSend: boolean;
  setBody: (body: string) => void;
  attachMedia: (kind: Attachment['kind']) => void;
  sendDraft: () => void;
}

export function useComposer(list: PostListKey, onSent: (postId: string) => void): Composer {
  const account = useAccount();
  const { attachmentFiles, files, mediaStore, voiceAudio } = account.services;
  const draft = useDraft(getListId(list));
  const recorder = useVoiceRecorder(draft.id);
  const [refusal, setRefusal] = useState<AttachmentRefusal | null>(null);

  async function requestAttachment(kind: Attachment['kind']): Promise<AttachmentRefusal | null> {
    if (mediaStore === null) return 'noMediaStore';
    if (draft.attachments.length >= MAX_ATTACHMENT_COUNT) return 'tooMany';
    if (kind === 'voice') {
      if (!(await voiceAudio.requestMicrophone())) return 'microphoneDenied';
      await recorder.start();
      return null;
    }
    const file = await (kind === 'image' ? attachmentFiles.pickPhoto() : files.pickFile());
    if (file === null) return null;
    const result = addAttachment(account, draft.id, { ...file, kind, durationSec: null });
    return result === 'added' ? null : result;
  }

  const { run: attachMedia } = useAsyncAction(async (kind: Attachment['kind']) =>
    setRefusal(await requestAttachment(kind)),
  );

  function changeDraft(change: Partial<Draft>): void {
    setRefusal(null);
    updateDraft(account, draft.id, change);
  }

  function sendDraft(): void {
    // The store is read, because a second tap can arrive before the emptied draft is rendered.
    const content = postContentSchema.safeParse(getDraft(account, draft.id)).data;
    if (content === undefined) return;
    const postId = enqueuePost(account, { ...list, ...content });
    changeDraft({ body: '', attachments: [] });
    for (const { uri } of draft.attachments) attachmentFiles.removeLocalFile(uri);
    onSent(postId);
  }

  return {
    draft,
    refusal,
    recorder,
    canSend: postContentSchema.safeParse(draft).success && recorder.startedAt === null,
    setBody: (body) => changeDraft({ body }),
    attachMedia,
    sendDraft,
  };
}
