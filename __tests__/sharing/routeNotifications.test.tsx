import {MS_PER_DAY} from '@domain/time/units';
import {firestorePushSender} from '@functions/push/firestorePushSender';
import {shiftSystemTime} from '@tests/support/shiftSystemTime';
import {createTestCompany} from '@tests/support/testCompany';
import {createTestDevice, startRuntime} from '@tests/support/testDevice';
import {waitUntil} from '@tests/support/waitUntil';

let driver;
let device;

beforeEach(async () => {
  ({driver} = await createTestCompany());
  device = await createTestDevice();
});

function sendMessage(overrides) {
  return firestorePushSender.sendMessages([
    {
      companyId: driver.companyId,
      driverId: driver.id,
      type: 'routePublished',
      serviceDate: '2099-01-08',
      stopCount: 9,
      ...overrides,
    },
  ]);
}

const waitForMessages = expectedMessages =>
  waitUntil(() =>
    expect(device.phone.notifications.store.getState().messages).toMatchObject(
      expectedMessages,
    ),
  );

it('shows a notification for a published route', async () => {
  await startRuntime(device, driver);

  await sendMessage();

  await waitForMessages([
    {title: 'You have a new route', body: 'Thu, Jan 8 · 9 stops to deliver'},
  ]);
});

it('shows only the newest message about a route at launch', async () => {
  await sendMessage();
  await sendMessage({type: 'routeChanged'});

  await startRuntime(device, driver);

  await waitForMessages([{title: 'Your route has changed'}]);
});

it('shows a change to a route of an earlier date', async () => {
  await startRuntime(device, driver);

  await sendMessage({type: 'routeChanged', serviceDate: '2020-01-08'});

  await waitForMessages([{title: 'Your route has changed'}]);
});

it("omits yesterday's message about a past route", async () => {
  await sendMessage({serviceDate: '2020-01-08'});
  await sendMessage();
  shiftSystemTime(MS_PER_DAY);

  await startRuntime(device, driver);

  await waitForMessages([{id: 'route-2099-01-08'}]);
});

it('does not repeat a dismissed notification after a restart', async () => {
  const runtime = await startRuntime(device, driver);
  await sendMessage();
  await waitForMessages([{id: 'route-2099-01-08'}]);
  await device.phone.notifications.cancelMessage('route-2099-01-08');
  await runtime.kill();

  await startRuntime(device);
  await sendMessage({serviceDate: '2099-01-09'});

  await waitForMessages([{id: 'route-2099-01-09'}]);
});
