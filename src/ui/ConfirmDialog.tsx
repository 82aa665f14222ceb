import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';

import { SPACING } from '../theme/metrics';
import { Button } from './Button';
import { Text } from './Text';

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
  return (
    <Portal>
      <Dialog visible={props.isVisible} onDismiss={props.onDismiss}>
        <Dialog.Title>{props.title}</Dialog.Title>
        <Dialog.Content style={styles.content}>
          <Text color="textSecondary" style={styles.message}>
            {props.message}
          </Text>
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
