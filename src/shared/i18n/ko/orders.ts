export const orders = {};

export const ordersErrors = {};

export const ordersValidation = {};
