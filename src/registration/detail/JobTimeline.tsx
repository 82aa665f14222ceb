import type { RegistrationJob } from '@belfry/core/model/job';
import { getLocalDate } from '@belfry/core/time/localDate';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Formatter } from '../../i18n/createFormatter';
import { createStyles } from '../../theme/createStyles';
import { RADIUS, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import { TONES } from '../../theme/tones';
import { Card } from '../../ui/Card';
import { Dot } from '../../ui/Dot';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { useNowMs } from '../../ui/useNowMs';
import { useJobEvents } from '../jobLog';
import { useConnectionFormatter } from '../registrationConnections';
import { buildTimeline } from './buildTimeline';
import type { TimelineStep } from './describeEvent';

const MARKER_SIZE = 26;
const MARKERS = {
  done: { icon: 'checkmark', ...TONES.success },
  warning: { icon: 'alert', ...TONES.warning },
  failed: { icon: 'close', ...TONES.danger },
  stopped: { icon: 'remove', ...TONES.neutral },
} as const;

function StepMarker({ status }: Pick<TimelineStep, 'status'>): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  if (status === 'pending') return <View style={[styles.marker, styles.pending]} />;
  if (status === 'active') {
    return (
      <View style={[styles.marker, styles.active]}>
        <Dot color={colors.primary} />
      </View>
    );
  }
  const { icon, foreground, background } = MARKERS[status];
  return (
    <View style={[styles.marker, { backgroundColor: colors[background] }]}>
      <Icon name={icon} size={16} color={foreground} />
    </View>
  );
}

/** The time of day when `at` is on one of the days of `referenceTimes`; otherwise the date. */
function formatStepTime(formatter: Formatter, at: number, referenceTimes: number[]): string {
  const date = getLocalDate(at, formatter.timeZone);
  return referenceTimes.some((epochMs) => getLocalDate(epochMs, formatter.timeZone) === date)
    ? formatter.formatTimeWithSeconds(at)
    : formatter.formatDate(date, 'short');
}

export function JobTimeline({ job }: { job: RegistrationJob }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const nowMs = useNowMs();
  const formatter = useConnectionFormatter(job.connectionId);
  const steps = buildTimeline({ t, formatter, job }, useJobEvents(job.id));
  return (
    <Card style={styles.card}>
      {steps.map(({ status, title, detail, at }, index) => {
        const isLast = index === steps.length - 1;
        const time =
          at === undefined ? undefined : formatStepTime(formatter, at, [nowMs, job.runAt]);
        const label = [t(`registration.timeline.statuses.${status}`), title, detail, time];
        return (
          <View
            key={index}
            accessible
            aria-label={label.filter(Boolean).join(', ')}
            style={styles.step}
          >
            <View style={styles.track}>
              <StepMarker status={status} />
              {!isLast && <View style={styles.line} />}
            </View>
            <View style={[styles.texts, !isLast && styles.spaced]}>
              <View style={styles.heading}>
                <Text variant="row" style={styles.title}>
                  {title}
                </Text>
                {time !== undefined && (
                  <Text variant="monoSmall" color="textSecondary" style={styles.time}>
                    {time}
                  </Text>
                )}
              </View>
              {detail ? (
                <Text variant="secondary" color="textSecondary">
                  {detail}
                </Text>
              ) : null}
            </View>
          </View>
        );
      })}
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { gap: 0 },
  step: { flexDirection: 'row', gap: SPACING.gap },
  track: { alignItems: 'center' },
  line: { flex: 1, width: 2, backgroundColor: colors.border },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pending: { borderWidth: 2, borderColor: colors.border },
  active: { borderWidth: 2, borderColor: colors.primary },
  texts: { flex: 1, paddingTop: 2 },
  spaced: { paddingBottom: SPACING.gap },
  heading: { flexDirection: 'row', gap: SPACING.gap },
  title: { flex: 1 },
  time: { paddingTop: 2 },
}));
