import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme/metrics';
import type { Tone } from '../theme/tones';
import { Button, type Action } from './Button';
import type { IconName } from './Icon';
import { StateIllustration } from './StateIllustration';
import { Text } from './Text';

interface EmptyStateProps {
  icon?: IconName;
  tone?: Tone;
  title: string;
  message: string;
  action?: Action;
  secondaryAction?: Action;
}

export function EmptyState({
  icon,
  tone,
  title,
  message,
  action,
  secondaryAction,
}: EmptyStateProps): ReactNode {
  return (
    <View style={styles.container}>
      <StateIllustration icon={icon} tone={tone} />
      <Text role="heading" variant="cardTitle" align="center">
        {title}
      </Text>
      <Text color="textSecondary" align="center">
        {message}
      </Text>
      {action && <Button {...action} style={styles.action} />}
      {secondaryAction && <Button {...secondaryAction} variant="text" isCompact />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.small,
    paddingHorizontal: SPACING.screen,
    paddingVertical: SPACING.section,
  },
  action: { marginTop: SPACING.small, minWidth: 180 },
});
