import {buildOrder} from '@dev/fixtures/builders';
import {savePublishedRoute} from '@dev/fixtures/savePublishedRoute';
import {generateId} from '@domain/model/generateId';
import {addDays, toKstDate} from '@domain/time/kst';
import {act} from '@testing-library/react-native';
import {
  readStoredDocument,
  saveDocuments,
  updateStoredDocument,
} from '@tests/support/database';
import {launchApp} from '@tests/support/launchApp';
import {getMapScene, panMapTo} from '@tests/support/map';
import {createTestCompany} from '@tests/support/testCompany';

const UNLOCATED = {status: 'needs_location', lat: null, lng: null};

let testCompany;

beforeEach(async () => {
  testCompany = await createTestCompany();
});

async function openOrders(orders = []) {
  const companyId = testCompany.company.id;
  await saveDocuments(
    'orders',
    orders.map((order, index) =>
      buildOrder({companyId, createdAt: index, ...order}),
    ),
  );
  const app = await launchApp({user: testCompany.admin});
  await app.openSection(/^Orders/);
  return app;
}

/** Holds the responses of `app`'s callables until the returned function is called. Listeners still update. */
function holdResponses({runtime: {services}}) {
  const {callApi} = services;
  const release = Promise.withResolvers();
  services.callApi = (name, request) =>
    callApi(name, request).finally(() => release.promise);
  return () => act(async () => release.resolve());
}

it('shows the pin of an added order', async () => {
  const app = await openOrders();

  await app.press('Add order');
  await app.fill('Recipient', '열린도서관');
  await app.fill('Address', '강남구 일원로115');
  await app.press('Save');

  await app.findByLabelText('Map marker pin');
  expect(getMapScene(app).markers).toMatchObject([
    {position: {lat: 37.4839, lng: 127.0844}},
  ]);
});

it('shows an edit on the order detail', async () => {
  const app = await openOrders([{label: '푸른꽃집'}]);

  await app.press(/푸른꽃집/);
  await app.press('Edit order');
  await app.fill('Phone', '01000007001');
  await app.press('Save');

  expect(await app.findByText('010-0000-7001')).toBeOnTheScreen();
});

describe('when another manager changes the order that is being edited', () => {
  let app, orderId;

  beforeEach(async () => {
    orderId = generateId();
    app = await openOrders([{id: orderId, label: '푸른꽃집'}]);
    await app.press(/푸른꽃집/);
    await app.press('Edit order');
    await app.fill('Phone', '01000007001');
    await updateStoredDocument('orders', orderId, {label: '달빛서점'});
    await app.findAllByText('달빛서점', {includeHiddenElements: true});
  });

  it('saves both changes', async () => {
    await app.press('Save');

    await app.findByText('010-0000-7001');
    expect(await readStoredDocument('orders', orderId)).toMatchObject({
      label: '달빛서점',
    });
  });

  it('still asks before discarding the typed text', async () => {
    await app.press('Back');

    expect(await app.findByText('Keep editing')).toBeOnTheScreen();
  });
});

it('stays on the order when a pin is saved after the user has gone back', async () => {
  const app = await openOrders([{label: '푸른꽃집'}]);
  const releaseResponses = holdResponses(app);
  await app.press(/푸른꽃집/);
  await app.press('Move pin');
  await app.press('Use this location');
  await app.press('Back');

  await releaseResponses();

  await app.findByText(/^Location saved/);
  expect(app.getByText('Timeline')).toBeOnTheScreen();
});

it('returns to the list after deleting an order of a published route', async () => {
  await savePublishedRoute(testCompany.driver, {orders: [{label: '푸른꽃집'}]});
  const app = await openOrders();

  await app.press(/푸른꽃집/);
  await app.press('Delete order');
  await app.press('Delete');

  expect(await app.findByText('No orders for this date')).toBeOnTheScreen();
});

it('adds the rescheduling of a failed order to its timeline', async () => {
  await savePublishedRoute(testCompany.driver, {
    orders: [{status: 'failed', failReason: '부재'}],
  });
  const app = await openOrders();

  await app.press(/부재/);
  await app.press('Reschedule');
  await app.press('Move');

  expect(await app.findByText(/^Rescheduled → /)).toBeOnTheScreen();
});

it('filters the list by status', async () => {
  const app = await openOrders([{label: '푸른꽃집'}, UNLOCATED]);

  await app.press('Needs location 1', 'radio');

  expect(app.queryByText('푸른꽃집')).toBeNull();
});

it('finds an order by a phone number without hyphens', async () => {
  const app = await openOrders([{phoneNumber: '010-0000-7001'}, {}]);

  await app.press('Search orders');
  await app.fill('Search orders', '00007001');

  expect(await app.findByText('All 1')).toBeOnTheScreen();
});

it('moves only the unfinished orders of earlier days to today', async () => {
  const serviceDate = addDays(toKstDate(Date.now()), -2);
  const app = await openOrders([
    {serviceDate},
    {serviceDate, status: 'failed'},
    {serviceDate, status: 'delivered'},
  ]);
  await app.findByText('2 unfinished orders from earlier days');

  await app.press('Move to today');
  await app.press('Move');

  expect(await app.findByText('Ready 2')).toBeOnTheScreen();
});

it('deletes only the listed orders in bulk', async () => {
  const app = await openOrders([{}, {}, UNLOCATED]);

  await app.press('Ready 2', 'radio');
  await app.press('Change listed orders');
  await app.press('Delete');
  await app.findByText('Delete 2 orders?');
  await app.press('Delete');

  expect(await app.findByText('All 1')).toBeOnTheScreen();
});

describe('orders that need a location', () => {
  it('steps through them with the map, pasted coordinates and a corrected address', async () => {
    const app = await openOrders(
      ['꽃시장 가동', '꽃시장 나동', '꽃시장 다동'].map(address => ({
        ...UNLOCATED,
        address,
      })),
    );
    await app.press('Set location');

    await panMapTo(app, {lat: 37.4677, lng: 127.0391});
    await app.press('Use this location');
    await app.findByText('2 left');
    await app.fill('Coordinates', '37.4680, 127.0400');
    await app.press('Use this location');
    await app.findByText('1 left');
    await app.press('Fix address');
    await app.fill('Address', '서울 서초구 강남대로 27');
    await app.press('Search again');

    expect(await app.findByText('No orders need a location')).toBeOnTheScreen();
  });

  it("keeps the next order's sheet open when a correction's response arrives late", async () => {
    const app = await openOrders([
      {...UNLOCATED, address: '꽃시장 가동'},
      {...UNLOCATED, address: '꽃시장 나동'},
    ]);
    const releaseResponses = holdResponses(app);
    await app.press(/꽃시장 가동/);
    await app.press('Fix address');
    await app.fill('Address', '서울 서초구 강남대로 27');
    await app.press('Search again');
    await app.press(/꽃시장 나동/);

    await releaseResponses();

    await app.findByText(/^Location saved/, {includeHiddenElements: true});
    expect(app.getByText('Pick on map')).toBeOnTheScreen();
  });

  it('shows the next one after Skip', async () => {
    const app = await openOrders([
      UNLOCATED,
      {...UNLOCATED, label: '달빛서점'},
    ]);

    await app.press('Set location');
    await app.press('Skip');

    expect(await app.findByText('달빛서점')).toBeOnTheScreen();
  });

  it('retries a lookup that failed during an outage', async () => {
    const app = await openOrders([
      {...UNLOCATED, geocodeFailure: {status: 'unavailable'}},
    ]);

    await app.press('Search again');

    expect(await app.findByText('Ready 1')).toBeOnTheScreen();
  });

  it('counts them in the drawer', async () => {
    const app = await openOrders([UNLOCATED, UNLOCATED, {}]);

    expect(
      await app.findByLabelText('2 orders need a location', {
        includeHiddenElements: true,
      }),
    ).toHaveTextContent('2');
  });
});
