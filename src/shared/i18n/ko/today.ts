export const today = {};

export const todayErrors = {};
