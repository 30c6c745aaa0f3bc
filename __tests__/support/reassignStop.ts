/** Moves a published stop to `driver` and publishes, as the first change of that date's board. */
export async function reassignStop(callApi, {serviceDate, orderId}, driver) {
  const {version} = await callApi('moveStops', {
    serviceDate,
    expectedVersion: 0,
    orderIds: [orderId],
    toDriverId: driver.id,
  });
  await callApi('publishDraft', {serviceDate, expectedVersion: version});
}
