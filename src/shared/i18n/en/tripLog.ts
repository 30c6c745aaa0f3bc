export const tripLog = {};

export const tripLogErrors = {
  odometerEndBelowStart:
    'The end reading must be at least {{odometerStartKm, number(minimumFractionDigits: 1)}} km.',
  tripEndBeforeStart: 'A trip cannot end before it starts.',
  tripInFuture: 'This is in the future. Check the start date and time.',
};

export const tripLogValidation = {};
