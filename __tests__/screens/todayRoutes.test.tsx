import {savePublishedRoute} from '@dev/fixtures/savePublishedRoute';
import {addDays, toEpochMs, toKstDate} from '@domain/time/kst';
import {fireEvent} from '@testing-library/react-native';
import {launchApp} from '@tests/support/launchApp';
import {shiftSystemTime} from '@tests/support/shiftSystemTime';
import {createTestCompany} from '@tests/support/testCompany';

let driver, today;

beforeEach(async () => {
  ({driver} = await createTestCompany());
  today = toKstDate(Date.now());
});

/** Stores a route with one stop that was published on the day before `serviceDate`. */
function saveRoute(label, serviceDate, departureTime) {
  return savePublishedRoute(driver, {
    orders: [{label}],
    route: {
      serviceDate,
      departureAt: toEpochMs(serviceDate, departureTime),
      publishedAt: toEpochMs(addDays(serviceDate, -1)),
    },
  });
}

it("stays on an evening route after midnight, although the next day's route is published", async () => {
  const tomorrow = addDays(today, 1);
  await saveRoute('Bakery', today, '21:00');
  await saveRoute('Library', tomorrow, '09:00');
  shiftSystemTime(toEpochMs(tomorrow, '00:10') - Date.now());

  const app = await launchApp({user: driver});

  expect(await app.findByText('Bakery')).toBeOnTheScreen();
});

describe("with yesterday's route left open", () => {
  let app;

  beforeEach(async () => {
    await saveRoute('Bakery', addDays(today, -1), '06:00');
    await saveRoute('Library', today, '09:00');
    app = await launchApp({user: driver});
    await app.findByText('Library');
  });

  it('shows that route when its date is chosen', async () => {
    await fireEvent.press((await app.findAllByRole('radio'))[0]);

    expect(await app.findByText('Bakery')).toBeOnTheScreen();
  });

  it("offers to undo today's last delivery", async () => {
    await app.press('Delivered');
    await app.findByText('Bakery');

    await app.press('Undo');

    expect(await app.findByText('Library')).toBeOnTheScreen();
  });
});
