import {EMULATOR_PROJECT_ID, getLoopbackUrl} from '@dev/emulators/ports';
import {CALLABLES} from '@domain/api/callables';
import {FUNCTIONS_REGION} from '@domain/api/definition';
import {generateId} from '@domain/model/generateId';
import {TEST_PORTS} from '@tests/support/emulators';
import {createTestClient} from '@tests/support/testClient';
import {waitUntil} from '@tests/support/waitUntil';
import {mapValues, noop, pickBy} from 'es-toolkit';
import {readFile} from 'node:fs/promises';
import {parseEnv} from 'node:util';
import {
  buildSampleRequests,
  createSampleCompany,
  SAMPLE_PASSWORD,
  SAMPLE_POSITION,
} from './sampleRequests';

const EMULATOR_DIRECTORY = `dist/emulators-${TEST_PORTS.web}`;
const API_URL = `${getLoopbackUrl(TEST_PORTS.functions)}/${EMULATOR_PROJECT_ID}/${FUNCTIONS_REGION}/api`;

/** The Functions SDK logs the name of an unexpected body field, which shows that earlier lines have arrived. */
async function readFunctionsLog() {
  const marker = generateId();
  await fetch(API_URL, {
    method: 'POST',
    headers: {'Content-Type': 'application/json'},
    body: JSON.stringify({data: {}, [marker]: true}),
  });
  return waitUntil(async () => {
    const log = await readFile(`${EMULATOR_DIRECTORY}/emulators.log`, 'utf8');
    expect(log.includes(marker)).toBe(true);
    return log;
  });
}

async function readFunctionSecrets() {
  return parseEnv(
    await readFile(`${EMULATOR_DIRECTORY}/functions/.secret.local`, 'utf8'),
  );
}

it('no log line holds a coordinate, token or key after a valid and an invalid call of each callable', async () => {
  const sampleCompany = await createSampleCompany();
  const {admin, driver, token} = sampleCompany;
  const adminClient = await createTestClient(admin);
  const driverClient = await createTestClient(driver);
  const {keysByDriverId} = await driverClient.callApi('getLivePositionKeys', {
    driverIds: [driver.id],
  });
  const confidentialValues = {
    ...SAMPLE_POSITION,
    ...(await readFunctionSecrets()),
    password: SAMPLE_PASSWORD,
    inviteToken: token,
    idToken: await driverClient.auth.currentUser.getIdToken(),
    livePositionKey: keysByDriverId[driver.id],
  };

  for (const [name, request] of Object.entries(
    buildSampleRequests(sampleCompany, driver),
  )) {
    const {callApi} =
      CALLABLES[name].access === 'driver' ? driverClient : adminClient;
    const invalidRequest = mapValues(request, value => [value]);
    await callApi(name, request).catch(noop);
    await callApi(name, invalidRequest).catch(noop);
  }

  const log = await readFunctionsLog();
  expect(
    pickBy(confidentialValues, value => log.includes(String(value))),
  ).toEqual({});
});
