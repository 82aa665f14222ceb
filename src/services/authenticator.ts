import type { ComponentType } from 'react';

/** `not-enrolled`: the phone has no screen lock, so no prompt was shown. */
export type LockCheckResult = 'passed' | 'cancelled' | 'failed' | 'not-enrolled';

export interface DeviceLock {
  authenticate: (promptMessage: string) => Promise<LockCheckResult>;
}

export interface SensitiveClipboard {
  /** Hidden from the clipboard preview and from other devices. Only iOS applies `expiresAt`. */
  copyText: (text: string, expiresAt: number) => Promise<void>;
  /** Clears the clipboard if it still holds `text`. It works only in the foreground. */
  removeText: (text: string) => Promise<void>;
}

export interface QrScannerViewProps {
  /** Called repeatedly while a QR code is in view. */
  onScan: (text: string) => void;
}

export interface QrScanner {
  hasPermission: () => Promise<boolean>;
  requestPermission: () => Promise<boolean>;
  /** The texts of the QR codes in a picture that the student picks; null when they cancel. */
  scanPickedImage: () => Promise<string[] | null>;
  /** The camera preview. It fills its parent. */
  View: ComponentType<QrScannerViewProps>;
}

export interface AuthenticatorServices {
  deviceLock: DeviceLock;
  sensitiveClipboard: SensitiveClipboard;
  qrScanner: QrScanner;
  /** Blocks screenshots, screen recording and the app switcher's preview. */
  setScreenProtection: (isEnabled: boolean) => Promise<void>;
}
