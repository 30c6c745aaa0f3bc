import {saveReadyOrders} from '@dev/fixtures/saveReadyOrders';
import {hasSelfCrossing} from '@tests/support/hasSelfCrossing';
import {waitFor} from '@testing-library/react-native';
import {launchApp} from '@tests/support/launchApp';
import {getMapScene} from '@tests/support/map';
import {createTestCompany} from '@tests/support/testCompany';

it('auto dispatch gives 10 orders to 3 drivers as 4/3/3, and no route crosses itself', async () => {
  const {admin, company} = await createTestCompany({driverCount: 3});
  await saveReadyOrders(10, {companyId: company.id});
  const app = await launchApp({user: admin});

  await app.press('Auto dispatch');

  expect(await app.findAllByRole('radio', {name: /4 stops/})).toHaveLength(1);
  expect(app.getAllByRole('radio', {name: /3 stops/})).toHaveLength(2);
  await waitFor(() => {
    const {polylines} = getMapScene(app);
    expect(polylines.map(({positions}) => hasSelfCrossing(positions))).toEqual([
      false,
      false,
      false,
    ]);
  });
});
