export const vehicles = {
  empty: 'Add your first vehicle',
  emptyMessage: 'Trips and the tax log are kept per vehicle.',
  add: 'Add vehicle',
  added: 'Added {{plate}}',
  plate: 'Plate',
  model: 'Model',
  modelPlaceholder: 'Porter II',
  fuelType: 'Fuel type',
  odometer: 'Odometer',
  initialOdometer: 'Starting odometer',
  initialOdometerHint: 'The reading before the first recorded trip.',
  askAdmin: 'Only an admin can add vehicles.',
  edit: 'Edit vehicle',
  recomputeHint:
    'The odometer now reads {{odometer}}. A new starting odometer recomputes the readings of all trips, except those entered by hand.',
  plateWarning: {
    title: 'Is this plate right?',
    message:
      'It is not in a usual form such as 12가3456 or 서울12바3456. For a temporary plate, save it anyway.',
  },
  delete: 'Delete vehicle',
  deleteTitle: 'Delete {{plate}}?',
  deleteMessage:
    'Only a vehicle without trips this year can be deleted. You can still export its log for earlier years.',
  deleted: 'Deleted {{plate}}',
  inUse: 'In use',
  deletedOption: '{{model}} · deleted',
  deletedFilter: 'Deleted',
  restore: 'Restore',
  restoreTitle: 'Restore {{plate}}?',
  restoreMessage: 'Drivers can record trips with it again.',
  restored: 'Restored {{plate}} with its earlier records',
  fuelTypes: {
    gasoline: 'Gasoline',
    diesel: 'Diesel',
    lpg: 'LPG',
    ev: 'Electric',
    hybrid: 'Hybrid',
  },
};

export const vehiclesErrors = {
  plateTaken: 'A vehicle with this plate already exists.',
  plateOfDeletedVehicle:
    'A deleted vehicle has this plate. Restore that vehicle instead.',
  vehicleHasOpenTrips:
    'This vehicle has trips in {{year}}, so it cannot be deleted.',
};
