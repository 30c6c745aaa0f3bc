import {createTestClient} from '@tests/support/testClient';
import {createTestCompany} from '@tests/support/testCompany';

let admin;
let driver;
let otherDriver;

beforeAll(async () => {
  ({
    admin,
    drivers: [driver, otherDriver],
  } = await createTestCompany({driverCount: 2}));
});

async function loadKeys(user, members) {
  const {callApi} = await createTestClient(user);
  const driverIds = members.map(member => member.id);
  return (await callApi('getLivePositionKeys', {driverIds})).keysByDriverId;
}

it("gives a manager the driver's own key", async () => {
  const ownKeys = await loadKeys(driver, [driver]);

  expect(ownKeys[driver.id]).toHaveLength(44);
  expect(await loadKeys(admin, [driver])).toEqual(ownKeys);
});

it('gives each driver a different key', async () => {
  const keys = await loadKeys(admin, [driver, otherDriver]);

  expect(new Set(Object.values(keys)).size).toBe(2);
});

it("refuses a driver another driver's key", async () => {
  await expect(loadKeys(driver, [driver, otherDriver])).rejects.toMatchObject({
    errorCode: 'permissionDenied',
  });
});

it("gives another company's admin no key", async () => {
  const {admin: otherAdmin} = await createTestCompany();

  expect(await loadKeys(otherAdmin, [driver])).toEqual({});
});
