import {getFuelRateKrwPerKm} from '@domain/model/company';
import {readStoredDocument} from '@tests/support/database';
import {
  buildCompanySetup,
  createTestUser,
  readClaims,
} from '@tests/support/testAccounts';
import {createTestClient} from '@tests/support/testClient';
import {createTestCompany} from '@tests/support/testCompany';

describe('createCompany', () => {
  let user, callApi;

  beforeEach(async () => {
    user = await createTestUser();
    ({callApi} = await createTestClient(user));
  });

  it('gives the caller the admin claims', async () => {
    const {companyId} = await callApi('createCompany', buildCompanySetup());

    expect(await readClaims(user)).toEqual({companyId, role: 'admin'});
  });

  it('normalises typed input', async () => {
    const {companyId} = await callApi(
      'createCompany',
      buildCompanySetup({
        name: ' 한결물류 ',
        bizRegNo: '１２３４５６７８９１',
        rateKrwPerKm: '1,200',
      }),
    );

    expect(await readStoredDocument('companies', companyId)).toMatchObject({
      name: '한결물류',
      bizRegNo: '123-45-67891',
      fuelRates: [{rateKrwPerKm: 1200}],
    });
  });

  it('refuses a second company', async () => {
    await callApi('createCompany', buildCompanySetup());

    await expect(
      callApi('createCompany', buildCompanySetup()),
    ).rejects.toMatchObject({errorCode: 'alreadyMember'});
  });

  it('refuses the unexpired token of a deleted user', async () => {
    await callApi('deleteAccount', {});

    await expect(
      callApi('createCompany', buildCompanySetup()),
    ).rejects.toMatchObject({errorCode: 'unauthenticated'});
  });
});

describe('company settings', () => {
  const DEPOT = {label: '물류센터', lat: 37.5045, lng: 127.049};
  let company, callApi;

  beforeEach(async () => {
    const testCompany = await createTestCompany({depot: DEPOT});
    company = testCompany.company;
    ({callApi} = await createTestClient(testCompany.admin));
  });

  it('updateCompany changes only the details', async () => {
    await callApi('updateCompany', {
      ...company,
      name: '새빛물류',
      fuelRates: [],
    });

    expect(await readStoredDocument('companies', company.id)).toEqual({
      ...company,
      name: '새빛물류',
    });
  });

  it('setDepot removes the depot with null', async () => {
    await callApi('setDepot', {depot: null});

    expect(
      (await readStoredDocument('companies', company.id)).depot,
    ).toBeNull();
  });

  it.each([
    ['onward', [250, 300, 300]],
    ['singleMonth', [250, 300, 250]],
  ])(
    'setFuelRate for June with scope %s gives May to July the rates %j',
    async (scope, expectedRates) => {
      await callApi('setFuelRate', {
        month: '2026-06',
        rateKrwPerKm: 300,
        scope,
      });

      const storedCompany = await readStoredDocument('companies', company.id);
      expect(
        ['2026-05', '2026-06', '2026-07'].map(month =>
          getFuelRateKrwPerKm(storedCompany, month),
        ),
      ).toEqual(expectedRates);
    },
  );
});

describe('findAddress', () => {
  let callApi;

  beforeEach(async () => {
    ({callApi} = await createTestClient((await createTestCompany()).admin));
  });

  it('returns isExact false for an address without a number', async () => {
    const {isExact} = await callApi('findAddress', {address: '서울 강남구'});

    expect(isExact).toBe(false);
  });

  it('refuses an unknown address with addressNotFound', async () => {
    await expect(
      callApi('findAddress', {address: '창고 뒤편'}),
    ).rejects.toMatchObject({errorCode: 'addressNotFound'});
  });
});
