import type {
  CollectionName,
  DocumentsByCollection,
} from '@domain/model/collections';
import {encodeStoredFields} from '@domain/model/storedFields';
import {
  collection,
  limit,
  orderBy,
  query,
  where,
  type Firestore,
  type OrderByDirection,
  type Query,
  type WhereFilterOp,
} from 'firebase/firestore';

type FieldName<TName extends CollectionName> = TName extends unknown
  ? keyof DocumentsByCollection[TName] & string
  : never;

/** An instant's value is given in epoch milliseconds. */
export type QueryFilter<TName extends CollectionName> = [
  field: FieldName<TName>,
  operator: WhereFilterOp,
  value: unknown,
];

/** A Firestore query as plain data, so that equal queries share one listener and one cache entry. */
export interface QueryDescriptor<
  TName extends CollectionName = CollectionName,
> {
  collection: TName;
  /** Selects one document, in place of the other options. The result has zero or one element. */
  id?: string;
  filters?: QueryFilter<TName>[];
  orderBy?: [field: FieldName<TName>, direction: OrderByDirection];
  limit?: number;
}

export function toFirestoreQuery<TName extends CollectionName>(
  firestore: Firestore,
  descriptor: QueryDescriptor<TName>,
): Query {
  const filters = (descriptor.filters ?? []).map(([field, operator, value]) =>
    where(field, operator, encodeStoredFields({[field]: value})[field]),
  );
  return query(
    collection(firestore, descriptor.collection),
    ...filters,
    ...(descriptor.orderBy ? [orderBy(...descriptor.orderBy)] : []),
    ...(descriptor.limit ? [limit(descriptor.limit)] : []),
  );
}
