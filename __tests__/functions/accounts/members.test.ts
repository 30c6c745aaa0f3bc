import {SEOUL_CITY_HALL} from '@dev/fixtures/builders';
import {saveLivePosition} from '@dev/fixtures/saveLivePosition';
import {savePublishedRoute} from '@dev/fixtures/savePublishedRoute';
import {accountHandlers} from '@functions/accounts/handlers';
import {
  readStoredDocument,
  readStoredDocuments,
  updateStoredDocument,
} from '@tests/support/database';
import {buildMemberUpdate, readClaims} from '@tests/support/testAccounts';
import {createTestClient} from '@tests/support/testClient';
import {createTestCompany, createTestMember} from '@tests/support/testCompany';

let company, admin, driver, vehicle, callApi;

beforeEach(async () => {
  ({company, admin, driver, vehicle} = await createTestCompany());
  ({callApi} = await createTestClient(admin));
});

describe('updateMember', () => {
  it('changes only the editable fields', async () => {
    await callApi(
      'updateMember',
      buildMemberUpdate(driver, {
        department: ' 배송팀 ',
        companyId: 'other',
        active: false,
      }),
    );

    expect(await readStoredDocument('members', driver.id)).toEqual({
      ...driver,
      department: '배송팀',
    });
  });

  it('sets the role claim', async () => {
    await callApi('updateMember', buildMemberUpdate(driver, {role: 'manager'}));

    expect(await readClaims(driver)).toEqual({
      companyId: company.id,
      role: 'manager',
    });
  });

  it('refuses a deleted defaultVehicleId', async () => {
    await updateStoredDocument('vehicles', vehicle.id, {deleted: true});

    await expect(
      callApi(
        'updateMember',
        buildMemberUpdate(admin, {defaultVehicleId: vehicle.id}),
      ),
    ).rejects.toMatchObject({
      errorCode: 'notFound',
    });
  });
});

describe('the last active admin', () => {
  it('cannot be demoted', async () => {
    await createTestMember(company, {role: 'admin', active: false});

    await expect(
      callApi('updateMember', buildMemberUpdate(admin, {role: 'manager'})),
    ).rejects.toMatchObject({errorCode: 'lastAdmin'});
  });

  it('cannot be deactivated', async () => {
    await expect(
      callApi('deactivateMember', {memberId: admin.id}),
    ).rejects.toMatchObject({errorCode: 'lastAdmin'});
  });

  it('remains when two admins demote each other at the same moment', async () => {
    const otherAdmin = await createTestMember(company, {role: 'admin'});
    const otherClient = await createTestClient(otherAdmin);

    await Promise.allSettled([
      callApi('updateMember', buildMemberUpdate(otherAdmin, {role: 'driver'})),
      otherClient.callApi(
        'updateMember',
        buildMemberUpdate(admin, {role: 'driver'}),
      ),
    ]);

    const members = await readStoredDocuments('members', company.id);
    expect(members.filter(member => member.role === 'admin')).toHaveLength(1);
  });
});

describe('deactivateMember', () => {
  it('returns only the pending stops to ready', async () => {
    await savePublishedRoute(driver, {orders: [{status: 'delivered'}, {}]});

    await callApi('deactivateMember', {memberId: driver.id});

    const orders = await readStoredDocuments('orders', company.id);
    expect(orders.map(order => order.status).sort()).toEqual([
      'delivered',
      'ready',
    ]);
  });

  it('deletes the live position', async () => {
    await saveLivePosition(callApi, driver, SEOUL_CITY_HALL);

    await callApi('deactivateMember', {memberId: driver.id});

    expect(await readStoredDocument('live', driver.id)).toBeUndefined();
  });

  it('keeps the first deactivatedAt on a repeat', async () => {
    await updateStoredDocument('members', driver.id, {
      active: false,
      deactivatedAt: 1000,
    });

    await callApi('deactivateMember', {memberId: driver.id});

    expect((await readStoredDocument('members', driver.id)).deactivatedAt).toBe(
      1000,
    );
  });
});

it('reactivateMember reverses a deactivation', async () => {
  await callApi('deactivateMember', {memberId: driver.id});

  await callApi('reactivateMember', {memberId: driver.id});

  expect(await readStoredDocument('members', driver.id)).toEqual(driver);
});

it.each([
  'issueInvite',
  'updateMember',
  'deactivateMember',
  'reactivateMember',
])(
  '%s refuses an admin who was deactivated after the request was authorised',
  async name => {
    await updateStoredDocument('members', admin.id, {active: false});
    const request = buildMemberUpdate(admin, {email: 'other@example.com'});

    await expect(
      accountHandlers[name](request, {member: admin}),
    ).rejects.toMatchObject({errorCode: 'permissionDenied'});
  },
);
