import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useRef} from 'react';

export function WebFocusRestorer(): null {
  const lastFocusedRef = useRef<HTMLElement | null>(null);

  useFocusEffect(
    useCallback(() => {
      function rememberFocus({target}: FocusEvent): void {
        lastFocusedRef.current = target instanceof HTMLElement ? target : null;
      }

      // The body has the focus after the focused control was removed with its screen.
      if (document.activeElement === document.body) {
        lastFocusedRef.current?.focus({preventScroll: true});
      }
      document.addEventListener('focusin', rememberFocus);
      return () => document.removeEventListener('focusin', rememberFocus);
    }, []),
  );
  return null;
}
