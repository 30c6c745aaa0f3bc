import {launchApp} from '@tests/support/launchApp';
import {createTestCompany} from '@tests/support/testCompany';

const LINE = '푸른꽃집, 서울 마포구 월드컵로 212';

let app;

beforeEach(async () => {
  const {admin} = await createTestCompany();
  app = await launchApp({user: admin});
  await app.openSection('Orders');
  await app.press('Paste or import');
});

async function previewLines(...lines) {
  await app.fill('Paste orders', lines.join('\n'));
  await app.press('Preview');
}

async function chooseCsvFile(text, sizeBytes = text.length) {
  app.device.platform.filePicker.queuedFiles.push({
    fileName: 'orders.csv',
    sizeBytes,
    readBase64: async () => Buffer.from(text).toString('base64'),
  });
  await app.press('Choose an Excel or CSV file');
}

it('geocodes every batch of pasted orders', async () => {
  await previewLines(
    ...Array.from(
      {length: 21},
      (_, index) => `가게, 마포구 월드컵로 ${index + 1}`,
    ),
  );
  await app.press('Add 21 orders');

  expect(await app.findByText('Ready 21')).toBeOnTheScreen();
});

it('names the cause of a bad row', async () => {
  await previewLines(LINE, '달빛서점');

  expect(await app.findByText('The address is missing.')).toBeOnTheScreen();
});

it('keeps the pasted text after leaving the preview', async () => {
  await previewLines(LINE);
  await app.press('Edit input');

  expect(await app.findByLabelText('Paste orders')).toHaveDisplayValue(LINE);
});

it('includes a duplicate when the user chooses to', async () => {
  await previewLines(LINE, LINE);
  await app.press('Skip 1 likely duplicate', 'switch');

  expect(await app.findByText('Add 2 orders')).toBeOnTheScreen();
});

describe('with a row for another date', () => {
  beforeEach(() =>
    chooseCsvFile(`받는 분,주소,배송희망일\n${LINE},2020-03-01\n${LINE},`),
  );

  it('skips that row only', async () => {
    await app.findByText('For another date: 2020-03-01');

    expect(app.getByText('Add 1 order')).toBeOnTheScreen();
  });

  it('includes it when the user chooses to', async () => {
    await app.press('Skip 1 order for another date', 'switch');

    expect(await app.findByText('Add 2 orders')).toBeOnTheScreen();
  });
});

it('can retry an import that failed offline', async () => {
  await previewLines(LINE);
  await app.findByText('Add 1 order');
  app.device.setAirplaneMode(true);
  await app.press('Add 1 order');
  await app.findByText(/reach the server/);

  app.device.setAirplaneMode(false);
  await app.press('Add 1 order');

  expect(await app.findByText('1 order added')).toBeOnTheScreen();
});

it('previews a file after the user maps an unrecognised column', async () => {
  await chooseCsvFile(`주문자명,주소\n${LINE}`);
  await app.press('Recipient: Select');
  await app.press(/주문자명/, 'radio');
  await app.press('Apply');

  expect(await app.findByText('Add 1 order')).toBeOnTheScreen();
});

it('names the size limit for a larger file', async () => {
  await chooseCsvFile(LINE, 6_000_000);

  expect(await app.findByText(/The limit is 5 MB/)).toBeOnTheScreen();
});
