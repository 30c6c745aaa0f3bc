import {createAppRuntime} from '@/app/createAppRuntime';
import {
  enqueueRouteOperation,
  reportStopResult,
} from '@/entities/route/model/routeCommands';
import {waitForState} from '@/shared/lib/waitForState';
import type {Services} from '@/shared/services/createServices';
import type {Tracking} from '@/tracking/createTracking';
import {isPending} from '@domain/deliveries/progress';
import type {StopReport} from '@domain/deliveries/stopResult';
import type {Route, RouteStop} from '@domain/model/route';
import {MS_PER_SECOND} from '@domain/time/units';
import {delay, invariant} from 'es-toolkit';
import {registerShutdownTask} from '../../scripts/process/runScript';
import {createUserClient} from '../emulators/createUserClient';
import {getLoopbackUrl, type Ports} from '../emulators/ports';
import {createFakePhoneAdapters} from '../fakes/fakePhoneAdapters';
import {createFakePlatformAdapters} from '../fakes/fakePlatformAdapters';
import type {TestLogin} from '../fixtures/testLogins';
import {
  createRealTimeLocation,
  type RealTimeLocation,
} from './realTimeLocation';

const STOP_DURATION_MS = 8 * MS_PER_SECOND;
/** So that the live map also shows a failure. */
const FAILED_STOP_SEQ = 4;

interface SimulatedApp {
  services: Services;
  tracking: Tracking;
  location: RealTimeLocation;
}

async function startApp(
  ports: Ports,
  login: TestLogin,
  route: Route,
): Promise<SimulatedApp> {
  const location = createRealTimeLocation(route.startPosition);
  const {services, tracking} = createAppRuntime({
    firebase: await createUserClient(ports, login),
    webUrl: getLoopbackUrl(ports.web),
    platform: createFakePlatformAdapters('ko'),
    phone: {...createFakePhoneAdapters(), location},
  });
  invariant(tracking, 'a runtime with phone adapters must have tracking');
  await waitForState(
    tracking.driverRoutes.store,
    ({data}) => data !== undefined,
  );
  return {services, tracking, location};
}

/** It is read before each leg, so the driver follows a manager's changes to the route. */
function findNextStop(
  tracking: Tracking,
  routeId: string,
): RouteStop | undefined {
  const {data: routes} = tracking.driverRoutes.store.getState();
  return routes?.find(({id}) => id === routeId)?.stops.find(isPending);
}

function buildReport(stop: RouteStop): StopReport {
  return stop.seq === FAILED_STOP_SEQ
    ? {status: 'failed', failReason: '부재'}
    : {status: 'delivered', failReason: null};
}

/** Runs the app without screens as `login`: it records a trip and reports each stop of `route`. */
export async function simulateDriver(
  ports: Ports,
  login: TestLogin,
  route: Route,
): Promise<void> {
  const {services, tracking, location} = await startApp(ports, login, route);
  // Signing out stops the trip, sends the outbox and deletes the live position.
  registerShutdownTask(services.session.signOut);

  await enqueueRouteOperation(services, 'startRoute', route);
  await tracking.controls.requestStart();
  let stop = findNextStop(tracking, route.id);
  while (stop) {
    if (stop.requiresPickup) {
      await location.driveTo(route.startPosition);
    }
    await location.driveTo(stop);
    await delay(STOP_DURATION_MS);
    // The route may have changed, or the driver signed out, during the drive.
    if (findNextStop(tracking, route.id)?.id === stop.id) {
      const report = buildReport(stop);
      await reportStopResult(services, stop, report);
      console.log(
        `${login.name}: stop ${stop.seq} ${report.status} (${stop.label})`,
      );
    }
    stop = findNextStop(tracking, route.id);
  }
  await tracking.controls.requestStop();
}
