import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';

/** Android has no `Will` events. */
const EVENT_TIMING = Platform.OS === 'ios' ? 'Will' : 'Did';

export function useIsKeyboardVisible(): boolean {
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener(`keyboard${EVENT_TIMING}Show`, () => setIsVisible(true)),
      Keyboard.addListener(`keyboard${EVENT_TIMING}Hide`, () => setIsVisible(false)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return isVisible;
}
