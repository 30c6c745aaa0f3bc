import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';

/**
 * Firestore reports one commit to each listener in a task of its own. Returns `value` after those
 * tasks, so that the board never shows half of a commit, and holds it while the screen is hidden.
 */
export function useBatchedValue<TValue>(value: TValue): TValue {
  const isFocused = useIsFocused();
  const [batchedValue, setBatchedValue] = useState(value);
  useEffect(() => {
    if (!isFocused) {
      return;
    }
    const timer = setTimeout(() => setBatchedValue(value), 0);
    return () => clearTimeout(timer);
  }, [value, isFocused]);
  return batchedValue;
}
