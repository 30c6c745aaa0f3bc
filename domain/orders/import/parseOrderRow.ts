import {parseAddress} from '../address/parseAddress';
import {MAX_TEXT_LENGTHS} from '../limits';
import {findDialableNumber, normalizePhoneNumber} from '../phoneNumber';
import {isStreetAddress} from './cellContent';
import {findDateBeforeTime} from './dateBeforeTime';
import {parseTimeWindow} from './parseTimeWindow';
import type {RowValues} from './readRowValues';
import type {ParsedOrder, RowErrorCode} from './types';

/** Orders with equal addresses share a pin, so a ditto or a note must not count as an address. */
const ADDRESS_PLACEHOLDER =
  /^(주소 ?)?(상동|동일|위와 ?(같음|동일)|미정|없음|확인 ?(중|필요)|필수|[〃"0])$/;
/** A shop exports an unfilled number as its prefix (`010--`), and a formula gives 0 for an empty cell. */
const PHONE_PLACEHOLDER = /^(\D*|0\d{0,2}[- ]*)$/;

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
  if (address === '' || ADDRESS_PLACEHOLDER.test(address)) {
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
  const phoneText = [values.phoneNumber, values.alternatePhoneNumber].find(
    text => !PHONE_PLACEHOLDER.test(text),
  );
  const phoneNumber = phoneText ? normalizePhoneNumber(phoneText) : null;
  if (phoneNumber !== null && findDialableNumber(phoneNumber) === null) {
    return 'invalidPhoneNumber';
  }
  const timeWindowText = getTimeWindowText(values);
  const timeWindow = parseTimeWindow(timeWindowText);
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
    dateText: values.serviceDate || findDateBeforeTime(timeWindowText),
    ...timeWindow,
  };
  return exceedsTextLimit(order) ? 'textTooLong' : order;
}
