import { attachmentSchema } from '@belfry/core/model/post';
import { z } from 'zod';
import { useStore } from 'zustand';

import { memoizeByScope, useAccount, type AccountScope } from '../../services/scopes';
import { createRecordStore } from '../../storage/createRecordStore';

/** `uri` is the local file. `url` is null until the upload has succeeded. */
const draftAttachmentSchema = attachmentSchema.extend({
  uri: z.string(),
  url: z.string().nullable(),
});
export type DraftAttachment = z.infer<typeof draftAttachmentSchema>;

/** `id` is that of the list which the post is written for. */
const draftSchema = z.object({
  id: z.string(),
  body: z.string(),
  attachments: z.array(draftAttachmentSchema),
});
export type Draft = z.infer<typeof draftSchema>;

const getDraftStore = memoizeByScope((account: AccountScope) =>
  createRecordStore(account.storage, {
    name: 'drafts',
    schema: draftSchema,
    getPartition: (draft) => draft.id,
  }),
);

function createEmptyDraft(id: string): Draft {
  return { id, body: '', attachments: [] };
}

export function isDraftEmpty({ body, attachments }: Draft): boolean {
  return body.trim() === '' && attachments.length === 0;
}

export function listDrafts(account: AccountScope): Draft[] {
  return [...getDraftStore(account).getState().records.values()];
}

export function getDraft(account: AccountScope, draftId: string): Draft {
  return getDraftStore(account).getState().records.get(draftId) ?? createEmptyDraft(draftId);
}

export function useDraft(draftId: string): Draft {
  const draft = useStore(getDraftStore(useAccount()), ({ records }) => records.get(draftId));
  return draft ?? createEmptyDraft(draftId);
}

export function useDraftCount(): number {
  return useStore(
    getDraftStore(useAccount()),
    ({ records }) => [...records.values()].filter((draft) => !isDraftEmpty(draft)).length,
  );
}

export function updateDraft(
  account: AccountScope,
  draftId: string,
  change: Partial<Omit<Draft, 'id'>>,
): void {
  const store = getDraftStore(account);
  const draft = { ...getDraft(account, draftId), ...change };
  if (draft.body === '' && draft.attachments.length === 0) store.removeRecords([draftId]);
  else store.putRecords([draft]);
}
