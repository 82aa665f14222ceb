import type { LedgerEntry } from '@belfry/core/model/creditLedger';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '../account/formatter';
import { useJob } from '../registration/jobs';
import type { IconName } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';

const REASON_ICONS: Record<LedgerEntry['reason'], IconName> = {
  purchase: 'add',
  job_reserve: 'flash',
  job_refund: 'arrow-undo',
};

export function LedgerRow({ entry, nowMs }: { entry: LedgerEntry; nowMs: number }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatRelativeDay, formatTime } = useFormatter();
  const job = useJob(entry.jobId ?? undefined);
  const { at, delta, reason } = entry;
  const time = `${formatRelativeDay(at, nowMs)}, ${formatTime(at)}`;
  return (
    <ListRow
      title={t(`billing.history.reasons.${reason}`)}
      subtitle={job ? `${job.targetTitle}\n${time}` : time}
      leading={<IconTile icon={REASON_ICONS[reason]} tone={delta > 0 ? 'success' : 'primary'} />}
      trailing={
        <Text variant="section" color={delta > 0 ? 'success' : 'text'}>
          {delta > 0 ? `+${delta}` : `−${-delta}`}
        </Text>
      }
      onPress={job && (() => navigation.navigate('JobDetail', { jobId: job.id }))}
    />
  );
}
