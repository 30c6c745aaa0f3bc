import {buildTrip, buildVehicle} from '@dev/fixtures/builders';
import {readStoredDocument, saveDocuments} from '@tests/support/database';
import {createTestClient} from '@tests/support/testClient';
import {createTestCompany} from '@tests/support/testCompany';
import {readOdometerKm, readReadings} from '@tests/support/tripClient';

let vehicle, callApi;

beforeEach(async () => {
  const testCompany = await createTestCompany();
  vehicle = testCompany.vehicle;
  ({callApi} = await createTestClient(testCompany.admin));
});

function updateVehicle(changes) {
  return callApi('updateVehicle', {
    ...vehicle,
    vehicleId: vehicle.id,
    ...changes,
  });
}

it('changes only the editable fields', async () => {
  await updateVehicle({model: '봉고 III', odometerKm: 1, deleted: true});

  expect(await readStoredDocument('vehicles', vehicle.id)).toEqual({
    ...vehicle,
    model: '봉고 III',
  });
});

it('recomputes the readings from a new initialOdometerKm', async () => {
  await saveDocuments('trips', [
    buildTrip({companyId: vehicle.companyId, vehicleId: vehicle.id}),
  ]);

  await updateVehicle({initialOdometerKm: '２０,０００'});

  expect(await readReadings(vehicle)).toEqual([[20000, 20010]]);
  expect(await readOdometerKm(vehicle)).toBe(20010);
});

it.each([
  [false, 'plateTaken'],
  [true, 'plateOfDeletedVehicle'],
])(
  'refuses the plate of a vehicle with deleted %s as %s',
  async (deleted, errorCode) => {
    await saveDocuments('vehicles', [
      buildVehicle({companyId: vehicle.companyId, plate: '34나7812', deleted}),
    ]);

    await expect(updateVehicle({plate: '34나 7812'})).rejects.toMatchObject({
      errorCode,
    });
  },
);
