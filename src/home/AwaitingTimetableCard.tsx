import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { createStyles } from '../theme/createStyles';
import { SPACING } from '../theme/metrics';
import { Card } from '../ui/Card';
import { Logo } from '../ui/Logo';
import { Text } from '../ui/Text';

export function AwaitingTimetableCard(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <Logo size={44} />
      <Text variant="row" color="onGradient" style={styles.text}>
        {t('home.awaitingTimetable')}
      </Text>
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    borderStyle: 'dashed',
    borderColor: colors.gradientOutline,
    backgroundColor: 'transparent',
  },
  text: { flex: 1 },
}));
