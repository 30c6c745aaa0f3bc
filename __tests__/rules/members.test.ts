import {buildMember, buildOrder} from '@dev/fixtures/builders';
import {saveDocuments} from '@tests/support/database';
import {
  deleteField,
  doc,
  getDocFromServer,
  setDoc,
  updateDoc,
} from 'firebase/firestore';
import {createRulesCompany, isAllowed} from './rulesCompany';

let companyId, members, actors, connectWithClaims;

beforeAll(async () => {
  ({companyId, members, actors, connectWithClaims} =
    await createRulesCompany());
});

function updateOwnMember(actor, changes) {
  return updateDoc(doc(actors[actor], 'members', members[actor].id), changes);
}

it.each([
  {name: '김민준'},
  {name: '가'.repeat(50)},
  {language: 'ko'},
  {sharingPaused: true},
])('a member may write %j', async changes => {
  expect(await isAllowed(updateOwnMember('owner', changes))).toBe(true);
});

it.each([
  {name: ' '},
  {name: '가'.repeat(51)},
  {name: 7},
  {name: deleteField()},
  {language: 'fr'},
  {sharingPaused: 'true'},
])('a member may not write the invalid value %j', async changes => {
  expect(await isAllowed(updateOwnMember('owner', changes))).toBe(false);
});

describe.each(['owner', 'admin'])('%s', actor => {
  it.each([
    {role: 'manager'},
    {active: false},
    {companyId: 'other'},
    {email: 'other@example.com'},
    {defaultVehicleId: 'vehicle-2'},
    {department: '영업팀'},
    {startPosition: {label: '집', lat: 37, lng: 127}},
    {locationConsent: null},
    {colorIndex: 5},
    {deactivatedAt: new Date(0)},
    {plan: 'premium'},
    {name: '김서연', role: 'manager'},
  ])('may not write the server field %j', async changes => {
    expect(await isAllowed(updateOwnMember(actor, changes))).toBe(false);
  });
});

it('a deactivated member may not set active', async () => {
  expect(await isAllowed(updateOwnMember('deactivated', {active: true}))).toBe(
    false,
  );
});

it('a deactivated admin may not read another member', async () => {
  const reference = doc(actors.deactivated, 'members', members.owner.id);

  expect(await isAllowed(getDocFromServer(reference))).toBe(false);
});

describe('a user without a company', () => {
  it('may read that their member document is absent', async () => {
    const {id} = buildMember();
    const reference = doc(connectWithClaims(id, {}), 'members', id);

    expect((await getDocFromServer(reference)).exists()).toBe(false);
  });

  it('may not create their member document', async () => {
    const {id, ...fields} = buildMember({companyId, role: 'admin'});
    const reference = doc(connectWithClaims(id, {}), 'members', id);

    expect(await isAllowed(setDoc(reference, fields))).toBe(false);
  });
});

describe('claims that the member document does not confirm', () => {
  async function mayReadOrder(uid) {
    const order = buildOrder({companyId});
    await saveDocuments('orders', [order]);
    const firestore = connectWithClaims(uid, {companyId, role: 'admin'});
    return isAllowed(getDocFromServer(doc(firestore, 'orders', order.id)));
  }

  it('give a demoted member no access', async () => {
    expect(await mayReadOrder(members.owner.id)).toBe(false);
  });

  it('give a member of another company no access', async () => {
    expect(await mayReadOrder(members.otherCompanyAdmin.id)).toBe(false);
  });

  it('give a deleted member no access', async () => {
    expect(await mayReadOrder(buildMember().id)).toBe(false);
  });
});
