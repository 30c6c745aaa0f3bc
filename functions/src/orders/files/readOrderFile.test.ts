import {parseSheets} from '@domain/orders/import/parseSheets';
import {buildOrderWorkbook} from '@tests/support/buildOrderWorkbook';
import {zipSync} from 'fflate';
import iconv from 'iconv-lite';
import {readOrderFile} from './readOrderFile';

const HEADER = ['수취인명', '주소'];
const ROW = ['똠얌하우스', '서울 마포구 월드컵로 212'];
const ORDER = {label: '똠얌하우스', address: '서울 마포구 월드컵로 212'};
const COMPOUND_FILE_HEADER = Buffer.from('d0cf11e0a1b11ae1', 'hex');
const BYTES_PER_MB = 1024 * 1024;

async function parseFile(fileName, bytes, options) {
  return parseSheets(
    await readOrderFile(fileName, Buffer.from(bytes)),
    options,
  );
}

it.each(['cp949', 'utf8', 'utf16'])(
  'decodes a %s text file',
  async encoding => {
    const bytes = iconv.encode(`${HEADER}\r\n${ROW}\r\n`, encoding);

    expect((await parseFile('orders.csv', bytes)).orders).toMatchObject([
      ORDER,
    ]);
  },
);

it('decodes a CP949 file with little Hangul', async () => {
  const bytes = iconv.encode('name,address\nCafe Blue,중구 명동길 1', 'cp949');

  expect((await parseFile('orders.csv', bytes)).orders[0].address).toBe(
    '중구 명동길 1',
  );
});

it('restores the leading zero of a numeric phone cell', async () => {
  const bytes = await buildOrderWorkbook({
    주문: [
      [...HEADER, '연락처'],
      [...ROW, 1000007001],
    ],
  });

  expect((await parseFile('orders.xlsx', bytes)).orders[0].phoneNumber).toBe(
    '010-0000-7001',
  );
});

it('reads time cells with and without a time format', async () => {
  const rows = [
    [...HEADER, '시작 시간', '종료 시간'],
    [...ROW, 10 / 24, 14.5 / 24],
  ];
  const bytes = await buildOrderWorkbook({주문: rows}, workbook => {
    workbook.worksheets[0].getCell('C2').numFmt = 'h:mm';
  });

  expect((await parseFile('orders.xlsx', bytes)).orders).toMatchObject([
    {windowStart: '10:00', windowEnd: '14:30'},
  ]);
});

it('applies a merged cell to each order that it spans', async () => {
  const rows = [[...HEADER, '배송시간'], [...ROW, '12시까지'], ROW, ROW];
  const bytes = await buildOrderWorkbook({안내: [], 주문: rows}, workbook => {
    workbook.worksheets[1].mergeCells('C2:C3');
  });

  const {orders} = await parseFile('orders.xlsx', bytes);

  expect(orders.map(order => order.windowEnd)).toEqual([
    '12:00',
    '12:00',
    null,
  ]);
});

it('reads the items below a merged recipient as one order', async () => {
  const rows = [
    [...HEADER, '상품'],
    [...ROW, '쌀'],
    ['', '', '콩'],
  ];
  const bytes = await buildOrderWorkbook({주문: rows}, workbook => {
    workbook.worksheets[0].mergeCells('A2:A3');
    workbook.worksheets[0].mergeCells('B2:B3');
  });

  expect((await parseFile('orders.xlsx', bytes)).orders).toMatchObject([ORDER]);
});

it('numbers rows as the sheet does', async () => {
  const bytes = await buildOrderWorkbook({
    주문: [[], ['1월 주문'], [], HEADER, ROW],
  });

  expect((await parseFile('orders.xlsx', bytes)).orders[0].rowNumber).toBe(5);
});

describe('a workbook with several sheets', () => {
  const SHEETS = {
    안내: [['둘째 시트에 입력하세요']],
    빈칸: [],
    오전: [HEADER, ROW],
    오후: [HEADER, ROW, ROW],
  };

  it('selects the first sheet with orders', async () => {
    expect(
      await parseFile('orders.xlsx', await buildOrderWorkbook(SHEETS)),
    ).toMatchObject({
      sheetNames: ['안내', '오전', '오후'],
      sheetIndex: 1,
    });
  });

  it('omits a hidden sheet', async () => {
    const bytes = await buildOrderWorkbook(SHEETS, workbook => {
      workbook.getWorksheet('오전').state = 'hidden';
    });

    expect((await parseFile('orders.xlsx', bytes)).sheetNames).toEqual([
      '안내',
      '오후',
    ]);
  });

  it('parses the sheet at sheetIndex', async () => {
    const {orders} = await parseFile(
      'orders.xlsx',
      await buildOrderWorkbook(SHEETS),
      {sheetIndex: 2},
    );

    expect(orders).toHaveLength(2);
  });
});

it.each([
  ['an empty file', 'orders.xlsx', 'importEmpty', () => ''],
  ['a header without rows', 'orders.csv', 'importEmpty', () => HEADER.join()],
  [
    'an image',
    'orders.csv',
    'fileCorrupt',
    () =>
      Buffer.from('89504e470d0a1a0a0000000d49484452000000010000000108', 'hex'),
  ],
  [
    'text named as a workbook',
    'orders.xlsx',
    'fileCorrupt',
    () => 'Session expired',
  ],
  [
    'a truncated workbook',
    'orders.xlsx',
    'fileCorrupt',
    async () => (await buildOrderWorkbook({주문: [ROW]})).subarray(0, 2000),
  ],
  [
    'an encrypted workbook',
    'orders.xlsx',
    'filePasswordProtected',
    () =>
      Buffer.concat([
        COMPOUND_FILE_HEADER,
        Buffer.from('EncryptedPackage', 'utf16le'),
      ]),
  ],
  [
    'a binary .xls workbook',
    'orders.xls',
    'legacyWorkbook',
    () => COMPOUND_FILE_HEADER,
  ],
  [
    'an HTML table',
    'orders.xls',
    'legacyWorkbook',
    () => '<table><tr><td>주소</td></tr></table>',
  ],
  [
    'a file above 5 MB',
    'orders.csv',
    'importTooLarge',
    () => Buffer.alloc(5 * BYTES_PER_MB + 1),
  ],
  [
    'a workbook above 50 MB unpacked',
    'orders.xlsx',
    'workbookTooLarge',
    () =>
      zipSync(
        {'xl/sharedStrings.xml': new Uint8Array(50 * BYTES_PER_MB + 1)},
        {level: 1},
      ),
  ],
  [
    'a sheet of 6,000 rows',
    'orders.xlsx',
    'tooManyRows',
    () => buildOrderWorkbook({주문: Array(6000).fill(ROW)}),
  ],
  [
    'a sheet with a stray cell far outside its table',
    'orders.xlsx',
    'workbookTooLarge',
    () =>
      buildOrderWorkbook({주문: [HEADER, ROW]}, workbook => {
        workbook.worksheets[0].getCell('XFD9000').value = '.';
      }),
  ],
])(
  'refuses %s (%s) with %s',
  async (_description, fileName, errorCode, buildContent) => {
    await expect(
      parseFile(fileName, await buildContent()),
    ).rejects.toMatchObject({errorCode});
  },
);
