import {getErrorMessage} from '@/shared/i18n/getErrorMessage';
import {useAsyncAction} from '@/shared/lib/useAsyncAction';
import {useServices} from '@/shared/services/ServicesContext';
import {isOtherDate} from '@domain/orders/import/isOtherDate';
import type {PreviewOrder} from '@domain/orders/import/types';
import {MAX_ORDERS_PER_REQUEST} from '@domain/orders/limits';
import {chunk} from 'es-toolkit';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {ImportDraft} from './useImportPreview';

export interface ImportSubmission {
  /** The orders that `submit` adds. */
  selectedOrders: PreviewOrder[];
  alreadyImportedCount: number;
  otherDateCount: number;
  skipsOtherDates: boolean;
  setSkipsOtherDates(skipsOtherDates: boolean): void;
  duplicateCount: number;
  skipsDuplicates: boolean;
  setSkipsDuplicates(skipsDuplicates: boolean): void;
  submit(): Promise<void>;
  isSubmitting: boolean;
  sentCount: number;
  errorMessage: string | null;
}

export function useImportSubmission(
  {importId, serviceDate, preview}: ImportDraft,
  onImported: () => void,
): ImportSubmission {
  const {t} = useTranslation();
  const {callApi, toasts} = useServices();
  const [skipsOtherDates, setSkipsOtherDates] = useState(true);
  const [skipsDuplicates, setSkipsDuplicates] = useState(true);
  const [sentCount, setSentCount] = useState(0);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const newOrders = useMemo(
    () =>
      preview.orders.filter(
        order => order.duplicate?.type !== 'alreadyImported',
      ),
    [preview],
  );
  const ordersOfDate = useMemo(
    () => newOrders.filter(order => !isOtherDate(order.dateText, serviceDate)),
    [newOrders, serviceDate],
  );
  const candidates = skipsOtherDates ? ordersOfDate : newOrders;
  const uniqueOrders = candidates.filter(order => order.duplicate === null);
  const selectedOrders = skipsDuplicates ? uniqueOrders : candidates;

  async function importOrders(): Promise<void> {
    setErrorMessage(null);
    setSentCount(0);
    let count = 0;
    for (const orders of chunk(selectedOrders, MAX_ORDERS_PER_REQUEST)) {
      const {importedCount} = await callApi('importOrders', {
        importId,
        serviceDate,
        orders,
      });
      count += importedCount;
      setSentCount(previousCount => previousCount + orders.length);
    }
    toasts.showToast(t('orders.import.done', {count}));
    onImported();
  }

  const {run, isRunning} = useAsyncAction(() =>
    importOrders().catch(error => setErrorMessage(getErrorMessage(t, error))),
  );

  return {
    selectedOrders,
    alreadyImportedCount: preview.orders.length - newOrders.length,
    otherDateCount: newOrders.length - ordersOfDate.length,
    skipsOtherDates,
    setSkipsOtherDates,
    duplicateCount: candidates.length - uniqueOrders.length,
    skipsDuplicates,
    setSkipsDuplicates,
    submit: run,
    isSubmitting: isRunning,
    sentCount,
    errorMessage,
  };
}
