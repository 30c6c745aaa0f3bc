import {buildOrder} from '@dev/fixtures/builders';
import {saveReadyOrders} from '@dev/fixtures/saveReadyOrders';
import {readStoredDocument, saveDocuments} from '@tests/support/database';
import {launchApp} from '@tests/support/launchApp';
import {createTestCompany} from '@tests/support/testCompany';

it('a needs_location order stays unassigned after dispatch', async () => {
  const {admin, company} = await createTestCompany();
  const order = buildOrder({
    companyId: company.id,
    status: 'needs_location',
    lat: null,
    lng: null,
  });
  await saveDocuments('orders', [order]);
  await saveReadyOrders(3, {companyId: company.id});
  const app = await launchApp({user: admin});

  await app.press('Auto dispatch');
  await app.press('Publish');
  await app.findByText('Routes published and drivers notified');

  expect(await app.findByRole('radio', {name: /3 stops/})).toBeOnTheScreen();
  expect(app.getByText('1 order excluded: no location')).toBeOnTheScreen();
  expect(await readStoredDocument('orders', order.id)).toMatchObject({
    status: 'needs_location',
    driverId: null,
  });
});
