import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles } from '../theme/createStyles';
import { RADIUS, SPACING } from '../theme/metrics';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';

function ExampleCards(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <>
      <Card style={[styles.row, styles.classCard]}>
        <View>
          <Text variant="row">10:15</Text>
          <Text variant="secondary" color="textSecondary">
            11:45
          </Text>
        </View>
        <View style={[styles.row, styles.event]}>
          <View style={styles.accentBar} />
          <View style={styles.fill}>
            <Text variant="row" style={styles.eventText}>
              {t('account.welcome.exampleClass')}
            </Text>
            <Text variant="secondary" style={styles.eventText}>
              {t('account.welcome.exampleRoom')}
            </Text>
          </View>
        </View>
      </Card>
      <Card style={[styles.row, styles.resultCard]}>
        <IconTile icon="checkmark-circle" tone="success" />
        <View style={styles.fill}>
          <Text variant="row">{t('account.welcome.exampleResult')}</Text>
          <Text variant="secondary" color="textSecondary">
            {t('account.welcome.exampleResultDetail')}
          </Text>
        </View>
      </Card>
    </>
  );
}

/** Fills the remaining height, and stays invisible when the cards do not fit into it. */
export function WelcomeIllustration(): ReactNode {
  const styles = useStyles();
  const [availableHeight, setAvailableHeight] = useState(0);
  const [cardsHeight, setCardsHeight] = useState(Infinity);
  return (
    <View
      aria-hidden
      style={styles.fill}
      onLayout={({ nativeEvent }) => setAvailableHeight(nativeEvent.layout.height)}
    >
      <View
        style={[styles.cards, cardsHeight > availableHeight && styles.hidden]}
        onLayout={({ nativeEvent }) => setCardsHeight(nativeEvent.layout.height)}
      >
        <ExampleCards />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ courseColors: { blue } }) => ({
  cards: { position: 'absolute', left: 0, right: 0, gap: SPACING.small },
  hidden: { opacity: 0 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  fill: { flex: 1 },
  classCard: { transform: [{ rotate: '-2deg' }] },
  resultCard: { transform: [{ rotate: '1.5deg' }] },
  event: {
    flex: 1,
    padding: SPACING.gap,
    borderRadius: RADIUS.button,
    backgroundColor: blue.container,
  },
  accentBar: { width: 4, alignSelf: 'stretch', borderRadius: 2, backgroundColor: blue.accent },
  eventText: { color: blue.text },
}));
