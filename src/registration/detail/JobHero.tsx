import type { RegistrationJob } from '@belfry/core/model/job';
import { PREPARATION_LEAD_MS } from '@belfry/core/registration/timeline';
import { SECOND_MS } from '@belfry/core/time/durations';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import { CircularTimer } from '../../ui/CircularTimer';
import { GradientPanel } from '../../ui/GradientPanel';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { useNowMs } from '../../ui/useNowMs';
import { formatRunTime } from '../formatRunTime';
import { STATE_APPEARANCES } from '../jobAppearance';
import { useConnectionFormatter } from '../registrationConnections';
import { formatCountdown } from './formatCountdown';

/** A longer countdown needs smaller digits to fit into the ring. */
const MAX_LARGE_COUNTDOWN_LENGTH = 5;

interface StateRingProps extends Pick<RegistrationJob, 'state'> {
  fraction: number;
  children: ReactNode;
}

function StateRing({ state, fraction, children }: StateRingProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <CircularTimer
      size={176}
      strokeWidth={10}
      fraction={fraction}
      color={colors.brass}
      trackColor={colors.gradientOverlay}
    >
      {children}
      <Text aria-live="polite" variant="secondary" color="onGradient" maxFontSizeMultiplier={1.3}>
        {t(`registration.states.${state}`)}
      </Text>
    </CircularTimer>
  );
}

/** The ring is full until preparation starts, and empty at `runAt`. */
function Countdown({ job }: { job: RegistrationJob }): ReactNode {
  const { t } = useTranslation();
  const remainingMs = job.runAt - useNowMs(SECOND_MS);
  const countdown = formatCountdown(t, remainingMs);
  return (
    <StateRing state={job.state} fraction={remainingMs / PREPARATION_LEAD_MS}>
      <Text
        role="timer"
        variant={countdown.length > MAX_LARGE_COUNTDOWN_LENGTH ? 'code' : 'countdown'}
        color="onGradient"
        allowFontScaling={false}
      >
        {countdown}
      </Text>
    </StateRing>
  );
}

function JobRing({ job }: { job: RegistrationJob }): ReactNode {
  const { colors } = useTheme();
  const { state } = job;
  if (state === 'scheduled' || state === 'preparing') return <Countdown job={job} />;
  return (
    <StateRing state={state} fraction={state === 'succeeded' ? 1 : 0}>
      {state === 'running' ? (
        <ActivityIndicator size={44} color={colors.brass} style={styles.spinner} />
      ) : (
        <Icon name={STATE_APPEARANCES[state].icon} size={60} color="onGradient" />
      )}
    </StateRing>
  );
}

export function JobHero({ job }: { job: RegistrationJob }): ReactNode {
  const formatter = useConnectionFormatter(job.connectionId);
  const nowMs = useNowMs();
  return (
    <GradientPanel style={styles.panel}>
      <JobRing job={job} />
      <Text
        role="heading"
        variant="cardTitle"
        color="onGradient"
        align="center"
        style={styles.title}
      >
        {job.targetTitle}
      </Text>
      <Text variant="secondary" color="onGradientSecondary" align="center">
        {`${formatRunTime(formatter, job.runAt, nowMs)} · ${formatter.formatZoneName()}`}
      </Text>
    </GradientPanel>
  );
}

const styles = StyleSheet.create({
  panel: { alignItems: 'center', paddingHorizontal: SPACING.section, paddingBottom: 20 },
  spinner: { margin: SPACING.small },
  title: { marginTop: SPACING.card },
});
