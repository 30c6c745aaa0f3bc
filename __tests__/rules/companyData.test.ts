import {buildCompany, buildRoute, buildRouteStop} from '@dev/fixtures/builders';
import {saveDocuments} from '@tests/support/database';
import {
  collection,
  doc,
  getDocFromServer,
  getDocsFromServer,
  query,
  updateDoc,
  where,
} from 'firebase/firestore';
import {createRulesCompany, isAllowed} from './rulesCompany';

let companyId, members, actors;

beforeAll(async () => {
  ({companyId, members, actors} = await createRulesCompany());
});

it('an admin may not write fuelRates', async () => {
  await saveDocuments('companies', [buildCompany({id: companyId})]);
  const reference = doc(actors.admin, 'companies', companyId);
  const fuelRates = [{effectiveMonth: '2026-01', rateKrwPerKm: 999}];

  expect(await isAllowed(updateDoc(reference, {fuelRates}))).toBe(false);
});

describe.each([
  ['routes', buildRoute],
  ['routeStops', buildRouteStop],
])('%s', (collectionName, buildDocument) => {
  function mayList(actor, fields) {
    const filters = Object.entries(fields).map(([field, value]) =>
      where(field, '==', value),
    );
    return isAllowed(
      getDocsFromServer(
        query(collection(actors[actor], collectionName), ...filters),
      ),
    );
  }

  it.each([
    ['manager', true],
    ['owner', false],
  ])('a draft is readable by %s: %s', async (actor, expected) => {
    const draft = buildDocument({
      companyId,
      driverId: members.owner.id,
      isDraft: true,
    });
    await saveDocuments(collectionName, [draft]);

    expect(
      await isAllowed(
        getDocFromServer(doc(actors[actor], collectionName, draft.id)),
      ),
    ).toBe(expected);
  });

  it("denies a driver's query that could match a draft", async () => {
    expect(
      await mayList('owner', {companyId, driverId: members.owner.id}),
    ).toBe(false);
  });

  it("denies a driver's query that could match another driver", async () => {
    expect(await mayList('owner', {companyId, isDraft: false})).toBe(false);
  });

  it("denies an admin's query that could match another company", async () => {
    expect(await mayList('admin', {})).toBe(false);
  });
});
