import { Platform } from 'react-native';

import type { WidgetServices } from '../../services/widget';
import { createAndroidWidget } from './androidWidget';
import { createIosWidget } from './iosWidget';

export function createWidgetServices(): WidgetServices {
  return { widget: Platform.OS === 'android' ? createAndroidWidget() : createIosWidget() };
}
