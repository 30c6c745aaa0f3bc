import {getErrorMessage} from '@/shared/i18n/getErrorMessage';
import {useServices} from '@/shared/services/ServicesContext';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';

export interface AsyncAction<TArguments extends unknown[] = []> {
  run(...args: TArguments): Promise<void>;
  isRunning: boolean;
}

/** Wraps a button's action: a second press while it runs is ignored, and a failure is shown as a toast. */
export function useAsyncAction<TArguments extends unknown[]>(
  action: (...args: TArguments) => Promise<unknown>,
): AsyncAction<TArguments> {
  const {t} = useTranslation();
  const {toasts} = useServices();
  const [isRunning, setIsRunning] = useState(false);
  // State changes only on the next render, which a double tap can precede.
  const isRunningRef = useRef(false);

  async function run(...args: TArguments): Promise<void> {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await action(...args);
    } catch (error) {
      toasts.showToast(getErrorMessage(t, error), 'error');
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return {run, isRunning};
}
