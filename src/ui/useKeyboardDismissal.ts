import { useEffect } from 'react';
import { Keyboard } from 'react-native';

/** Closes the keyboard when an overlay opens, because the keyboard would cover it. */
export function useKeyboardDismissal(isOverlayVisible: boolean): void {
  useEffect(() => {
    if (isOverlayVisible) Keyboard.dismiss();
  }, [isOverlayVisible]);
}
