import {groupBy} from 'es-toolkit';
import {isTrackUpload, type OutboxOperation} from './outboxOperation';

/**
 * Returns one operation for each trip or stop that awaits sync: the refused one, else the one that says
 * most about it. Track uploads are listed only if refused, since only the user can discard them.
 */
export function listOutboxItems(
  operations: readonly OutboxOperation[],
): OutboxOperation[] {
  const operationsByKey = groupBy(
    operations.filter(
      operation => operation.refusal || !isTrackUpload(operation),
    ),
    operation => operation.orderingKey,
  );
  return Object.values(operationsByKey).map(
    group =>
      group.find(({refusal, name}) => refusal || name !== 'startTrip') ??
      group[0],
  );
}
