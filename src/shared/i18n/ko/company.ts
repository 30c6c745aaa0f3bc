export const company = {};

export const companyErrors = {};

export const companyValidation = {};
