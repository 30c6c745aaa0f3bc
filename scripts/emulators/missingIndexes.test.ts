import {findMissingIndexes} from './missingIndexes';

function buildIndex(fieldPaths, lastOrder = 'ASCENDING') {
  const fields = fieldPaths.map(fieldPath => ({
    fieldPath,
    order: fieldPath === fieldPaths.at(-1) ? lastOrder : 'ASCENDING',
  }));
  return {collectionGroup: 'trips', queryScope: 'COLLECTION', fields};
}

it('reports an undeclared index that ends in a range field', () => {
  expect(
    findMissingIndexes([buildIndex(['companyId', 'startedAt'])], []),
  ).toHaveLength(1);
});

it('ignores a query with only equality filters', () => {
  expect(findMissingIndexes([buildIndex(['companyId', 'status'])], [])).toEqual(
    [],
  );
});

it('accepts equality fields in another order', () => {
  expect(
    findMissingIndexes(
      [buildIndex(['driverId', 'companyId', 'startedAt'])],
      [buildIndex(['companyId', 'driverId', 'startedAt'])],
    ),
  ).toEqual([]);
});

it('reports an index that is declared only in the other direction', () => {
  expect(
    findMissingIndexes(
      [buildIndex(['companyId', 'startedAt'], 'DESCENDING')],
      [buildIndex(['companyId', 'startedAt'])],
    ),
  ).toHaveLength(1);
});
