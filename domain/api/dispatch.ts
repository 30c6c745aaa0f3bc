import {array, boolean, number, object} from 'yup';
import {declareResponse, type CallableDefinitions} from './definition';
import {dateField, idField, timeField} from './fields';

const MAX_MOVED_STOP_COUNT = 2000;

const daySchema = object({serviceDate: dateField});

const draftSchema = daySchema.shape({
  /** The `version` of the DispatchDay that the manager sees. */
  expectedVersion: number().required().integer().min(0),
});

const versionResponse = declareResponse<{version: number}>();
const VERSION_ERROR_CODES = ['draftChanged', 'draftAlreadyPublished'] as const;

export const dispatchCallables = {
  setDriverWorking: {
    service: 'api',
    access: 'manager',
    requestSchema: daySchema.shape({
      driverId: idField,
      isWorking: boolean().required(),
    }),
    response: declareResponse(),
    errorCodes: [],
  },
  setDepartureTime: {
    service: 'api',
    access: 'manager',
    requestSchema: daySchema.shape({departureTime: timeField}),
    response: declareResponse(),
    errorCodes: [],
  },
  runAutoDispatch: {
    service: 'optimizer',
    access: 'manager',
    requestSchema: draftSchema,
    response: versionResponse,
    errorCodes: [
      ...VERSION_ERROR_CODES,
      'noActiveDrivers',
      'noReadyOrders',
      'dispatchOrderLimit',
      'dispatchDriverLimit',
    ],
  },
  moveStops: {
    service: 'api',
    access: 'manager',
    requestSchema: draftSchema.shape({
      orderIds: array(idField).required().min(1).max(MAX_MOVED_STOP_COUNT),
      /** `null` unassigns the orders. */
      toDriverId: idField.nullable(),
    }),
    response: versionResponse,
    errorCodes: [...VERSION_ERROR_CODES, 'stopNotMovable', 'driverDeactivated'],
  },
  reorderStop: {
    service: 'api',
    access: 'manager',
    requestSchema: draftSchema.shape({
      driverId: idField,
      orderId: idField,
      /** The pending stop whose index the stop takes. */
      targetOrderId: idField,
    }),
    response: versionResponse,
    errorCodes: [...VERSION_ERROR_CODES, 'stopNotMovable'],
  },
  undoDraftChange: {
    service: 'api',
    access: 'manager',
    requestSchema: draftSchema,
    response: versionResponse,
    errorCodes: [...VERSION_ERROR_CODES, 'nothingToUndo'],
  },
  discardDraft: {
    service: 'api',
    access: 'manager',
    requestSchema: draftSchema,
    response: versionResponse,
    errorCodes: VERSION_ERROR_CODES,
  },
  publishDraft: {
    service: 'api',
    access: 'manager',
    requestSchema: draftSchema,
    response: versionResponse,
    errorCodes: [
      ...VERSION_ERROR_CODES,
      'noDraft',
      'draftOrderEdited',
      'draftOrderRemoved',
      'driverDeactivated',
      'driverDeleted',
    ],
  },
} as const satisfies CallableDefinitions;
