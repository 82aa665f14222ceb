import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme/metrics';
import { ScrollScreen } from '../ui/Screen';
import { StackHeader } from '../ui/StackHeader';
import { Text } from '../ui/Text';
import type { TextFieldProps } from '../ui/TextField';

export const EMAIL_INPUT_PROPS = {
  inputMode: 'email',
  autoComplete: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} satisfies Partial<TextFieldProps>;

interface AccountFormScreenProps {
  title: string;
  subtitle: string;
  children: ReactNode;
}

export function AccountFormScreen({
  title,
  subtitle,
  children,
}: AccountFormScreenProps): ReactNode {
  return (
    <ScrollScreen header={<StackHeader />}>
      <View style={styles.heading}>
        <Text role="heading" variant="screenTitle">
          {title}
        </Text>
        <Text color="textSecondary">{subtitle}</Text>
      </View>
      {children}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ heading: { gap: SPACING.tiny, marginBottom: SPACING.small } });
