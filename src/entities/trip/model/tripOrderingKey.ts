/** The outbox sends a trip's start, finish and edits in order, because they share this key. */
export function getTripOrderingKey(tripId: string): string {
  return `trip/${tripId}`;
}
