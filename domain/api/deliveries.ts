import {array, object, string} from 'yup';
import type {StopStatus} from '../model/route';
import type {EpochMs} from '../time/units';
import {
  declareResponse,
  operationSchema,
  type CallableDefinitions,
} from './definition';
import {
  createNullableTextField,
  createTextField,
  dateField,
  idField,
  positionField,
} from './fields';

const MAX_FAIL_REASON_LENGTH = 200;
const MAX_KEY_COUNT = 1000;

export const failureSchema = object({
  failReason: createTextField(MAX_FAIL_REASON_LENGTH),
});

/** An operation on the caller's own route of `serviceDate`. */
const routeOperationSchema = operationSchema.shape({serviceDate: dateField});

interface LivePositionKeys {
  /** Base64. A requested id that is not a member of the company is omitted. */
  keysByDriverId: Record<string, string>;
  /** The server's time, against which the age of a position is measured. */
  issuedAt: EpochMs;
}

export const deliveryCallables = {
  startRoute: {
    service: 'api',
    access: 'driver',
    isOperation: true,
    requestSchema: routeOperationSchema,
    response: declareResponse(),
    errorCodes: [],
  },
  /** The status `pending` undoes a result. */
  setStopResult: {
    service: 'api',
    access: 'driver',
    isOperation: true,
    requestSchema: routeOperationSchema.shape({
      orderId: idField,
      status: string<StopStatus>()
        .required()
        .oneOf(['pending', 'delivered', 'failed']),
      failReason: createNullableTextField(MAX_FAIL_REASON_LENGTH).when(
        'status',
        {is: 'failed', then: schema => schema.required()},
      ),
      /** Where the stop was on the driver's route. The order's location may have changed since. */
      stopPosition: positionField,
    }),
    response: declareResponse(),
    errorCodes: [],
  },
  finishDay: {
    service: 'api',
    access: 'driver',
    isOperation: true,
    requestSchema: routeOperationSchema,
    response: declareResponse(),
    errorCodes: [],
  },
  getLivePositionKeys: {
    service: 'api',
    access: 'driver',
    requestSchema: object({
      driverIds: array(idField).required().min(1).max(MAX_KEY_COUNT),
    }),
    response: declareResponse<LivePositionKeys>(),
    errorCodes: [],
  },
} as const satisfies CallableDefinitions;
