import { useTranslation } from 'react-i18next';

import { useFormatter } from '../account/formatter';
import { useNowMs } from '../ui/useNowMs';

/** "Updated 5 min ago" or "Not imported yet". */
export function useDataAge(lastImportAt: number | null): string {
  const { t } = useTranslation();
  const { formatAge } = useFormatter();
  const nowMs = useNowMs();
  if (lastImportAt === null) return t('university.status.neverImported');
  return t('university.status.updated', { age: formatAge(lastImportAt, nowMs) });
}
