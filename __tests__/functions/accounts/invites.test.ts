import {TEST_PASSWORD} from '@dev/fixtures/testLogins';
import {MS_PER_DAY} from '@domain/time/units';
import {
  readStoredDocument,
  readStoredDocuments,
  updateStoredDocument,
} from '@tests/support/database';
import {
  buildInviteFields,
  buildMemberUpdate,
  createTestUser,
  readClaims,
} from '@tests/support/testAccounts';
import {createTestClient} from '@tests/support/testClient';
import {createTestCompany, createTestMember} from '@tests/support/testCompany';
import {
  createUserWithEmailAndPassword,
  signInWithEmailAndPassword,
} from 'firebase/auth';

let company,
  admin,
  driver,
  vehicle,
  adminClient,
  signedOutClient,
  fields,
  token,
  invite;

beforeEach(async () => {
  ({company, admin, driver, vehicle} = await createTestCompany());
  adminClient = await createTestClient(admin);
  signedOutClient = await createTestClient();
  fields = buildInviteFields({role: 'manager', defaultVehicleId: vehicle.id});
  ({token} = await adminClient.callApi('issueInvite', fields));
  [invite] = await readStoredDocuments('invites', company.id);
});

async function acceptAs(user) {
  const {callApi} = await createTestClient(user);
  return callApi('acceptInvite', {token, language: 'ko'});
}

describe('issueInvite', () => {
  it('does not store the token', () => {
    expect(JSON.stringify(invite)).not.toContain(token);
  });

  it('sets expiresAt 7 days ahead', () => {
    expect((invite.expiresAt - Date.now()) / MS_PER_DAY).toBeCloseTo(7, 1);
  });

  it('creates no member', async () => {
    expect(await readStoredDocuments('members', company.id)).toHaveLength(2);
  });

  it('leaves the address free to sign up', async () => {
    const {user} = await createUserWithEmailAndPassword(
      signedOutClient.auth,
      fields.email,
      TEST_PASSWORD,
    );

    expect(user.email).toBe(fields.email);
  });

  it('replaces the link for the same address typed in upper case', async () => {
    await adminClient.callApi('issueInvite', {
      ...fields,
      email: ` ${fields.email.toUpperCase()}`,
    });

    await expect(
      signedOutClient.callApi('previewInvite', {token}),
    ).rejects.toMatchObject({errorCode: 'inviteInvalid'});
  });

  it("refuses a member's address", async () => {
    await expect(
      adminClient.callApi('issueInvite', {...fields, email: driver.email}),
    ).rejects.toMatchObject({
      errorCode: 'emailInCompany',
    });
  });
});

it('previewInvite describes the invite to a signed-out user', async () => {
  expect(await signedOutClient.callApi('previewInvite', {token})).toEqual({
    companyName: '한결물류',
    email: fields.email,
    name: '오지훈',
    role: 'manager',
    hasAccount: false,
  });
});

describe('createInvitedUser', () => {
  const password = 'chosen-password';

  it('creates a login for the invited address', async () => {
    await signedOutClient.callApi('createInvitedUser', {token, password});

    const {user} = await signInWithEmailAndPassword(
      signedOutClient.auth,
      fields.email,
      password,
    );
    expect(user.email).toBe(fields.email);
  });

  it('never replaces an existing password', async () => {
    await createTestUser(fields.email);

    await expect(
      signedOutClient.callApi('createInvitedUser', {token, password}),
    ).rejects.toMatchObject({errorCode: 'accountExists'});
    await expect(
      signInWithEmailAndPassword(signedOutClient.auth, fields.email, password),
    ).rejects.toMatchObject({
      code: 'auth/wrong-password',
    });
  });

  it('refuses the stored hash as a token', async () => {
    await expect(
      signedOutClient.callApi('createInvitedUser', {
        token: invite.tokenHash,
        password,
      }),
    ).rejects.toMatchObject({
      errorCode: 'inviteInvalid',
    });
  });
});

describe('acceptInvite', () => {
  let user;

  beforeEach(async () => {
    user = await createTestUser();
  });

  it("creates the member from the invite and the caller's own address", async () => {
    await acceptAs(user);

    expect(await readStoredDocument('members', user.id)).toMatchObject({
      companyId: company.id,
      email: user.email,
      name: '오지훈',
      role: 'manager',
      defaultVehicleId: vehicle.id,
      locationConsent: null,
      colorIndex: 2,
    });
  });

  it('sets the claims', async () => {
    await acceptAs(user);

    expect(await readClaims(user)).toEqual({
      companyId: company.id,
      role: 'manager',
    });
  });

  it('admits one of two users who accept at the same moment', async () => {
    const otherUser = await createTestUser();

    const results = await Promise.allSettled([
      acceptAs(user),
      acceptAs(otherUser),
    ]);

    expect(results.map(result => result.reason?.errorCode).sort()).toEqual([
      'inviteInvalid',
      undefined,
    ]);
  });

  it('refuses a member of another company', async () => {
    const otherCompany = await createTestCompany();

    await expect(acceptAs(otherCompany.driver)).rejects.toMatchObject({
      errorCode: 'alreadyMember',
    });
  });

  it('refuses an expired link', async () => {
    await updateStoredDocument('invites', invite.id, {
      expiresAt: Date.now() - 1,
    });

    await expect(acceptAs(user)).rejects.toMatchObject({
      errorCode: 'inviteExpired',
    });
  });

  it('refuses a revoked link', async () => {
    await adminClient.callApi('revokeInvite', {inviteId: invite.id});

    await expect(acceptAs(user)).rejects.toMatchObject({
      errorCode: 'inviteInvalid',
    });
  });

  it.each(['deactivateMember', 'updateMember', 'deleteAccount'])(
    'refuses a link after %s ends its issuer’s admin role',
    async name => {
      await createTestMember(company, {role: 'admin'});
      await adminClient.callApi(
        name,
        buildMemberUpdate(admin, {role: 'manager'}),
      );

      await expect(acceptAs(user)).rejects.toMatchObject({
        errorCode: 'inviteExpired',
      });
    },
  );
});
