import {readStoredDocument} from '@tests/support/database';
import {createTestClient} from '@tests/support/testClient';
import {createTestCompany} from '@tests/support/testCompany';

const FIELDS = {
  plate: '34나7812',
  model: '봉고 III',
  fuelType: 'lpg',
  initialOdometerKm: 52000,
};

let adminClient;

beforeEach(async () => {
  const {admin} = await createTestCompany();
  adminClient = await createTestClient(admin);
});

it('starts odometerKm at initialOdometerKm', async () => {
  const {vehicleId} = await adminClient.callApi('createVehicle', FIELDS);

  expect(await readStoredDocument('vehicles', vehicleId)).toMatchObject({
    odometerKm: 52000,
  });
});

it('refuses an existing plate that is typed with a space', async () => {
  await expect(
    adminClient.callApi('createVehicle', {...FIELDS, plate: '12가 3456'}),
  ).rejects.toMatchObject({errorCode: 'plateTaken'});
});

it('stores one of two spellings of a plate that are added at the same moment', async () => {
  const results = await Promise.allSettled(
    ['34나 7812', '34나7812'].map(plate =>
      adminClient.callApi('createVehicle', {...FIELDS, plate}),
    ),
  );

  expect(results.map(result => result.reason?.errorCode).sort()).toEqual([
    'plateTaken',
    undefined,
  ]);
});
