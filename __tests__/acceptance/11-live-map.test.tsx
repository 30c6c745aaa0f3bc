import {savePublishedRoute} from '@dev/fixtures/savePublishedRoute';
import {launchApp} from '@tests/support/launchApp';
import {getMapScene} from '@tests/support/map';
import {createTestCompany} from '@tests/support/testCompany';
import {waitUntil} from '@tests/support/waitUntil';

it('shows the manager 1/3 and the new position after 10 s of driving from stop 1', async () => {
  const {admin, driver} = await createTestCompany();
  await savePublishedRoute(driver, {stopCount: 3});
  const managerApp = await launchApp({user: admin});
  await managerApp.openSection('Live map');
  // Testing Library sends events only to the app that was rendered last.
  const driverApp = await launchApp({user: driver});
  const {location, clock} = driverApp.device.phone;
  await managerApp.findByText('Just now');

  await driverApp.press('Delivered');
  await location.moveTo({lat: 37.4985, lng: 127.0285});
  clock.advance(10_000);

  expect(await managerApp.findAllByText('1 / 3')).toHaveLength(1);
  await waitUntil(() =>
    expect(getMapScene(managerApp).drivers).toMatchObject([
      {
        name: '김도윤',
        progress: '1/3',
        position: {lat: 37.4985, lng: 127.0285},
      },
    ]),
  );
});
