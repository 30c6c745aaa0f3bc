import {compact, uniq} from 'es-toolkit';
import {MAX_TEXT_LENGTHS} from '../limits';
import {isScientificNotation} from '../phoneNumber';
import type {ParsedOrder} from './types';

function getStopKey({
  rowNumber,
  externalOrderId,
  label,
  address,
}: ParsedOrder): string {
  if (externalOrderId === null) {
    return String(rowNumber);
  }
  // Different orders share a number that lost its digits, so the recipient tells them apart.
  const recipient = isScientificNotation(externalOrderId) ? label : '';
  return [externalOrderId, recipient, address.replaceAll(' ', '')].join('\n');
}

function mergeItems(items: readonly ParsedOrder[]): ParsedOrder {
  const [firstItem] = items;
  const {externalOrderId} = firstItem;
  const {windowStart, windowEnd} =
    items.find(item => item.windowStart ?? item.windowEnd) ?? firstItem;
  const instructions = uniq(compact(items.map(item => item.instructions))).join(
    ' / ',
  );
  return {
    ...firstItem,
    windowStart,
    windowEnd,
    phoneNumber: items.find(item => item.phoneNumber)?.phoneNumber ?? null,
    instructions: instructions.slice(0, MAX_TEXT_LENGTHS.instructions) || null,
    externalOrderId:
      externalOrderId && !isScientificNotation(externalOrderId)
        ? externalOrderId
        : null,
  };
}

/** A marketplace sheet has one row per item. Rows with one order number and address are one stop. */
export function mergeItemRows(items: readonly ParsedOrder[]): ParsedOrder[] {
  const itemsByStopKey = new Map<string, ParsedOrder[]>();
  for (const item of items) {
    const stopKey = getStopKey(item);
    const stopItems = itemsByStopKey.get(stopKey) ?? [];
    stopItems.push(item);
    itemsByStopKey.set(stopKey, stopItems);
  }
  return [...itemsByStopKey.values()].map(mergeItems);
}
