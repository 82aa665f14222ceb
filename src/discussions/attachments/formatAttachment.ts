import { BYTES_PER_MEGABYTE } from '@belfry/core/model/limits';
import type { Attachment } from '@belfry/core/model/post';
import type { TFunction } from 'i18next';

import type { IconName } from '../../ui/Icon';

const BYTES_PER_KILOBYTE = 1024;

export const ATTACHMENT_ICONS: Record<Attachment['kind'], IconName> = {
  image: 'image-outline',
  file: 'document-text-outline',
  voice: 'mic-outline',
};

export function formatFileSize(t: TFunction, bytes: number): string {
  return bytes < BYTES_PER_MEGABYTE
    ? t('discussions.attachments.kilobytes', { size: Math.ceil(bytes / BYTES_PER_KILOBYTE) })
    : t('discussions.attachments.megabytes', {
        size: Math.round((10 * bytes) / BYTES_PER_MEGABYTE) / 10,
      });
}

/** "0:48". */
export function formatAudioTime(totalSec: number): string {
  const seconds = String(Math.floor(totalSec % 60)).padStart(2, '0');
  return `${Math.floor(totalSec / 60)}:${seconds}`;
}
