import { formatCode } from '@belfry/core/relay/formatCode';
import { useContext, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import { FONT_FAMILIES } from '../../theme/typography';
import { CircularTimer } from '../../ui/CircularTimer';
import { Text } from '../../ui/Text';
import { getRemainingSec } from '../totp';
import { TickContext } from './TickProvider';

interface CodeLineProps {
  code: string;
  periodSec: number;
  isExpiring: boolean;
  note: ReactNode;
}

function CodeTimer({ periodSec, isExpiring }: Omit<CodeLineProps, 'code' | 'note'>): ReactNode {
  const { colors } = useTheme();
  const remainingSec = getRemainingSec(periodSec, useContext(TickContext));
  return (
    <CircularTimer
      size={36}
      strokeWidth={3.5}
      fraction={remainingSec / periodSec}
      color={isExpiring ? colors.danger : colors.primary}
      trackColor={colors.surfaceInset}
    >
      <Text variant="pill" allowFontScaling={false}>
        {remainingSec}
      </Text>
    </CircularTimer>
  );
}

export function CodeLine({ code, periodSec, isExpiring, note }: CodeLineProps): ReactNode {
  const [firstHalf, secondHalf] = formatCode(code).split(' ');
  return (
    <View style={styles.line}>
      <View style={styles.codes}>
        <Text variant="code" color={isExpiring ? 'danger' : 'text'} maxFontSizeMultiplier={1.3}>
          {firstHalf}
          <Text variant="code" maxFontSizeMultiplier={1.3} style={styles.narrowSpace}>
            {' '}
          </Text>
          {secondHalf}
        </Text>
        {note}
      </View>
      <CodeTimer periodSec={periodSec} isExpiring={isExpiring} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: SPACING.tiny },
  codes: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.small,
  },
  narrowSpace: { fontFamily: FONT_FAMILIES.regular },
});
