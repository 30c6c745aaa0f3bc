import type {vehicleCallables} from '@domain/api/vehicles';
import type {Handlers} from '../callable/handler';
import {createVehicle} from './createVehicle';

export const vehicleHandlers: Handlers<typeof vehicleCallables> = {
  createVehicle,
};
