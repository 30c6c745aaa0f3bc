import {useRef, type ComponentRef, type RefObject} from 'react';
import type {HostInstance, ScrollView, ScrollViewProps} from 'react-native';

// Room for the hint or the error below an input.
const BOTTOM_MARGIN = 40;

type ScrollViewRef = RefObject<ComponentRef<typeof ScrollView> | null>;

/** Returns the props of a ScrollView that keeps its focused input visible when the keyboard shrinks it. */
export function useRevealFocusedInput(): ScrollViewProps & {
  ref: ScrollViewRef;
} {
  const scrollViewRef: ScrollViewRef = useRef(null);
  const inputRef = useRef<HostInstance | null>(null);

  function revealInput(): void {
    const scrollView = scrollViewRef.current;
    const input = inputRef.current;
    if (!scrollView || !input) {
      return;
    }
    const hiddenHeight =
      input.getBoundingClientRect().bottom +
      BOTTOM_MARGIN -
      scrollView.getBoundingClientRect().bottom;
    if (hiddenHeight > 0) {
      scrollView.scrollTo({y: scrollView.scrollTop + hiddenHeight});
    }
  }

  return {
    ref: scrollViewRef,
    onFocus({target}) {
      // Only the legacy renderer gives a number.
      inputRef.current = typeof target === 'object' ? target : null;
    },
    onBlur() {
      inputRef.current = null;
    },
    onLayout: revealInput,
  };
}
