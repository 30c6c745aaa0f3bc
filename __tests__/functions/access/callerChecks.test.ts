import {buildOperationFields} from '@dev/fixtures/buildOperationFields';
import {CALLABLES} from '@domain/api/callables';
import {ROLES} from '@domain/model/member';
import {createTestUser} from '@tests/support/testAccounts';
import {createTestClient} from '@tests/support/testClient';
import {createTestMember} from '@tests/support/testCompany';
import {mapValues} from 'es-toolkit';
import {buildSampleRequests, createSampleCompany} from './sampleRequests';

const CALLABLE_NAMES = Object.keys(CALLABLES);
const MEMBER_CALLABLE_NAMES = listCallableNames(({access}) =>
  ROLES.includes(access),
);

const users = {};
const clients = {};
let sampleCompany;

beforeAll(async () => {
  sampleCompany = await createSampleCompany();
  const {company, admin, driver} = sampleCompany;
  Object.assign(users, {
    admin,
    driver,
    manager: await createTestMember(company, {role: 'manager'}),
    deactivated: await createTestMember(company, {
      role: 'admin',
      active: false,
      deactivatedAt: 1,
    }),
    withoutCompany: await createTestUser(),
    signedOut: undefined,
  });
  for (const [actor, user] of Object.entries(users)) {
    clients[actor] = await createTestClient(user);
  }
});

function listCallableNames(predicate) {
  return CALLABLE_NAMES.filter(name => predicate(CALLABLES[name]));
}

function buildSampleRequest(name, user = users.admin) {
  return buildSampleRequests(sampleCompany, user)[name];
}

function callAs(actor, name, request = buildSampleRequest(name, users[actor])) {
  return clients[actor].callApi(name, request);
}

it.each(CALLABLE_NAMES)('%s has a valid sample request', name => {
  expect(() =>
    CALLABLES[name].requestSchema.validateSync(
      buildSampleRequest(name) ?? null,
    ),
  ).not.toThrow();
});

it.each(listCallableNames(({access}) => access !== 'public'))(
  '%s refuses a missing sign-in',
  async name => {
    await expect(callAs('signedOut', name)).rejects.toMatchObject({
      errorCode: 'unauthenticated',
    });
  },
);

it.each(MEMBER_CALLABLE_NAMES)(
  '%s refuses a user without a company',
  async name => {
    await expect(callAs('withoutCompany', name)).rejects.toMatchObject({
      errorCode: 'permissionDenied',
    });
  },
);

it.each(listCallableNames(({access}) => ['manager', 'admin'].includes(access)))(
  '%s refuses a driver',
  async name => {
    await expect(callAs('driver', name)).rejects.toMatchObject({
      errorCode: 'permissionDenied',
    });
  },
);

it.each(listCallableNames(({access}) => access === 'admin'))(
  '%s refuses a manager',
  async name => {
    await expect(callAs('manager', name)).rejects.toMatchObject({
      errorCode: 'permissionDenied',
    });
  },
);

it.each(MEMBER_CALLABLE_NAMES)('%s refuses a deactivated admin', async name => {
  await expect(callAs('deactivated', name)).rejects.toMatchObject({
    errorCode: 'memberInactive',
  });
});

it.each(listCallableNames(({isOperation}) => isOperation))(
  "%s refuses another user's ownerUid",
  async name => {
    await expect(
      callAs('admin', name, buildSampleRequest(name, users.driver)),
    ).rejects.toMatchObject({errorCode: 'permissionDenied'});
  },
);

it.each(CALLABLE_NAMES)(
  '%s refuses a request that is not an object',
  async name => {
    await expect(callAs('admin', name, 'text')).rejects.toMatchObject({
      errorCode: 'invalidRequest',
    });
  },
);

it.each(
  listCallableNames(
    ({requestSchema}) => Object.keys(requestSchema.fields).length > 0,
  ),
)('%s refuses fields of the wrong type', async name => {
  const request = {
    ...mapValues(buildSampleRequest(name), () => [[]]),
    ...buildOperationFields(users.admin),
  };

  await expect(callAs('admin', name, request)).rejects.toMatchObject({
    errorCode: 'invalidRequest',
  });
});

// The cases above follow each declaration, so these pin the declarations that matter most.
it.each([
  ['public', ['previewInvite', 'createInvitedUser']],
  [
    'signedIn',
    ['createCompany', 'acceptInvite', 'repairClaims', 'deleteAccount'],
  ],
  [
    'admin',
    [
      'updateCompany',
      'findAddress',
      'setDepot',
      'setFuelRate',
      'issueInvite',
      'revokeInvite',
      'updateMember',
      'setStartPosition',
      'deactivateMember',
      'reactivateMember',
      'createVehicle',
      'updateVehicle',
      'deleteVehicle',
    ],
  ],
])(
  'exactly the expected callables have access %s',
  (expectedAccess, expectedNames) => {
    expect(listCallableNames(({access}) => access === expectedAccess)).toEqual(
      expectedNames,
    );
  },
);
