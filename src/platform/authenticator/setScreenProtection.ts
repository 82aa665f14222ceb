import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

const MAX_BLUR_INTENSITY = 1;

export async function setScreenProtection(isEnabled: boolean): Promise<void> {
  // These functions throw on Android, where blocking capture also blanks the app switcher.
  if (Platform.OS === 'ios') {
    await (isEnabled
      ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
      : disableAppSwitcherProtectionAsync());
  }
  await (isEnabled ? preventScreenCaptureAsync() : allowScreenCaptureAsync());
}
