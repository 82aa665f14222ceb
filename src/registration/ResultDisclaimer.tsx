import type { RegistrationJob } from '@belfry/core/model/job';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '../ui/Text';

/** Follows a list of `jobs` that shows a result. */
export function ResultDisclaimer({ jobs }: { jobs: RegistrationJob[] }): ReactNode {
  const { t } = useTranslation();
  if (jobs.every((job) => job.result === null)) return null;
  return (
    <Text variant="caption" color="textSecondary" align="center">
      {t('registration.resultDisclaimer')}
    </Text>
  );
}
