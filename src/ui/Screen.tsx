import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles } from '../theme/createStyles';
import { SPACING } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { useBottomInset } from './useBottomInset';
import { useIsKeyboardOpen } from './useIsKeyboardOpen';
import { useRefreshControl, type Refresh } from './useRefreshControl';
import { useScrollToFocusedInput } from './useScrollToFocusedInput';

const SCROLL_EVENT_INTERVAL_MS = 16;

function Footer({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const paddingBottom = useIsKeyboardOpen() ? SPACING.small : bottomInset;
  return <View style={[styles.footer, { paddingBottom }]}>{children}</View>;
}

interface ScreenProps {
  /** Stays in position below the status bar. */
  header?: ReactNode;
  /** The colour behind the status bar and `header`. */
  headerColor?: string;
  /** Stays in position at the bottom, above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of every screen. Its content, such as a list, scrolls and pads itself. */
export function Screen({ header, headerColor, footer, children }: ScreenProps): ReactNode {
  const styles = useStyles();
  const { dark, colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isHeaderDark =
    dark || headerColor === colors.gradientStart || headerColor === colors.mediaBackground;
  return (
    <KeyboardAvoidingView behavior="padding" enabled={isFocused} style={styles.screen}>
      {isFocused && <StatusBar style={isHeaderDark ? 'light' : 'dark'} />}
      <View style={{ paddingTop: top, backgroundColor: headerColor }}>{header}</View>
      <View style={styles.body}>{children}</View>
      {footer ? <Footer>{footer}</Footer> : null}
    </KeyboardAvoidingView>
  );
}

interface ScrollScreenProps extends ScreenProps {
  /** Scrolls with the content, from edge to edge. Its top has `headerColor`. */
  hero?: ReactNode;
  refresh?: Refresh;
  onScroll?: ScrollViewProps['onScroll'];
}

/** A screen whose children scroll, with the standard margins and gaps. */
export function ScrollScreen({
  hero,
  refresh,
  onScroll,
  children,
  ...frame
}: ScrollScreenProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const bottomInset = useBottomInset();
  const refreshControl = useRefreshControl(refresh, frame.headerColor === colors.gradientStart);
  const scrollView = useScrollToFocusedInput();
  const paddingTop = hero ? SPACING.gap : SPACING.tiny;
  const paddingBottom = frame.footer ? SPACING.gap : bottomInset;
  return (
    <Screen {...frame}>
      <View style={[styles.overscrollBackdrop, { backgroundColor: frame.headerColor }]} />
      <ScrollView
        ref={scrollView}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.scrollContent}
        refreshControl={refreshControl}
        onScroll={onScroll}
        scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
      >
        {hero}
        <View style={[styles.content, { paddingTop, paddingBottom }]}>{children}</View>
      </ScrollView>
    </Screen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  footer: { gap: SPACING.small, paddingHorizontal: SPACING.screen, paddingTop: SPACING.small },
  overscrollBackdrop: { position: 'absolute', top: 0, left: 0, right: 0, height: '50%' },
  scrollContent: { flexGrow: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, gap: SPACING.gap, paddingHorizontal: SPACING.screen },
}));
