export const orders = {
  statuses: {
    new: 'Locating',
    needs_location: 'Needs location',
    ready: 'Ready',
    assigned: 'Assigned',
    delivered: 'Delivered',
    failed: 'Failed',
  },
};

export const ordersErrors = {};

export const ordersValidation = {};
