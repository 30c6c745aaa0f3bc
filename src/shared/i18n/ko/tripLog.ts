export const tripLog = {};

export const tripLogErrors = {};

export const tripLogValidation = {};
