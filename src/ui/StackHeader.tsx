import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme/metrics';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface StackHeaderProps {
  title?: string;
  /** `close` suits a form that slides up. */
  dismissal?: 'back' | 'close';
  /** The colour of the title and the button, on a coloured header. */
  tint?: string;
  /** Actions on the right. */
  children?: ReactNode;
}

export function StackHeader({
  title,
  dismissal = 'back',
  tint,
  children,
}: StackHeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton
        icon={dismissal === 'back' ? 'chevron-back' : 'close'}
        label={t(`common.${dismissal}`)}
        tint={tint}
        onPress={() => navigation.goBack()}
      />
      <View style={styles.title}>
        {title ? (
          <Text
            role="heading"
            variant="section"
            numberOfLines={1}
            style={tint !== undefined && { color: tint }}
          >
            {title}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.tiny,
    paddingLeft: SPACING.tiny,
    paddingRight: SPACING.gap,
  },
  title: { flex: 1 },
});
