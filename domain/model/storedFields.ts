import {isPlainObject, mapValues, omit} from 'es-toolkit';

// Both Firestore SDKs store a Date as a timestamp and return an object with toMillis().

/** By convention an instant's field name ends in `At`; the specification also names `eta`. */
function isInstantField(fieldName: string): boolean {
  return fieldName.endsWith('At') || fieldName === 'eta';
}

function isTimestamp(value: object): value is {toMillis(): number} {
  return 'toMillis' in value;
}

function encodeValue(value: unknown, fieldName: string): unknown {
  if (typeof value === 'number' && isInstantField(fieldName)) {
    return new Date(value);
  }
  if (Array.isArray(value)) {
    return value.map(element => encodeValue(element, fieldName));
  }
  return isPlainObject(value)
    ? mapValues(value as Record<string, unknown>, encodeValue)
    : value;
}

function decodeValue(value: unknown): unknown {
  if (typeof value !== 'object' || value === null) {
    return value;
  }
  if (Array.isArray(value)) {
    return value.map(decodeValue);
  }
  return isTimestamp(value)
    ? Math.floor(value.toMillis())
    : mapValues(value, decodeValue);
}

/** Converts instants to timestamps and drops `id`, which is the document's name. */
export function encodeStoredFields(fields: object): Record<string, unknown> {
  return mapValues(
    omit(fields as Record<string, unknown>, ['id']),
    encodeValue,
  );
}

/** Only functions and validated rules write documents, so their fields are not validated again. */
export function decodeStoredDocument<TDocument>(
  id: string,
  storedFields: Record<string, unknown>,
): TDocument {
  return {...mapValues(storedFields, decodeValue), id} as TDocument;
}
