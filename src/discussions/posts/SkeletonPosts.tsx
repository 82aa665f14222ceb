import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles } from '../../theme/createStyles';
import { RADIUS, SPACING } from '../../theme/metrics';
import { Card } from '../../ui/Card';

export function SkeletonPosts({ postCount = 3 }: { postCount?: number }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      {Array.from({ length: postCount }, (_, index) => (
        <Card key={index} style={styles.card}>
          <View style={styles.header}>
            <View style={[styles.shape, styles.avatar]} />
            <View style={[styles.shape, styles.name]} />
          </View>
          <View style={styles.shape} />
          <View style={[styles.shape, { width: index % 2 === 0 ? '75%' : '55%' }]} />
          <View style={[styles.shape, styles.voteButton]} />
        </Card>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { gap: SPACING.gap, marginBottom: SPACING.gap },
  header: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  shape: { height: 12, borderRadius: RADIUS.pill, backgroundColor: colors.surfaceInset },
  avatar: { width: 32, height: 32 },
  name: { width: '35%' },
  voteButton: { width: 56, height: 32 },
}));
