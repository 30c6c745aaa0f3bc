import {formatTimeWindow} from '@/entities/order/model/formatTimeWindow';
import type {Tone} from '@/shared/theme/tones';
import {isOtherDate} from '@domain/orders/import/isOtherDate';
import type {
  Duplicate,
  PreviewOrder,
  RowError,
} from '@domain/orders/import/types';
import {MAX_TEXT_LENGTHS} from '@domain/orders/limits';
import type {KstDate} from '@domain/time/kst';
import {compact, sortBy} from 'es-toolkit';
import type {TFunction} from 'i18next';
import type {ImportDraft} from './useImportPreview';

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

function getRemark(
  t: TFunction,
  {duplicate, dateText}: PreviewOrder,
  serviceDate: KstDate,
): PreviewRow['remark'] {
  if (
    duplicate?.type !== 'alreadyImported' &&
    isOtherDate(dateText, serviceDate)
  ) {
    return {text: t('orders.import.otherDate', {dateText}), tone: 'warning'};
  }
  return (
    duplicate && {
      text: t(`orders.import.duplicates.${duplicate.type}`, {
        replace: duplicate,
      }),
      tone: DUPLICATE_TONES[duplicate.type],
    }
  );
}

function describeOrder(
  t: TFunction,
  order: PreviewOrder,
  serviceDate: KstDate,
): PreviewRow {
  const {rowNumber} = order;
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
    remark: getRemark(t, order, serviceDate),
  };
}

export function buildPreviewRows(
  t: TFunction,
  {preview: {errors, orders}, serviceDate}: ImportDraft,
): PreviewRow[] {
  const rows = [
    ...errors.map(error => describeError(t, error)),
    ...orders.map(order => describeOrder(t, order, serviceDate)),
  ];
  return sortBy(rows, [
    row => TONE_ORDER.indexOf(row.remark?.tone),
    'rowNumber',
  ]);
}
