import {generateId} from '@domain/model/generateId';
import {getFirestore} from 'firebase-admin/firestore';
import {
  collection,
  deleteDoc,
  doc,
  getDocFromServer,
  getDocsFromServer,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import {readFileSync} from 'node:fs';
import {buildLiveFields, createRulesCompany, isAllowed} from './rulesCompany';

const MANAGERS = ['manager', 'admin'];
const OWNER_AND_MANAGERS = ['owner', ...MANAGERS];
const MEMBERS = ['owner', 'otherDriver', ...MANAGERS];

/** The actors that may perform each operation. An operation that is not listed is denied to all. */
const ALLOWED_ACTORS = {
  appliedOperations: {},
  cellLabels: {},
  companies: {get: MEMBERS},
  dispatchDays: {get: MANAGERS, list: MANAGERS},
  invites: {get: ['admin'], list: ['admin']},
  live: {
    get: MANAGERS,
    list: MANAGERS,
    create: ['owner'],
    update: ['owner'],
    delete: ['owner', 'deactivated'],
  },
  locationAccessLogs: {get: ['owner'], list: ['owner']},
  members: {
    get: [...OWNER_AND_MANAGERS, 'deactivated'],
    list: MANAGERS,
    update: ['owner'],
  },
  notifications: {get: ['owner'], list: ['owner']},
  orders: {get: MANAGERS, list: MANAGERS},
  purposeRules: {},
  routeFeedback: {},
  routes: {get: OWNER_AND_MANAGERS, list: OWNER_AND_MANAGERS},
  routeStops: {get: OWNER_AND_MANAGERS, list: OWNER_AND_MANAGERS},
  savedAddresses: {},
  trackChunks: {},
  tripRevisions: {get: OWNER_AND_MANAGERS, list: OWNER_AND_MANAGERS},
  trips: {get: OWNER_AND_MANAGERS, list: OWNER_AND_MANAGERS},
  vehicles: {get: MEMBERS, list: MEMBERS},
};

const OPERATIONS = {
  get: (firestore, {path}) => getDocFromServer(doc(firestore, path)),
  list: (firestore, {collectionName, queryFields}) =>
    getDocsFromServer(
      query(
        collection(firestore, collectionName),
        ...Object.entries(queryFields).map(([field, value]) =>
          where(field, '==', value),
        ),
      ),
    ),
  async create(firestore, {newPath, writtenFields}) {
    await getFirestore().doc(newPath).delete();
    await setDoc(doc(firestore, newPath), writtenFields);
  },
  update: (firestore, {path, writtenFields}) =>
    updateDoc(doc(firestore, path), writtenFields),
  delete: (firestore, {path}) => deleteDoc(doc(firestore, path)),
};

let companyId, members, actors;

beforeAll(async () => {
  ({companyId, members, actors} = await createRulesCompany());
});

/** Describes a document of `ownerId`, with the writes that would be valid if the actor were allowed. */
function describeTarget(collectionName, ownerId) {
  const queryFields = {companyId, driverId: ownerId, isDraft: false};
  const livePath = `live/${ownerId}`;
  const specialCases = {
    companies: {path: `companies/${companyId}`},
    members: {path: `members/${ownerId}`, writtenFields: {name: '김민준'}},
    live: {
      path: livePath,
      newPath: livePath,
      writtenFields: buildLiveFields(companyId),
    },
  };
  return {
    collectionName,
    path: `${collectionName}/${ownerId}`,
    newPath: `${collectionName}/${generateId()}`,
    queryFields: collectionName === 'live' ? {companyId} : queryFields,
    writtenFields: queryFields,
    ...specialCases[collectionName],
  };
}

/** The deactivated admin acts on a document of their own, and everyone else on one of `owner`. */
async function listAllowedActors(collectionName, operation) {
  const allowedActors = [];
  for (const [actor, firestore] of Object.entries(actors)) {
    const owner = actor === 'deactivated' ? members.deactivated : members.owner;
    const target = describeTarget(collectionName, owner.id);
    await getFirestore()
      .doc(target.path)
      .set(target.queryFields, {merge: true});
    if (await isAllowed(OPERATIONS[operation](firestore, target))) {
      allowedActors.push(actor);
    }
  }
  return allowedActors;
}

it('ALLOWED_ACTORS lists every collection of the data model', () => {
  const modelSource = readFileSync('domain/model/collections.ts', 'utf8');

  expect(Object.keys(ALLOWED_ACTORS)).toEqual(
    modelSource.match(/(?<=^ {2})\w+(?=: )/gm),
  );
});

describe.each(Object.keys(ALLOWED_ACTORS))('%s', collectionName => {
  const cases = Object.keys(OPERATIONS).map(operation => [
    operation,
    ALLOWED_ACTORS[collectionName][operation] ?? [],
  ]);

  it.each(cases)('allows %s to %j', async (operation, expectedActors) => {
    expect(await listAllowedActors(collectionName, operation)).toEqual(
      expectedActors,
    );
  });
});
