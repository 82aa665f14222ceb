import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles } from '../theme/createStyles';
import { RADIUS, SPACING } from '../theme/metrics';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { useKeyboardDismissal } from './useKeyboardDismissal';

interface SheetProps {
  isVisible: boolean;
  title: string;
  onDismiss: () => void;
  children: ReactNode;
}

/** A native modal: on iOS no system picker or prompt can open until it has closed. */
export function Sheet({ isVisible, title, onDismiss, children }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.screen;
  useKeyboardDismissal(isVisible);
  return (
    <Modal
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onDismiss}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <Pressable accessible={false} onPress={onDismiss} style={styles.dismissArea} />
        <View style={styles.sheet} onAccessibilityEscape={onDismiss}>
          <View style={styles.header}>
            <Text role="heading" variant="section" style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close" label={t('common.close')} onPress={onDismiss} />
          </View>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            contentContainerStyle={[styles.content, { paddingBottom }]}
          >
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStyles(({ colors }) => ({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  dismissArea: { flex: 1 },
  sheet: {
    maxHeight: '85%',
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.background,
  },
  header: { flexDirection: 'row', alignItems: 'center', padding: SPACING.small, paddingLeft: 20 },
  title: { flex: 1 },
  content: { gap: SPACING.gap, paddingHorizontal: SPACING.screen },
}));
