export const reports = {};

export const reportsErrors = {};

export const reportsValidation = {};
