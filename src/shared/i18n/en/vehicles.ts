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
};
