import { ReactNativeZoomableView } from '@openspacelabs/react-native-zoomable-view';
import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { createStyles } from '../../theme/createStyles';
import { useTheme } from '../../theme/theme';
import { ErrorState } from '../../ui/ErrorState';

const MAX_ZOOM = 5;

/** Zooms with a pinch or a double tap. */
export function PhotoViewer({ url, name }: { url: string; name: string }): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const [state, setState] = useState<'loading' | 'loaded' | 'failed'>('loading');
  if (state === 'failed') return <ErrorState onRetry={() => setState('loading')} />;
  return (
    <View style={styles.viewer}>
      <ReactNativeZoomableView
        minZoom={1}
        maxZoom={MAX_ZOOM}
        zoomStep={1.5}
        visualTouchFeedbackEnabled={false}
      >
        <Image
          source={url}
          accessibilityLabel={name}
          contentFit="contain"
          style={styles.photo}
          onLoad={() => setState('loaded')}
          onError={() => setState('failed')}
        />
      </ReactNativeZoomableView>
      {state === 'loading' && (
        <ActivityIndicator color={colors.onGradient} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  viewer: { flex: 1, backgroundColor: colors.mediaBackground },
  photo: { width: '100%', height: '100%' },
}));
