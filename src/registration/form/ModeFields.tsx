import type { JobMode } from '@belfry/core/model/job';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles } from '../../theme/createStyles';
import { RADIUS, SPACING } from '../../theme/metrics';
import { FieldNote } from '../../ui/FieldNote';
import { Icon } from '../../ui/Icon';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { useNowMs } from '../../ui/useNowMs';
import { MODE_ICONS } from '../jobAppearance';
import { needsLaterReconnect } from '../needsLaterReconnect';
import { useAccessProblem } from '../readiness';
import { LaterReconnectBanner, ReadinessBanner, ServerReadyBanner } from '../ReadinessBanner';
import type { JobForm } from './jobForm';
import { parseRunTime } from './runTime';

const MODES: JobMode[] = ['server', 'local'];

interface ModeCardProps {
  mode: JobMode;
  isSelected: boolean;
  onPress: () => void;
}

function ModeCard({ mode, isSelected, onPress }: ModeCardProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.card, isSelected && styles.selected]}
    >
      <View style={styles.icons}>
        <Icon name={MODE_ICONS[mode]} size={22} color="primary" />
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          size={22}
          color={isSelected ? 'primary' : 'textSecondary'}
        />
      </View>
      <Text variant="row">{t(`registration.modes.${mode}`)}</Text>
      <Text variant="secondary" color="textSecondary">
        {t(`registration.form.modeHints.${mode}`)}
      </Text>
    </Touchable>
  );
}

export function ModeFields({ form: { control } }: { form: JobForm }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [connectionId, runTime, timeZone] = useWatch({
    control,
    name: ['connectionId', 'time', 'timeZone'],
  });
  const time = parseRunTime(runTime, timeZone);
  const nowMs = useNowMs();
  const { value: selectedMode, onChange } = useController({ control, name: 'mode' }).field;
  const problem = useAccessProblem(selectedMode, connectionId);
  return (
    <Section title={t('registration.form.how')}>
      <View role="radiogroup" style={styles.cards}>
        {MODES.map((mode) => (
          <ModeCard
            key={mode}
            mode={mode}
            isSelected={mode === selectedMode}
            onPress={() => onChange(mode)}
          />
        ))}
      </View>
      {selectedMode === 'local' && <FieldNote hint={t('registration.form.localHint')} />}
      {problem !== null && (
        <ReadinessBanner problem={problem} mode={selectedMode} connectionId={connectionId} />
      )}
      {problem === null && selectedMode === 'server' && <ServerReadyBanner />}
      {time.ok && needsLaterReconnect({ mode: selectedMode, runAt: time.runAt }, nowMs) && (
        <LaterReconnectBanner runAt={time.runAt} />
      )}
    </Section>
  );
}

const useStyles = createStyles(({ colors }) => ({
  cards: { flexDirection: 'row', gap: 10, marginBottom: SPACING.tiny },
  card: {
    flex: 1,
    padding: SPACING.card,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { padding: SPACING.card - 1, borderWidth: 2, borderColor: colors.primary },
  icons: { flexDirection: 'row', justifyContent: 'space-between', marginBottom: 6 },
}));
