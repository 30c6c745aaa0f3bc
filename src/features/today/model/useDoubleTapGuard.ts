import {useEffect, useState} from 'react';

const DOUBLE_TAP_INTERVAL_MS = 600;

/**
 * For a button that appears where the previous one was, and would receive the second tap of a
 * double tap. Returns `true` for DOUBLE_TAP_INTERVAL_MS after `buttonKey` changes.
 */
export function useDoubleTapGuard(buttonKey: string | undefined): boolean {
  const [settledKey, setSettledKey] = useState(buttonKey);
  useEffect(() => {
    const timer = setTimeout(
      () => setSettledKey(buttonKey),
      DOUBLE_TAP_INTERVAL_MS,
    );
    return () => clearTimeout(timer);
  }, [buttonKey]);
  return buttonKey !== settledKey;
}
