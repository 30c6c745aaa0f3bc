import {buildTrip} from '@dev/fixtures/builders';
import {toEpochMs, toKstWallClock} from '@domain/time/kst';
import {
  readStoredDocument,
  readStoredDocuments,
  saveDocuments,
} from '@tests/support/database';
import {buildInviteFields} from '@tests/support/testAccounts';
import {createTestClient} from '@tests/support/testClient';
import {createTestCompany} from '@tests/support/testCompany';

let company, driver, vehicle, callApi, yearStartAt;

beforeEach(async () => {
  const testCompany = await createTestCompany();
  ({company, driver, vehicle} = testCompany);
  ({callApi} = await createTestClient(testCompany.admin));
  yearStartAt = toEpochMs(`${toKstWallClock(Date.now()).year()}-01-01`);
});

function saveTrip(overrides) {
  return saveDocuments('trips', [
    buildTrip({companyId: company.id, vehicleId: vehicle.id, ...overrides}),
  ]);
}

function deleteVehicle() {
  return callApi('deleteVehicle', {vehicleId: vehicle.id});
}

it('refuses a vehicle with a trip in the first instant of the Korean year', async () => {
  await saveTrip({startedAt: yearStartAt});

  await expect(deleteVehicle()).rejects.toMatchObject({
    errorCode: 'vehicleHasOpenTrips',
  });
});

it("deletes a vehicle whose trips are last year's or deleted", async () => {
  await saveTrip({startedAt: yearStartAt - 1});
  await saveTrip({startedAt: yearStartAt, deleted: true});

  await deleteVehicle();

  expect((await readStoredDocument('vehicles', vehicle.id)).deleted).toBe(true);
});

it('clears defaultVehicleId of members and invites', async () => {
  await callApi(
    'issueInvite',
    buildInviteFields({defaultVehicleId: vehicle.id}),
  );

  await deleteVehicle();

  expect(await readStoredDocument('members', driver.id)).toMatchObject({
    defaultVehicleId: null,
  });
  expect(await readStoredDocuments('invites', company.id)).toMatchObject([
    {defaultVehicleId: null},
  ]);
});

describe('adding the plate again', () => {
  const newFields = {
    plate: '12가 3456',
    model: '레이',
    fuelType: 'ev',
    initialOdometerKm: 30000,
  };

  it('restores the vehicle with the new fields', async () => {
    await deleteVehicle();

    await callApi('createVehicle', newFields);

    expect(await readStoredDocuments('vehicles', company.id)).toMatchObject([
      {id: vehicle.id, deleted: false, model: '레이', odometerKm: 30000},
    ]);
  });

  it('keeps initialOdometerKm of a vehicle with trips', async () => {
    await saveTrip({startedAt: yearStartAt - 1});
    await deleteVehicle();

    await callApi('createVehicle', newFields);

    expect(
      (await readStoredDocument('vehicles', vehicle.id)).initialOdometerKm,
    ).toBe(10000);
  });
});
