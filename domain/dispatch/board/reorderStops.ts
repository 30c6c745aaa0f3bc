/** Returns `stops` with the stop of `orderId` at the index that the stop of `targetOrderId` had. */
export function reorderStops<TStop extends {orderId: string}>(
  stops: readonly TStop[],
  orderId: string,
  targetOrderId: string,
): TStop[] {
  const targetIndex = stops.findIndex(stop => stop.orderId === targetOrderId);
  const otherStops = stops.filter(stop => stop.orderId !== orderId);
  return [
    ...otherStops.slice(0, targetIndex),
    ...stops.filter(stop => stop.orderId === orderId),
    ...otherStops.slice(targetIndex),
  ];
}
