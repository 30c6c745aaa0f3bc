import {FirebaseError} from 'firebase/app';
import {AuthErrorCodes} from 'firebase/auth';
import {runScript} from '../../scripts/process/runScript';
import {createUserClient, type UserClient} from '../emulators/createUserClient';
import {getLoopbackUrl, type Ports} from '../emulators/ports';
import {readDevPorts} from '../emulators/readPorts';
import {TEST_LOGINS} from '../fixtures/testLogins';
import {prepareRoutes} from './prepareRoutes';
import {simulateDriver} from './simulateDriver';

async function signInAsAdmin(ports: Ports): Promise<UserClient> {
  const admin = TEST_LOGINS.find(login => login.role === 'admin');
  try {
    return await createUserClient(ports, admin);
  } catch (error) {
    if (
      error instanceof FirebaseError &&
      error.code === AuthErrorCodes.NETWORK_REQUEST_FAILED
    ) {
      throw new Error(
        'The emulators are not running. Start "npm run dev" first.',
        {cause: error},
      );
    }
    throw error;
  }
}

runScript(async () => {
  const ports = readDevPorts();
  const routes = await prepareRoutes(await signInAsAdmin(ports));
  // Only the seeded members have a known password.
  const simulations = TEST_LOGINS.flatMap(login => {
    const route = routes.find(({driverId}) => driverId === login.id);
    return route ? [simulateDriver(ports, login, route)] : [];
  });
  console.log(
    `Simulating ${simulations.length} of ${routes.length} routes. Watch them as a manager at ${getLoopbackUrl(ports.web)}/live. Ctrl-C stops.`,
  );
  await Promise.all(simulations);
});
