import {TEST_PASSWORD} from '@dev/fixtures/testLogins';
import {generateId} from '@domain/model/generateId';
import {getAuth} from 'firebase-admin/auth';
import './emulators';

export function generateEmail() {
  return `${generateId()}@example.com`;
}

/** Stores a login that belongs to no company. */
export async function createTestUser(email = generateEmail()) {
  const {uid} = await getAuth().createUser({email, password: TEST_PASSWORD});
  return {id: uid, email};
}

export function buildInviteFields(overrides = {}) {
  return {
    email: generateEmail(),
    name: '오지훈',
    role: 'driver',
    defaultVehicleId: null,
    department: null,
    ...overrides,
  };
}

export function buildCompanySetup(overrides = {}) {
  return {
    adminName: '정수아',
    name: '한결물류',
    bizRegNo: '123-45-67891',
    businessEntityType: 'corporation',
    rateKrwPerKm: 250,
    language: 'en',
    ...overrides,
  };
}

export function buildMemberUpdate(
  {id, name, role, defaultVehicleId, department},
  changes = {},
) {
  return {memberId: id, name, role, defaultVehicleId, department, ...changes};
}

export async function readClaims(user) {
  return (await getAuth().getUser(user.id)).customClaims;
}
