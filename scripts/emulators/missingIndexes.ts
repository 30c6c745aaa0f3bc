import {isEqual, sortBy, uniqWith} from 'es-toolkit';

interface IndexField {
  fieldPath: string;
  order?: string;
  arrayConfig?: string;
}

export interface CompositeIndex {
  collectionGroup: string;
  queryScope: string;
  fields: IndexField[];
}

/** Ids, keys, flags and enums. No query sorts by one of these or compares it with a range. */
const EQUALITY_FIELD =
  /^((company|defaultVehicle|driver|issuer|route|trip|vehicle)Id|active|cell|deleted|email|isDraft|originCell|plate|role|status)$/;

/** Firestore serves a query with only equality filters by merging single-field indexes. */
function needsCompositeIndex({fields}: CompositeIndex): boolean {
  return (
    fields.length > 1 &&
    !EQUALITY_FIELD.test(fields[fields.length - 1].fieldPath)
  );
}

/** The order of the equality fields, which precede the last field, does not matter. */
function normalizeIndex({collectionGroup, fields}: CompositeIndex): object {
  return {
    collectionGroup,
    equalityFields: sortBy(fields.slice(0, -1), ['fieldPath']),
    lastField: fields.at(-1),
  };
}

function isSameIndex(left: CompositeIndex, right: CompositeIndex): boolean {
  return isEqual(normalizeIndex(left), normalizeIndex(right));
}

export function findMissingIndexes(
  usedIndexes: CompositeIndex[],
  declaredIndexes: CompositeIndex[],
): CompositeIndex[] {
  const requiredIndexes = uniqWith(
    usedIndexes.filter(needsCompositeIndex),
    isSameIndex,
  );
  return requiredIndexes.filter(
    required =>
      !declaredIndexes.some(declared => isSameIndex(required, declared)),
  );
}
