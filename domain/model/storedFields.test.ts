import {decodeStoredDocument, encodeStoredFields} from './storedFields';

it('encodeStoredFields converts a nested instant to a Date', () => {
  expect(encodeStoredFields({events: [{occurredAt: 1000}]})).toEqual({
    events: [{occurredAt: new Date(1000)}],
  });
});

it('encodeStoredFields keeps lat as a number', () => {
  expect(encodeStoredFields({lat: 37.5})).toEqual({lat: 37.5});
});

it('encodeStoredFields drops id', () => {
  expect(encodeStoredFields({id: 'trip-1', note: null})).toEqual({note: null});
});

it('decodeStoredDocument converts a nested timestamp to epoch milliseconds', () => {
  const storedFields = {events: [{occurredAt: {toMillis: () => 1000}}]};

  expect(decodeStoredDocument('order-1', storedFields)).toEqual({
    id: 'order-1',
    events: [{occurredAt: 1000}],
  });
});
