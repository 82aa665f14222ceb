import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';

import { SPACING } from '../theme/metrics';
import { Button } from './Button';
import { Text } from './Text';
import { useKeyboardDismissal } from './useKeyboardDismissal';

/** A longer message scrolls, so that the buttons stay on the screen at large text sizes. */
const MAX_MESSAGE_HEIGHT_FRACTION = 0.45;

interface ConfirmDialogProps {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  onConfirm: () => void;
  onDismiss: () => void;
}

export function ConfirmDialog(props: ConfirmDialogProps): ReactNode {
  const { t } = useTranslation();
  const maxHeight = useWindowDimensions().height * MAX_MESSAGE_HEIGHT_FRACTION;
  useKeyboardDismissal(props.isVisible);
  return (
    <Portal>
      <Dialog visible={props.isVisible} onDismiss={props.onDismiss}>
        <Dialog.Title>{props.title}</Dialog.Title>
        <Dialog.Content style={styles.content}>
          <ScrollView alwaysBounceVertical={false} style={[styles.message, { maxHeight }]}>
            <Text color="textSecondary">{props.message}</Text>
          </ScrollView>
          <Button
            label={props.confirmLabel}
            variant={props.isDestructive ? 'danger' : 'primary'}
            isLoading={props.isLoading}
            onPress={props.onConfirm}
          />
          <Button
            label={props.cancelLabel ?? t('common.cancel')}
            variant="text"
            isCompact
            onPress={props.onDismiss}
          />
        </Dialog.Content>
      </Dialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.small, paddingBottom: SPACING.gap },
  message: { marginBottom: SPACING.gap },
});
