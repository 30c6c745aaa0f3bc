import {EMULATOR_PROJECT_ID, LOOPBACK_HOST} from '@dev/emulators/ports';
import {buildMember} from '@dev/fixtures/builders';
import {generateId} from '@domain/model/generateId';
import {MS_PER_HOUR} from '@domain/time/units';
import {initializeTestEnvironment} from '@firebase/rules-unit-testing';
import {registerCleanup} from '@tests/support/cleanup';
import {saveDocuments} from '@tests/support/database';
import {TEST_PORTS} from '@tests/support/emulators';
import {mapValues} from 'es-toolkit';
import {serverTimestamp, setLogLevel} from 'firebase/firestore';

// Firestore logs each denied write.
setLogLevel('silent');

/** Returns a new company's `members`, and a Firestore client for each of the eight `actors`. */
export async function createRulesCompany() {
  const environment = await initializeTestEnvironment({
    projectId: EMULATOR_PROJECT_ID,
    firestore: {host: LOOPBACK_HOST, port: TEST_PORTS.firestore},
  });
  registerCleanup(() => environment.cleanup());

  const companyId = generateId();
  const members = {
    owner: buildMember({companyId}),
    otherDriver: buildMember({companyId}),
    manager: buildMember({companyId, role: 'manager'}),
    admin: buildMember({companyId, role: 'admin'}),
    otherCompanyAdmin: buildMember({companyId: generateId(), role: 'admin'}),
    deactivated: buildMember({companyId, role: 'admin', active: false}),
  };
  await saveDocuments('members', Object.values(members));

  const connectWithClaims = (uid, claims) =>
    environment.authenticatedContext(uid, claims).firestore();
  const actors = {
    signedOut: environment.unauthenticatedContext().firestore(),
    withoutCompany: connectWithClaims(generateId(), {}),
    ...mapValues(members, member =>
      connectWithClaims(member.id, {
        companyId: member.companyId,
        role: member.role,
      }),
    ),
  };
  return {companyId, members, actors, connectWithClaims};
}

/** Any failure other than a denial is rethrown, so that it cannot pass for one. */
export async function isAllowed(request) {
  try {
    await request;
    return true;
  } catch (error) {
    if (error.code !== 'permission-denied') {
      throw error;
    }
    return false;
  }
}

export function buildLiveFields(companyId) {
  return {
    companyId,
    coordCipher: 'AQID',
    routeId: null,
    currentSeq: null,
    updatedAt: serverTimestamp(),
    expiresAt: new Date(Date.now() + MS_PER_HOUR),
  };
}
