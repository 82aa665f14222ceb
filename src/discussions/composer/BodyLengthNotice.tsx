import { MAX_POST_LENGTH } from '@belfry/core/model/post';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '../../ui/Text';

const COUNTER_THRESHOLD = 200;

/** The field has no `maxLength`, which would silently truncate pasted text. */
export function BodyLengthNotice({ body }: { body: string }): ReactNode {
  const { t } = useTranslation();
  const remainingCount = MAX_POST_LENGTH - body.trim().length;
  if (remainingCount > COUNTER_THRESHOLD) return null;
  return (
    <Text
      aria-live="polite"
      variant="secondary"
      color={remainingCount < 0 ? 'danger' : 'textSecondary'}
    >
      {remainingCount < 0
        ? t('discussions.composer.tooLong', { limit: MAX_POST_LENGTH, excess: -remainingCount })
        : t('discussions.composer.remaining', { count: remainingCount })}
    </Text>
  );
}
