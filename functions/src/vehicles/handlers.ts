import type {vehicleCallables} from '@domain/api/vehicles';
import type {Handlers} from '../callable/handler';
import {createVehicle} from './createVehicle';
import {deleteVehicle} from './deleteVehicle';
import {updateVehicle} from './updateVehicle';

export const vehicleHandlers: Handlers<typeof vehicleCallables> = {
  createVehicle,
  updateVehicle,
  deleteVehicle,
};
