import {MS_PER_DAY} from '@domain/time/units';
import {updateStoredDocument} from '@tests/support/database';
import {omit} from 'es-toolkit';
import {doc, setDoc} from 'firebase/firestore';
import {buildLiveFields, createRulesCompany, isAllowed} from './rulesCompany';

let owner, reference, validFields;

beforeEach(async () => {
  const {companyId, members, actors} = await createRulesCompany();
  owner = members.owner;
  reference = doc(actors.owner, 'live', owner.id);
  validFields = buildLiveFields(companyId);
});

it('accepts a position on a route', async () => {
  const fields = {...validFields, routeId: 'route-1', currentSeq: 2};

  expect(await isAllowed(setDoc(reference, fields))).toBe(true);
});

it.each([
  ['plain coordinates', {lat: 37.5, lng: 127}],
  ['another companyId', {companyId: 'other'}],
  ['a coordCipher over 512 characters', {coordCipher: 'A'.repeat(513)}],
  ['a numeric routeId', {routeId: 1}],
  ['a fractional currentSeq', {currentSeq: 1.5}],
  ["an updatedAt from the device's clock", {updatedAt: new Date()}],
  [
    'an expiresAt in 3 days',
    {expiresAt: new Date(Date.now() + 3 * MS_PER_DAY)},
  ],
])('denies %s', async (_description, overrides) => {
  expect(
    await isAllowed(setDoc(reference, {...validFields, ...overrides})),
  ).toBe(false);
});

it('denies a position without expiresAt', async () => {
  expect(
    await isAllowed(setDoc(reference, omit(validFields, ['expiresAt']))),
  ).toBe(false);
});

it.each([
  {locationConsent: null},
  {locationConsent: {isGranted: false, decidedAt: 0}},
  {sharingPaused: true},
])('denies a position of a member with %j', async memberChanges => {
  await updateStoredDocument('members', owner.id, memberChanges);

  expect(await isAllowed(setDoc(reference, validFields))).toBe(false);
});
