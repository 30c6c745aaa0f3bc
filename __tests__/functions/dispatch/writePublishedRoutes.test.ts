import {savePublishedRoute} from '@dev/fixtures/savePublishedRoute';
import {updateStop} from '@domain/dispatch/board/routeStops';
import {runTransaction} from '@functions/database/database';
import {readPublishedRoute} from '@functions/routes/readPublishedRoute';
import {writePublishedRoutes} from '@functions/routes/writePublishedRoutes';
import {createTestCompany} from '@tests/support/testCompany';

it('writes only the stop that changed', async () => {
  const {driver} = await createTestCompany();
  const {route, orders} = await savePublishedRoute(driver);

  const writtenPaths = await runTransaction(async transaction => {
    const storedRoute = await readPublishedRoute(transaction, route.id);
    const setDocument = jest.spyOn(transaction, 'set');
    writePublishedRoutes(
      transaction,
      [storedRoute],
      [updateStop(storedRoute, orders[1].id, {label: 'Edited'})],
    );
    return setDocument.mock.calls.map(([reference]) => reference.path);
  });

  expect(writtenPaths).toEqual([`routeStops/${orders[1].id}`]);
});
