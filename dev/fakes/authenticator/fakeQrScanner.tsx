import type { ReactNode } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import type { QrScanner, QrScannerViewProps } from '../../../src/services/authenticator';
import { useTheme } from '../../../src/theme/theme';
import { TYPOGRAPHY } from '../../../src/theme/typography';

export interface FakeQrScanner extends QrScanner {
  isPermissionGranted: boolean;
  /** The result of `scanPickedImage`. */
  pickedImageTexts: string[] | null;
}

/** Text that is pasted into it counts as scanned. */
function FakeQrScannerView({ onScan }: QrScannerViewProps): ReactNode {
  const { colors } = useTheme();
  return (
    <TextInput
      accessibilityLabel="QR code text"
      placeholder="Paste a QR code’s text"
      placeholderTextColor={colors.onGradientSecondary}
      value=""
      onChangeText={onScan}
      style={styles.input}
    />
  );
}

export function createFakeQrScanner(): FakeQrScanner {
  const scanner: FakeQrScanner = {
    isPermissionGranted: true,
    pickedImageTexts: null,
    hasPermission: async () => scanner.isPermissionGranted,
    requestPermission: async () => scanner.isPermissionGranted,
    scanPickedImage: async () => scanner.pickedImageTexts,
    View: FakeQrScannerView,
  };
  return scanner;
}

const styles = StyleSheet.create({
  input: { ...TYPOGRAPHY.secondary, flex: 1, textAlign: 'center' },
});
