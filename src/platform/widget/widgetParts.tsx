import type { ReactElement } from 'react';
import { TextWidget, type HexColor, type TextWidgetStyle } from 'react-native-android-widget';

import type { WidgetColor } from '../../services/widget';
import { TYPOGRAPHY, type TextVariant } from '../../theme/typography';

export type Appearance = keyof WidgetColor;

export function selectColor(color: WidgetColor, appearance: Appearance): HexColor {
  return color[appearance] as HexColor;
}

interface WidgetTextProps {
  text: string;
  variant: TextVariant;
  color: HexColor;
  fontScale: number;
  maxLines?: number;
  style?: TextWidgetStyle;
}

export function WidgetText(props: WidgetTextProps): ReactElement {
  const { text, variant, color, fontScale, maxLines = 1, style } = props;
  const { fontFamily, fontSize } = TYPOGRAPHY[variant];
  return (
    <TextWidget
      text={text}
      maxLines={maxLines}
      truncate="END"
      allowFontScaling={false}
      style={{ fontFamily, fontSize: fontSize * fontScale, color, ...style }}
    />
  );
}
