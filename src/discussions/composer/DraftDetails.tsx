import { BYTES_PER_MEGABYTE } from '@belfry/core/model/limits';
import { MAX_ATTACHMENT_BYTES, MAX_ATTACHMENT_COUNT } from '@belfry/core/model/post';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../services/scopes';
import { Banner } from '../../ui/Banner';
import { useAsyncAction } from '../../ui/useAsyncAction';
import { BodyLengthNotice } from './BodyLengthNotice';
import { DraftAttachmentRow } from './DraftAttachmentRow';
import type { Composer } from './useComposer';

/** The draft's attachments, and whatever keeps it from being sent. */
export function DraftDetails({ composer: { draft, refusal } }: { composer: Composer }): ReactNode {
  const { t } = useTranslation();
  const openSettings = useAsyncAction(useServices().links.openSystemSettings);
  const settingsAction = { label: t('common.openSettings'), onPress: () => openSettings.run() };
  return (
    <>
      <BodyLengthNotice body={draft.body} />
      {refusal !== null && (
        <Banner
          tone="warning"
          message={t(`discussions.composer.refusals.${refusal}`, {
            maxCount: MAX_ATTACHMENT_COUNT,
            maxMegabytes: MAX_ATTACHMENT_BYTES / BYTES_PER_MEGABYTE,
          })}
          action={refusal === 'microphoneDenied' ? settingsAction : undefined}
        />
      )}
      {draft.attachments.map((attachment) => (
        <DraftAttachmentRow key={attachment.id} draftId={draft.id} attachment={attachment} />
      ))}
    </>
  );
}
