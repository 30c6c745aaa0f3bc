import {buildCompany, buildMember, buildVehicle} from '@dev/fixtures/builders';
import {saveMemberWithLogin} from '@dev/fixtures/saveMemberWithLogin';
import {range} from 'es-toolkit';
import {saveDocuments} from './database';

const DRIVER_NAMES = ['김도윤', '박서준', '이하은', '최민재'];

/** Stores a member with a login whose password is TEST_PASSWORD. */
export async function createTestMember(company, overrides = {}) {
  const member = buildMember({companyId: company.id, ...overrides});
  await saveMemberWithLogin(member);
  return member;
}

/** Stores a new company with an admin, drivers and the vehicle 12가3456 at 10,000 km. Tests share no data. */
export async function createTestCompany({
  driverCount = 1,
  ...companyOverrides
} = {}) {
  const company = buildCompany(companyOverrides);
  const vehicle = buildVehicle({companyId: company.id});
  await Promise.all([
    saveDocuments('companies', [company]),
    saveDocuments('vehicles', [vehicle]),
  ]);

  const [admin, ...drivers] = await Promise.all([
    createTestMember(company, {
      name: '정수아',
      role: 'admin',
      colorIndex: driverCount,
    }),
    ...range(driverCount).map(index =>
      createTestMember(company, {
        name: DRIVER_NAMES[index] ?? `기사 ${index + 1}`,
        colorIndex: index,
        defaultVehicleId: vehicle.id,
      }),
    ),
  ]);
  return {company, vehicle, admin, drivers, driver: drivers[0]};
}
