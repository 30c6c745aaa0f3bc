import {object, string} from 'yup';
import {FUEL_TYPES} from '../model/vehicle';
import {normalizePlate} from '../vehicles/plate';
import {declareResponse, type CallableDefinitions} from './definition';
import {createTextField, idField, odometerField} from './fields';

const MAX_PLATE_LENGTH = 20;
const MAX_MODEL_LENGTH = 50;

export const vehicleFieldsSchema = object({
  plate: createTextField(MAX_PLATE_LENGTH).transform(value =>
    typeof value === 'string' ? normalizePlate(value) : value,
  ),
  model: createTextField(MAX_MODEL_LENGTH),
  fuelType: string().required().oneOf(FUEL_TYPES),
  initialOdometerKm: odometerField,
});

export const vehicleCallables = {
  /** The plate of a deleted vehicle restores that vehicle. */
  createVehicle: {
    service: 'api',
    access: 'admin',
    requestSchema: vehicleFieldsSchema,
    response: declareResponse<{vehicleId: string; isRestored: boolean}>(),
    errorCodes: ['plateTaken'],
  },
  updateVehicle: {
    service: 'api',
    access: 'admin',
    requestSchema: vehicleFieldsSchema.shape({vehicleId: idField}),
    response: declareResponse(),
    errorCodes: ['plateTaken', 'plateOfDeletedVehicle'],
  },
  deleteVehicle: {
    service: 'api',
    access: 'admin',
    requestSchema: object({vehicleId: idField}),
    response: declareResponse(),
    errorCodes: ['vehicleHasOpenTrips'],
  },
} as const satisfies CallableDefinitions;
