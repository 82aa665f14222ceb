import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { QrScannerViewProps } from '../../services/authenticator';
import { useServices } from '../../services/scopes';
import { RADIUS } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import { Banner } from '../../ui/Banner';
import { Text } from '../../ui/Text';

const CORNER_MARKS_PATH =
  'M16 30v-8a6 6 0 0 1 6-6h8M70 16h8a6 6 0 0 1 6 6v8M84 70v8a6 6 0 0 1-6 6h-8M30 84h-8a6 6 0 0 1-6-6v-8';

interface ViewfinderProps extends QrScannerViewProps {
  isCameraOn: boolean;
  hint: string;
  /** Replaces `hint`. */
  error: string | null;
}

export function Viewfinder({ isCameraOn, hint, error, onScan }: ViewfinderProps): ReactNode {
  const { qrScanner } = useServices();
  const { colors } = useTheme();
  return (
    <>
      <View style={[styles.frame, { backgroundColor: colors.mediaBackground }]}>
        {isCameraOn && <qrScanner.View onScan={onScan} />}
        <View style={[StyleSheet.absoluteFill, styles.overlay]}>
          <Svg width="100%" height="100%" viewBox="0 0 100 100" fill="none">
            <Path
              d={CORNER_MARKS_PATH}
              stroke={colors.onGradient}
              strokeWidth={1.2}
              strokeLinecap="round"
            />
          </Svg>
        </View>
      </View>
      {error === null ? (
        <Text variant="rowRegular" color="textSecondary" align="center">
          {hint}
        </Text>
      ) : (
        <Banner tone="danger" message={error} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: 1, borderRadius: RADIUS.sheet, overflow: 'hidden' },
  overlay: { pointerEvents: 'none' },
});
