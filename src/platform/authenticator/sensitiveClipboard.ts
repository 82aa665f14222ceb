import { getStringAsync, setStringAsync } from 'expo-clipboard';
import { Platform } from 'react-native';

import type { SensitiveClipboard } from '../../services/authenticator';

export const sensitiveClipboard: SensitiveClipboard = {
  copyText: async (text, expiresAt) => {
    await setStringAsync(text, {
      android: { isSensitive: true },
      ios: { localOnly: true, expiresAt: new Date(expiresAt) },
    });
  },
  removeText: async (text) => {
    // iOS removes the text itself at `expiresAt`, and a read there asks for the paste permission.
    if (Platform.OS === 'ios') return;
    if ((await getStringAsync()) === text) await setStringAsync('');
  },
};
