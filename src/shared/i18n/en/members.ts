export const members = {
  name: 'Name',
  role: 'Role',
  department: 'Department',
  departmentHint: 'Optional. It is printed on the vehicle log.',
  defaultVehicle: 'Default vehicle',
  noVehicle: 'None',
  self: '{{name}} (you)',
  inactive: 'Deactivated',
  listTitle: 'Members',
  empty: 'Invite your first driver',
  emptyMessage: 'A driver only has to open your link and choose a password.',
  roleHints: {
    driver: 'Completes deliveries and records trips on their phone.',
    manager:
      'Handles orders and dispatch, and sees everyone’s location and trips.',
    admin:
      'Does what a manager does, and manages vehicles, members and the fuel rate.',
  },
  startPosition: {
    title: 'Start position',
    hint: 'For a driver who starts at a branch or warehouse other than the depot.',
    saved: 'Start position saved',
    removed: 'Start position removed',
  },
  deactivation: {
    action: 'Deactivate',
    title: 'Deactivate {{name}}?',
    message:
      'Their access and location sharing end at once, and their remaining stops become unassigned. Their trips stay in the log.',
    done: 'Deactivated {{name}}',
    notice: 'This member cannot use the app.',
    undo: 'Reactivate',
    undone: 'Reactivated {{name}}',
  },
  invite: {
    add: 'Invite driver',
    emailHint: 'They will sign in with this address.',
    submit: 'Create invite link',
    listTitle: 'Pending invites',
    validUntil: 'Until {{date}}',
    expired: 'Expired',
    manageMessage:
      'A link is shown only when it is created. A new link replaces the previous one.',
    reissue: 'Create a new link',
    revoke: 'Revoke invite',
    revokeTitle: 'Revoke the invite for {{name}}?',
    revokeMessage: 'The link that you sent will stop working.',
    revoked: 'Invite revoked',
    linkTitle: 'Send this link to {{name}}',
    linkMessage:
      'It works once, for {{dayCount}} days. Anyone who has it can join, so send it only to them.',
    share: 'Share link',
    sendEmail: 'E-mail link',
    copy: 'Copy link',
    copied: 'Link copied',
    messageSubject: 'Join {{companyName}} on Gilog',
    messageBody:
      '{{name}}, {{companyName}} invites you to Gilog. Open this link within {{dayCount}} days:\n\n{{url}}',
    noMailApp: 'Could not open a mail app. Copy the link and send it yourself.',
  },
};

export const membersErrors = {
  accountExists:
    'This e-mail already has an account. Sign in, or reset its password.',
  emailInCompany:
    '{{name}} already uses this e-mail. If they are deactivated, reactivate them.',
  inviteExpired: 'This invite has expired. Ask your admin for a new link.',
  inviteInvalid:
    'This link was already used or revoked. If you accepted it, sign in. Otherwise ask your admin for a new link.',
  lastAdmin: 'A company needs an admin. Make another member an admin first.',
};
