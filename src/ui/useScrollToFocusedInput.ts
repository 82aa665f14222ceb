import { useEffect, useRef, type RefObject } from 'react';
import { Keyboard, TextInput, type ScrollViewInstance } from 'react-native';

/** Leaves room for the field's hint or error. */
const INPUT_BOTTOM_MARGIN = 32;

function scrollToFocusedInput(scrollView: ScrollViewInstance): void {
  const input = TextInput.State.currentlyFocusedInput();
  const content = scrollView.getInnerViewRef();
  if (!input || !content?.contains(input)) return;
  const viewport = scrollView.getBoundingClientRect();
  const hiddenHeight = input.getBoundingClientRect().bottom + INPUT_BOTTOM_MARGIN - viewport.bottom;
  const scrollOffset = viewport.top - content.getBoundingClientRect().top;
  if (hiddenHeight > 0) scrollView.scrollTo({ y: scrollOffset + hiddenHeight });
}

/**
 * Returns the `ref` for a scroll view that the keyboard shortens. Android keeps the focused input
 * visible itself; iOS leaves a multiline one behind the keyboard.
 */
export function useScrollToFocusedInput(): RefObject<ScrollViewInstance | null> {
  const scrollView = useRef<ScrollViewInstance>(null);
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (scrollView.current !== null) scrollToFocusedInput(scrollView.current);
    });
    return () => subscription.remove();
  }, []);
  return scrollView;
}
