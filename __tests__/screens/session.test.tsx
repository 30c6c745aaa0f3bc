import {buildMemberUpdate, createTestUser} from '@tests/support/testAccounts';
import {createTestClient} from '@tests/support/testClient';
import {createTestCompany} from '@tests/support/testCompany';
import {createTestDevice, startRuntime} from '@tests/support/testDevice';
import {waitUntil} from '@tests/support/waitUntil';

let admin, driver, device;

beforeEach(async () => {
  ({admin, driver} = await createTestCompany());
  device = await createTestDevice({isPhone: false});
});

function waitForSession({services}, expectedSession) {
  return waitUntil(() =>
    expect(services.session.store.getState()).toMatchObject(expectedSession),
  );
}

async function startActiveSession() {
  const runtime = await startRuntime(device, driver);
  await waitForSession(runtime, {status: 'active'});
  return runtime;
}

async function callAsAdmin(name, request) {
  const {callApi} = await createTestClient(admin);
  await callApi(name, request);
}

it('is withoutCompany for a user without a member document', async () => {
  const runtime = await startRuntime(device, await createTestUser());

  await waitForSession(runtime, {status: 'withoutCompany'});
});

it('is active after a cold start in airplane mode', async () => {
  await (await startActiveSession()).kill();
  device.setAirplaneMode(true);

  const runtime = await startRuntime(device);

  await waitForSession(runtime, {
    status: 'active',
    company: {name: '한결물류'},
  });
});

it('reports a new role only once the ID token has it', async () => {
  const runtime = await startActiveSession();

  await callAsAdmin(
    'updateMember',
    buildMemberUpdate(driver, {role: 'manager'}),
  );

  await waitForSession(runtime, {member: {role: 'manager'}});
  const {claims} =
    await runtime.services.firebase.auth.currentUser.getIdTokenResult();
  expect(claims.role).toBe('manager');
});

it('follows a deactivation', async () => {
  const runtime = await startActiveSession();

  await callAsAdmin('deactivateMember', {memberId: driver.id});

  await waitForSession(runtime, {status: 'deactivated'});
});

it('follows a reactivation', async () => {
  const runtime = await startActiveSession();
  await callAsAdmin('deactivateMember', {memberId: driver.id});
  await waitForSession(runtime, {status: 'deactivated'});

  await callAsAdmin('reactivateMember', {memberId: driver.id});

  await waitForSession(runtime, {status: 'active'});
});

it('signOut runs a sign-out task while the user is still signed in', async () => {
  const {session, firebase} = (await startActiveSession()).services;
  let uidDuringTask;
  session.addSignOutTask(async () => {
    uidDuringTask = firebase.auth.currentUser.uid;
  });

  await session.signOut();

  expect(uidDuringTask).toBe(driver.id);
});

it('signOut deletes the persisted query results', async () => {
  const {session} = (await startActiveSession()).services;

  await session.signOut();

  await waitUntil(async () =>
    expect(await device.platform.storage.getAllKeys()).not.toContainEqual(
      expect.stringMatching(/^queryCache/),
    ),
  );
});
