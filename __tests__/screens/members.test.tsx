import {readStoredDocument, readStoredDocuments} from '@tests/support/database';
import {launchApp} from '@tests/support/launchApp';
import {buildMemberUpdate} from '@tests/support/testAccounts';
import {createTestClient} from '@tests/support/testClient';
import {createTestCompany, createTestMember} from '@tests/support/testCompany';

let company, admin, driver;

beforeEach(async () => {
  ({company, admin, driver} = await createTestCompany({name: 'A&B 물류'}));
});

async function openDrivers(user) {
  const app = await launchApp({user});
  await app.openSection('Drivers');
  return app;
}

describe('a new invite', () => {
  const INVITE_URL = /^https:\/\/gilog\.example\.com\/invite\/[0-9a-f]{32}$/;
  let app, sharing;

  beforeEach(async () => {
    app = await openDrivers(admin);
    sharing = app.device.platform.sharing;
    await app.press('Invite driver');
    await app.fill('E-mail', 'new+driver@example.com');
    await app.fill('Name', '오지훈');
    await app.press('Create invite link');
  });

  it('is copied as a web link', async () => {
    await app.press('Copy link');

    expect(sharing.copiedTexts).toEqual([expect.stringMatching(INVITE_URL)]);
  });

  it('is shared with a message', async () => {
    await app.press('Share link');

    expect(sharing.sharedTexts).toEqual([
      expect.stringMatching(/^오지훈, A&B 물류 invites you.*\/invite\/\w+$/s),
    ]);
  });

  it('opens a mail with the address and company name intact', async () => {
    await app.press('E-mail link');

    const url = new URL(sharing.openedUrls[0]);
    expect(url.pathname).toBe('new%2Bdriver@example.com');
    expect(url.searchParams.get('subject')).toBe('Join A&B 물류 on Gilog');
  });

  it('is reissued with another link', async () => {
    await app.press('Copy link');
    await app.press('Close');

    await app.press(/오지훈 · Driver/);
    await app.press('Create a new link');

    expect(await app.findByText(INVITE_URL)).not.toHaveTextContent(
      sharing.copiedTexts[0],
    );
  });

  it('is revoked after a confirmation', async () => {
    await app.press('Close');
    await app.press(/오지훈 · Driver/);
    await app.press('Revoke invite');
    await app.findByText('Revoke the invite for 오지훈?');

    await app.press('Revoke invite');

    await app.findByText('Invite revoked');
    expect(await readStoredDocuments('invites', company.id)).toEqual([]);
  });
});

describe("a member's form", () => {
  let app;

  beforeEach(async () => {
    app = await openDrivers(admin);
    await app.findByText('Members');
    await app.press(/김도윤/);
  });

  it('saves a department, which the list shows beside the default vehicle', async () => {
    await app.fill('Department', '배송팀');
    await app.press('Save');

    expect(await app.findByText('12가3456 · 배송팀')).toBeOnTheScreen();
  });

  it('keeps a change that another admin saves while it is open', async () => {
    await app.fill('Department', '배송팀');
    const {callApi} = await createTestClient(admin);
    await callApi(
      'updateMember',
      buildMemberUpdate(driver, {name: '김도윤 과장', role: 'manager'}),
    );
    await app.findByRole('heading', {name: '김도윤 과장'});

    await app.press('Save');

    await app.findByText('Saved');
    expect(await readStoredDocument('members', driver.id)).toMatchObject({
      department: '배송팀',
      role: 'manager',
    });
  });

  it('sets a start position', async () => {
    await app.press(/Start position/);
    await app.fill('Place name', '성수 창고');
    await app.fill('Coordinates', '37.5446, 127.0559');
    await app.press('Use this location');

    await app.findByText('Start position saved');
    expect(
      (await readStoredDocument('members', driver.id)).startPosition,
    ).toEqual({label: '성수 창고', lat: 37.5446, lng: 127.0559});
  });

  it('deactivates after a confirmation', async () => {
    await app.press('Deactivate');
    await app.findByText('Deactivate 김도윤?');

    await app.press('Deactivate');

    expect(await app.findByText('Deactivated 김도윤')).toBeOnTheScreen();
  });

  it('reactivates a deactivated member', async () => {
    const {callApi} = await createTestClient(admin);
    await callApi('deactivateMember', {memberId: driver.id});

    await app.press('Reactivate');

    expect(await app.findByText('Reactivated 김도윤')).toBeOnTheScreen();
  });
});

it('offers a manager no invite and no member form', async () => {
  const app = await openDrivers(
    await createTestMember(company, {role: 'manager', name: '한지우'}),
  );
  await app.findByText('한지우 (you)');

  expect(app.queryAllByRole('button', {name: /Invite driver|김도윤/})).toEqual(
    [],
  );
});

it("a promotion reaches the driver's open app", async () => {
  const app = await launchApp({user: driver});
  await app.findByRole('heading', {name: 'Today'});
  const {callApi} = await createTestClient(admin);

  await callApi('updateMember', buildMemberUpdate(driver, {role: 'manager'}));

  await app.openSection('Drivers');
  expect(await app.findByText('정수아')).toBeOnTheScreen();
});

it("a demotion closes the manager's open screen", async () => {
  const manager = await createTestMember(company, {role: 'manager'});
  const app = await openDrivers(manager);
  await app.findByText('Members');
  const {callApi} = await createTestClient(admin);

  await callApi('updateMember', buildMemberUpdate(manager, {role: 'driver'}));

  expect(await app.findByRole('heading', {name: 'Today'})).toBeOnTheScreen();
});
