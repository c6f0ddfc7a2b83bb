import { useEffect, useRef } from 'react';
import { Keyboard, Platform, TextInput } from 'react-native';
import { spacing } from '../../styles/tokens';

function revealFocusedInput(scrollView) {
  const input = TextInput.State.currentlyFocusedInput();
  if (!input || !scrollView?.contains(input)) return;
  const viewport = scrollView.getBoundingClientRect();
  const inputBottom = input.getBoundingClientRect().bottom + spacing.lg;
  if (inputBottom <= viewport.bottom) return;
  const contentTop = scrollView.getInnerViewRef().getBoundingClientRect().top;
  scrollView.scrollTo({ y: inputBottom - contentTop - viewport.height });
}

/**
 * Returns a ref for a scroll view that shrinks when the keyboard opens. Android and browsers then
 * scroll to the focused input themselves; on iOS it could stay below the visible part.
 */
export function useFocusedInputScroll() {
  const scrollRef = useRef(null);
  useEffect(() => {
    if (Platform.OS !== 'ios') return undefined;
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      revealFocusedInput(scrollRef.current),
    );
    return () => subscription.remove();
  }, []);
  return scrollRef;
}
