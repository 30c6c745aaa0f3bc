import {
  EMULATOR_PROJECT_ID,
  getLoopbackUrl,
  type Ports,
} from '@dev/emulators/ports';
import {indexes as declaredIndexes} from '../../firestore.indexes.json';
import {findMissingIndexes, type CompositeIndex} from './missingIndexes';

interface IndexUsage {
  reports: {index: Omit<CompositeIndex, 'collectionGroup'> & {name: string}}[];
}

async function fetchUsedIndexes(ports: Ports): Promise<CompositeIndex[]> {
  const project = `projects/${EMULATOR_PROJECT_ID}`;
  const response = await fetch(
    `${getLoopbackUrl(ports.firestore)}/emulator/v1/${project}:indexUsage?database=${project}/databases/(default)`,
  );
  const {reports}: IndexUsage = await response.json();
  return reports.map(({index}) => ({
    collectionGroup: index.name.replace(
      /.*\/collectionGroups\/([^/]+).*/,
      '$1',
    ),
    queryScope: index.queryScope,
    fields: index.fields.filter(field => field.fieldPath !== '__name__'),
  }));
}

/** The emulator runs any query, so this compares the queries that it ran with firestore.indexes.json. */
export async function assertIndexesDeclared(ports: Ports): Promise<void> {
  const missingIndexes = findMissingIndexes(
    await fetchUsedIndexes(ports),
    declaredIndexes,
  );
  if (missingIndexes.length > 0) {
    throw new Error(
      `firestore.indexes.json lacks:\n${missingIndexes.map(index => JSON.stringify(index)).join(',\n')}`,
    );
  }
}
