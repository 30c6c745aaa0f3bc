export const company = {
  checklist: {
    title: 'Get ready to dispatch',
    progress: '{{doneCount}} of {{stepCount}} steps complete',
    complete: 'Complete',
    dismiss: 'Hide the checklist',
    steps: {
      vehicle: 'Register a vehicle',
      drivers: 'Invite your drivers',
      depot: 'Set your depot',
      orders: 'Enter your first orders',
    },
  },
};

export const companyErrors = {};

export const companyValidation = {};
