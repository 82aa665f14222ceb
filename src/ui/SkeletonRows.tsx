import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles } from '../theme/createStyles';
import { RADIUS, SPACING } from '../theme/metrics';
import { RowGroup } from './Card';

export function SkeletonRows({ rowCount = 5 }: { rowCount?: number }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      <RowGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            <View style={styles.tile} />
            <View style={styles.lines}>
              <View style={[styles.line, { width: index % 2 === 0 ? '70%' : '55%' }]} />
              <View style={[styles.line, styles.shortLine]} />
            </View>
          </View>
        ))}
      </RowGroup>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap, padding: SPACING.card },
  tile: { width: 40, height: 40, borderRadius: RADIUS.tile, backgroundColor: colors.surfaceInset },
  lines: { flex: 1, gap: SPACING.small },
  line: { height: 12, borderRadius: RADIUS.pill, backgroundColor: colors.surfaceInset },
  shortLine: { width: '35%', height: 10 },
}));
