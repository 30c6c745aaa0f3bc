import {array, number, object, string, type NumberSchema} from 'yup';
import type {OrderStatus} from '../model/order';
import {
  IMPORT_FIELDS,
  type ImportField,
  type ImportPreview,
} from '../orders/import/types';
import {
  MAX_LOOKUPS_PER_REQUEST,
  MAX_ORDERS_PER_REQUEST,
  MAX_TEXT_LENGTHS,
} from '../orders/limits';
import {findDialableNumber, normalizePhoneNumber} from '../orders/phoneNumber';
import {declareResponse, type CallableDefinitions} from './definition';
import {
  createNullableTextField,
  createTextField,
  dateField,
  idField,
  positionField,
  timeField,
} from './fields';

const MAX_IMPORT_ID_LENGTH = 64;
const TEXT_ERROR_CODES = [
  'importEmpty',
  'importTooLarge',
  'lineTooLong',
  'tooManyRows',
  'unbalancedQuote',
] as const;

const addressField = createTextField(MAX_TEXT_LENGTHS.address);

const phoneNumberField = createNullableTextField(MAX_TEXT_LENGTHS.phoneNumber)
  .transform(value =>
    typeof value === 'string' ? normalizePhoneNumber(value) : value,
  )
  .test({
    name: 'phoneNumber',
    message: '${path} must contain a phone number',
    test: value => !value || findDialableNumber(value) !== null,
  });

const optionalTimeField = timeField.notRequired().defined();

const deliveryDetailsSchema = object({
  label: createTextField(MAX_TEXT_LENGTHS.label),
  address: addressField,
  phoneNumber: phoneNumberField,
  instructions: createNullableTextField(MAX_TEXT_LENGTHS.instructions),
  windowStart: optionalTimeField,
  windowEnd: optionalTimeField.test({
    name: 'windowOrder',
    message: '${path} (${value}) must be >= windowStart',
    test: (windowEnd, {parent}) =>
      !windowEnd || !parent.windowStart || windowEnd >= parent.windowStart,
  }),
});

export const orderFieldsSchema = deliveryDetailsSchema.shape({
  serviceDate: dateField,
});

const orderIdsField = array(idField)
  .required()
  .min(1)
  .max(MAX_ORDERS_PER_REQUEST);
const indexField = number().integer().min(0);

const previewOptionsSchema = object({
  serviceDate: dateField,
  sheetIndex: indexField,
  mapping: object(
    Object.fromEntries(
      IMPORT_FIELDS.map(field => [field, indexField]),
    ) as Record<ImportField, NumberSchema>,
  )
    .default(undefined)
    .optional(),
});

export const orderCallables = {
  /** The client generates `orderId`, so a repeat changes the first order instead of adding one. */
  createOrder: {
    service: 'api',
    access: 'manager',
    requestSchema: orderFieldsSchema.shape({orderId: idField}),
    response: declareResponse<{status: OrderStatus}>(),
    errorCodes: ['orderDelivered'],
  },
  updateOrder: {
    service: 'api',
    access: 'manager',
    requestSchema: orderFieldsSchema.shape({orderId: idField}),
    response: declareResponse<{status: OrderStatus}>(),
    errorCodes: ['orderDelivered'],
  },
  deleteOrders: {
    service: 'api',
    access: 'manager',
    requestSchema: object({orderIds: orderIdsField}),
    response: declareResponse(),
    errorCodes: ['orderDelivered'],
  },
  rescheduleOrders: {
    service: 'api',
    access: 'manager',
    requestSchema: object({orderIds: orderIdsField, serviceDate: dateField}),
    response: declareResponse(),
    errorCodes: ['orderDelivered'],
  },
  /** Also saves `position` for the order's address. */
  setOrderPosition: {
    service: 'api',
    access: 'manager',
    requestSchema: object({orderId: idField, position: positionField}),
    response: declareResponse(),
    errorCodes: ['orderDelivered'],
  },
  /** Changes the order only if `address` is found, and then saves its position for the old text too. */
  correctOrderAddress: {
    service: 'api',
    access: 'manager',
    requestSchema: object({orderId: idField, address: addressField}),
    response: declareResponse(),
    errorCodes: ['addressNotFound', 'geocoderUnavailable', 'orderDelivered'],
  },
  /** Looks up the orders whose status is `new`. */
  geocodeOrders: {
    service: 'api',
    access: 'manager',
    requestSchema: object({
      orderIds: orderIdsField.max(MAX_LOOKUPS_PER_REQUEST),
    }),
    response: declareResponse(),
    errorCodes: [],
  },
  /** Returns orders from `needs_location` to `new`. */
  resetGeocoding: {
    service: 'api',
    access: 'manager',
    requestSchema: object({orderIds: orderIdsField}),
    response: declareResponse(),
    errorCodes: [],
  },
  previewPastedOrders: {
    service: 'api',
    access: 'manager',
    requestSchema: previewOptionsSchema.shape({text: string().defined()}),
    response: declareResponse<ImportPreview>(),
    errorCodes: TEXT_ERROR_CODES,
  },
  previewOrderFile: {
    service: 'files',
    access: 'manager',
    requestSchema: previewOptionsSchema.shape({
      fileName: string().defined(),
      base64: string().defined(),
    }),
    response: declareResponse<ImportPreview>(),
    errorCodes: [
      ...TEXT_ERROR_CODES,
      'fileCorrupt',
      'filePasswordProtected',
      'legacyWorkbook',
      'workbookTooLarge',
    ],
  },
  /**
   * An order's id comes from `importId` and its `rowNumber`, so a repeat adds nothing. An order at a
   * saved address is `ready`; any other is `new` until `geocodeOrders` runs.
   */
  importOrders: {
    service: 'api',
    access: 'manager',
    requestSchema: object({
      importId: idField.max(MAX_IMPORT_ID_LENGTH),
      serviceDate: dateField,
      orders: array(
        deliveryDetailsSchema.shape({
          rowNumber: indexField.required(),
          externalOrderId: createNullableTextField(
            MAX_TEXT_LENGTHS.externalOrderId,
          ),
        }),
      )
        .required()
        .min(1)
        .max(MAX_ORDERS_PER_REQUEST),
    }),
    response: declareResponse<{importedCount: number}>(),
    errorCodes: [],
  },
} as const satisfies CallableDefinitions;
