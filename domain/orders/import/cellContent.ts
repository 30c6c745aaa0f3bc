import {parseAddress} from '../address/parseAddress';
import {MAX_TEXT_LENGTHS} from '../limits';
import {formatKoreanPhoneNumber} from '../phoneNumber';
import {parseTimeWindow} from './parseTimeWindow';

// These recognise a cell by its content, where no header says what it is.

export function isStreetAddress(cell: string): boolean {
  return (
    cell.length <= MAX_TEXT_LENGTHS.address &&
    /\d/.test(cell) &&
    parseAddress(cell).number !== null
  );
}

export function isPhoneNumber(cell: string): boolean {
  // A date such as 20270108 would also be a Seoul number without its leading zero.
  return !cell.startsWith('20') && formatKoreanPhoneNumber(cell) !== null;
}

export function isTimeWindow(cell: string): boolean {
  return (
    /\d(:| ?시| ?[ap]m)/i.test(cell) &&
    parseTimeWindow(cell) !== 'invalidTimeWindow'
  );
}

export function isUnitOrFloor(cell: string): boolean {
  return /\d ?[동호층](?![가-힣])/.test(cell);
}
