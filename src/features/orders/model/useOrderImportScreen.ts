import {useToday} from '@/shared/lib/useNow';
import {toDateParams, useDateParam} from '@/shared/navigation/useDateParam';
import {useOpenScreen} from '@/shared/navigation/useOpenScreen';
import type {KstDate} from '@domain/time/kst';
import {useEffect, useEffectEvent, useState} from 'react';
import {useImportPreview, type ImportPreviewModel} from './useImportPreview';

export interface OrderImportScreenModel extends ImportPreviewModel {
  serviceDate: KstDate;
  setServiceDate(serviceDate: KstDate): void;
  text: string;
  setText(text: string): void;
  hasUnsavedInput: boolean;
  finishImport(): void;
}

export function useOrderImportScreen(): OrderImportScreenModel {
  const openScreen = useOpenScreen();
  const today = useToday();
  const [serviceDate, setServiceDate] = useDateParam('OrderImport');
  const previewModel = useImportPreview(serviceDate);
  const [text, setText] = useState('');
  const [isFinished, setIsFinished] = useState(false);

  // The screen can close only after a render has lifted its discard guard.
  const openOrderList = useEffectEvent(() =>
    openScreen('Orders', toDateParams(serviceDate, today)),
  );
  useEffect(() => {
    if (isFinished) {
      openOrderList();
    }
  }, [isFinished]);

  return {
    ...previewModel,
    serviceDate,
    setServiceDate,
    text,
    setText,
    hasUnsavedInput:
      !isFinished && (text.trim() !== '' || previewModel.draft !== null),
    finishImport: () => setIsFinished(true),
  };
}
