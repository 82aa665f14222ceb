import type { RegistrationJob } from '@belfry/core/model/job';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { Pill } from '../../ui/Pill';
import { useNowMs } from '../../ui/useNowMs';
import { formatRunTime } from '../formatRunTime';
import { STATE_APPEARANCES } from '../jobAppearance';
import { useJobProblem } from '../readiness';
import { useConnectionFormatter } from '../registrationConnections';

const PROBLEM_APPEARANCE = { icon: 'alert', tone: 'warning' } as const;

export function JobRow({ job, onPress }: { job: RegistrationJob; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const formatter = useConnectionFormatter(job.connectionId);
  const nowMs = useNowMs();
  const hasProblem = useJobProblem(job) !== null;
  const { icon, tone } = hasProblem ? PROBLEM_APPEARANCE : STATE_APPEARANCES[job.state];
  const runTime = formatRunTime(formatter, job.runAt, nowMs);
  const isInOtherZone = formatter.differsFromPhoneZone(job.runAt);
  const lines = [isInOtherZone ? `${runTime} · ${formatter.formatZoneName()}` : runTime];
  if (job.result !== null) lines.push(t(`registration.reasons.${job.result.reason}`));
  if (hasProblem) lines.push(t('registration.readiness.actionNeeded'));
  return (
    <ListRow
      title={job.targetTitle}
      subtitle={lines.join('\n')}
      leading={<IconTile icon={icon} tone={tone} />}
      trailing={<Pill label={t(`registration.states.${job.state}`)} tone={tone} />}
      onPress={onPress}
    />
  );
}
