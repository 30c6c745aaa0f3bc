import {formatTimeWindow} from '@/entities/order/model/formatTimeWindow';
import type {Tone} from '@/shared/theme/tones';
import type {
  Duplicate,
  ImportPreview,
  PreviewOrder,
  RowError,
} from '@domain/orders/import/types';
import {MAX_TEXT_LENGTHS} from '@domain/orders/limits';
import {compact, sortBy} from 'es-toolkit';
import type {TFunction} from 'i18next';

const DUPLICATE_TONES: Record<Duplicate['type'], Tone> = {
  existingOrder: 'warning',
  repeatedRow: 'warning',
  alreadyImported: 'neutral',
};
/** Rows to check come first, and rows that were imported before come last. */
const TONE_ORDER = ['error', 'warning', undefined, 'neutral'];

export interface PreviewRow {
  id: string;
  rowNumber: number;
  title: string;
  address?: string;
  details?: string;
  remark: {text: string; tone: Tone} | null;
}

function describeError(
  t: TFunction,
  {rowNumber, errorCode, excerpt}: RowError,
): PreviewRow {
  return {
    id: String(rowNumber),
    rowNumber,
    title: excerpt,
    remark: {
      text: t(`orders.import.rowErrors.${errorCode}`, MAX_TEXT_LENGTHS),
      tone: 'error',
    },
  };
}

function describeOrder(t: TFunction, order: PreviewOrder): PreviewRow {
  const {rowNumber, duplicate} = order;
  const details = compact([
    order.phoneNumber,
    formatTimeWindow(t, order),
    order.instructions,
  ]).join(' · ');
  return {
    id: String(rowNumber),
    rowNumber,
    title: order.label,
    address: order.address,
    details,
    remark: duplicate && {
      text: t(`orders.import.duplicates.${duplicate.type}`, {
        replace: duplicate,
      }),
      tone: DUPLICATE_TONES[duplicate.type],
    },
  };
}

export function buildPreviewRows(
  t: TFunction,
  {errors, orders}: ImportPreview,
): PreviewRow[] {
  const rows = [
    ...errors.map(error => describeError(t, error)),
    ...orders.map(order => describeOrder(t, order)),
  ];
  return sortBy(rows, [
    row => TONE_ORDER.indexOf(row.remark?.tone),
    'rowNumber',
  ]);
}
