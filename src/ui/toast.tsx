import type { ReactNode } from 'react';
import { AccessibilityInfo, KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { createStyles } from '../theme/createStyles';
import { FLOATING_SHADOW, RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../theme/metrics';
import type { Action } from './Button';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Clears the tab bar and a footer button. */
const BOTTOM_OFFSET = 92;

export function showToast(message: string, action?: Action): void {
  Toast.show({ text1: message, props: { action }, visibilityTime: action ? 6000 : 3500 });
  AccessibilityInfo.announceForAccessibility(message);
}

function ToastContent({ message, action }: { message?: string; action?: Action }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.toast}>
      <Text variant="rowRegular" color="background" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable
          style={styles.action}
          onPress={() => {
            Toast.hide();
            action.onPress();
          }}
        >
          <Text variant="row" color="primaryContainer">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  notice: ({ isVisible, text1, props }: ToastConfigParams<{ action?: Action }>) =>
    isVisible && <ToastContent message={text1} action={props.action} />,
};

/** The library's `avoidKeyboard` works only on iOS. */
export function ToastHost(): ReactNode {
  const bottomOffset = useSafeAreaInsets().bottom + BOTTOM_OFFSET;
  return (
    <KeyboardAvoidingView behavior="padding" style={[StyleSheet.absoluteFill, hostStyles.overlay]}>
      <View style={hostStyles.overlay}>
        <Toast
          config={TOAST_CONFIG}
          type="notice"
          position="bottom"
          bottomOffset={bottomOffset}
          avoidKeyboard={false}
        />
      </View>
    </KeyboardAvoidingView>
  );
}

const hostStyles = StyleSheet.create({ overlay: { flex: 1, pointerEvents: 'box-none' } });

const useStyles = createStyles(({ colors }) => ({
  toast: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: SPACING.screen,
    borderRadius: RADIUS.button,
    backgroundColor: colors.text,
    boxShadow: FLOATING_SHADOW,
  },
  message: { flex: 1, padding: SPACING.card },
  action: {
    minHeight: TOUCH_TARGET_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.screen,
  },
}));
