import {parseAddress} from '../address/parseAddress';
import {MAX_TEXT_LENGTHS} from '../limits';
import {findDialableNumber, normalizePhoneNumber} from '../phoneNumber';
import {isStreetAddress} from './cellContent';
import {parseTimeWindow} from './parseTimeWindow';
import type {RowValues} from './readRowValues';
import type {ParsedOrder, RowErrorCode} from './types';

/** A sheet may have the whole address as well as its parts, so a part is added only if it is new. */
function joinAddress({
  province,
  district,
  address,
  addressDetail,
}: RowValues): string {
  const compactAddress = address.replaceAll(' ', '');
  const isNew = (part: string): boolean =>
    !compactAddress.includes(part.replaceAll(' ', ''));
  return [
    isNew(province) && parseAddress(address).province === null && province,
    isNew(district) && district,
    address,
    (isNew(addressDetail) || /^\d+$/.test(addressDetail)) && addressDetail,
  ]
    .filter(Boolean)
    .join(' ');
}

function getTimeWindowText({
  timeWindow,
  windowStart,
  windowEnd,
}: RowValues): string {
  return windowStart || windowEnd ? `${windowStart}~${windowEnd}` : timeWindow;
}

function findRecipientError({label, address}: RowValues): RowErrorCode | null {
  if (isStreetAddress(label) && !isStreetAddress(address)) {
    return 'labelIsAddress';
  }
  if (address === '') {
    return 'missingAddress';
  }
  return label === '' ? 'missingLabel' : null;
}

function exceedsTextLimit(order: ParsedOrder): boolean {
  const fields = Object.keys(
    MAX_TEXT_LENGTHS,
  ) as (keyof typeof MAX_TEXT_LENGTHS)[];
  return fields.some(
    field => (order[field]?.length ?? 0) > MAX_TEXT_LENGTHS[field],
  );
}

export function parseOrderRow(
  rowNumber: number,
  values: RowValues,
): ParsedOrder | RowErrorCode {
  const recipientError = findRecipientError(values);
  if (recipientError) {
    return recipientError;
  }
  // A cell without digits, such as 없음, says that there is no number.
  const phoneText = [values.phoneNumber, values.alternatePhoneNumber].find(
    text => /\d/.test(text),
  );
  const phoneNumber = phoneText ? normalizePhoneNumber(phoneText) : null;
  if (phoneNumber !== null && findDialableNumber(phoneNumber) === null) {
    return 'invalidPhoneNumber';
  }
  const timeWindow = parseTimeWindow(getTimeWindowText(values));
  if (typeof timeWindow === 'string') {
    return timeWindow;
  }
  const order = {
    rowNumber,
    label: values.label,
    address: joinAddress(values),
    phoneNumber,
    instructions: values.instructions || null,
    externalOrderId: values.externalOrderId || null,
    dateText: values.serviceDate,
    ...timeWindow,
  };
  return exceedsTextLimit(order) ? 'textTooLong' : order;
}
