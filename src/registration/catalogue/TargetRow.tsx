import type { RegistrationTarget } from '@belfry/core/model/catalogue';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Formatter } from '../../i18n/createFormatter';
import type { Tone } from '../../theme/tones';
import { ListRow } from '../../ui/ListRow';
import { Pill } from '../../ui/Pill';
import { useNowMs } from '../../ui/useNowMs';
import { formatRunTime } from '../formatRunTime';
import { formatTargetSummary, getTargetStatus, type TargetStatus } from './targetText';

const STATUS_TONES: Record<TargetStatus, Tone> = {
  registered: 'success',
  waiting_list: 'warning',
  closed: 'neutral',
  full: 'danger',
  open: 'primary',
};

interface TargetRowProps {
  target: RegistrationTarget;
  formatter: Formatter;
  onPress: () => void;
}

export function TargetRow({ target, formatter, onPress }: TargetRowProps): ReactNode {
  const { t } = useTranslation();
  const nowMs = useNowMs();
  const status = getTargetStatus(target, nowMs);
  const lines = [formatTargetSummary(t, formatter, target)];
  if (target.opensAt !== null && target.opensAt > nowMs) {
    lines.push(
      t('registration.target.opens', { time: formatRunTime(formatter, target.opensAt, nowMs) }),
    );
  }
  return (
    <ListRow
      title={target.name ?? target.course.title}
      subtitle={lines.filter(Boolean).join('\n')}
      trailing={
        status === null ? undefined : (
          <Pill label={t(`registration.target.statuses.${status}`)} tone={STATUS_TONES[status]} />
        )
      }
      onPress={onPress}
    />
  );
}
