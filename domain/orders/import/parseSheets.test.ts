import {
  ADDRESS,
  FLORIST,
  OTHER_ADDRESS,
  parseCells,
  parseLines,
  PHONE,
} from '@tests/support/parseOrderText';
import * as fc from 'fast-check';
import {orderCallables} from '../../api/orders';

describe('"label, address" lines', () => {
  it('splits at the first comma', () => {
    expect(
      parseLines([`푸른꽃집, ${ADDRESS}, 2층 (성산동, 구청)`]).orders,
    ).toMatchObject([
      {label: '푸른꽃집', address: `${ADDRESS}, 2층 (성산동, 구청)`},
    ]);
  });

  it.each([
    ['a full-width comma', `푸른꽃집，${ADDRESS}`],
    ['a list number', `1. 푸른꽃집, ${ADDRESS}`],
    ['a list number without a space', `2.푸른꽃집, ${ADDRESS}`],
    ['a circled number', `① 푸른꽃집, ${ADDRESS}`],
    ['quotes', `"푸른꽃집", "${ADDRESS}"`],
    ['a trailing comma', `푸른꽃집, ${ADDRESS},`],
    ['no-break and zero-width spaces', `\u200B푸른꽃집,\u00A0${ADDRESS}`],
  ])('reads a line with %s', (_description, line) => {
    expect(parseLines([line]).orders).toMatchObject([FLORIST]);
  });

  it('takes a phone number and a time window out of the address', () => {
    expect(
      parseLines([`푸른꽃집, ${PHONE}, ${ADDRESS}, 9시~11시`]).orders,
    ).toMatchObject([{...FLORIST, phoneNumber: PHONE, windowEnd: '11:00'}]);
  });

  it.each([' ', ' / '])(
    'takes out a phone number that follows the address after "%s"',
    separator => {
      expect(
        parseLines([`푸른꽃집, ${ADDRESS}${separator}${PHONE}`]).orders,
      ).toMatchObject([{...FLORIST, phoneNumber: PHONE}]);
    },
  );

  it('takes out a trailing phone number without hyphens', () => {
    expect(
      parseLines([`푸른꽃집, ${ADDRESS} 01000007001`]).orders,
    ).toMatchObject([{...FLORIST, phoneNumber: PHONE}]);
  });

  it('keeps a number that starts a name', () => {
    expect(parseLines([`3.1운동기념관, ${ADDRESS}`]).orders[0].label).toBe(
      '3.1운동기념관',
    );
  });

  it('keeps symbols and markup as text', () => {
    expect(parseLines([`㈜<b>꽃</b> 👩‍💻, ${ADDRESS}`]).orders[0].label).toBe(
      '㈜<b>꽃</b> 👩‍💻',
    );
  });

  it.each([
    ['푸른꽃집', 'missingAddress'],
    ['푸른꽃집, 상동', 'missingAddress'],
    ['푸른꽃집, 주소 확인 중', 'missingAddress'],
    [`, ${ADDRESS}`, 'missingLabel'],
    [`${ADDRESS}, 2층`, 'labelIsAddress'],
    [`${'꽃'.repeat(101)}, ${ADDRESS}`, 'textTooLong'],
  ])(
    'reports line %# with its number, counting blank lines',
    (line, errorCode) => {
      expect(parseLines(['', line]).errors).toMatchObject([
        {rowNumber: 2, errorCode},
      ]);
    },
  );
});

describe('cells', () => {
  it('joins an address that is split over columns', () => {
    const rows = [
      ['이름', '시/도', '시/군/구', '주소', '상세주소'],
      ['푸른꽃집', '서울', '마포구', '월드컵로 212', '2층'],
    ];

    expect(parseCells(rows).orders[0].address).toBe(`${ADDRESS} 2층`);
  });

  it('does not repeat a detail that the full address has', () => {
    const rows = [
      ['수취인명', '기본배송지', '상세배송지', '통합배송지'],
      ['푸른꽃집', ADDRESS, '2층', `${ADDRESS} 2층`],
    ];

    expect(parseCells(rows).orders[0].address).toBe(`${ADDRESS} 2층`);
  });

  it('counts a multi-line cell as one row', () => {
    const rows = [
      ['이름', '주소'],
      ['푸른꽃집', `${ADDRESS}\n2층`],
      ['달빛서점', ''],
    ];

    expect(parseCells(rows)).toMatchObject({
      orders: [{address: `${ADDRESS} 2층`}],
      errors: [{rowNumber: 3}],
    });
  });

  it.each(['없음', '010--', '0'])(
    'uses the second phone column when the first has "%s"',
    placeholder => {
      const rows = [
        ['이름', '주소', '휴대폰', '전화'],
        ['푸른꽃집', ADDRESS, placeholder, '="0200007001"'],
      ];

      expect(parseCells(rows).orders[0].phoneNumber).toBe('02-0000-7001');
    },
  );

  it('takes the delivery date from a time window that starts with one', () => {
    const rows = [
      ['이름', '주소', '배송희망일시'],
      ['푸른꽃집', ADDRESS, '1/9(토) 14:00~16:00'],
    ];

    expect(parseCells(rows).orders).toMatchObject([
      {dateText: '1/9', windowStart: '14:00'},
    ]);
  });

  it('rejoins an unquoted address with commas under a comma-separated header', () => {
    expect(
      parseLines(['이름, 주소, 연락처', `푸른꽃집, ${ADDRESS}, 2층, ${PHONE}`])
        .orders,
    ).toMatchObject([{address: `${ADDRESS}, 2층`, phoneNumber: PHONE}]);
  });

  it('reports unquoted commas that two columns could own', () => {
    expect(
      parseLines(['이름,주소,메모', `푸른꽃집,${ADDRESS},2층,문 앞`]).errors,
    ).toMatchObject([{errorCode: 'extraCells'}]);
  });

  it('keeps the quotes that start a cell copied from Excel', () => {
    expect(
      parseLines(['이름\t주소', `"푸른" 꽃집\t${ADDRESS}`]).orders[0].label,
    ).toBe('"푸른" 꽃집');
  });

  it('names the row of an unclosed quote', () => {
    expect(() =>
      parseLines(['이름,주소', `푸른꽃집,"${ADDRESS}`, `달빛서점,${ADDRESS}`]),
    ).toThrow(
      expect.objectContaining({
        errorCode: 'unbalancedQuote',
        params: {rowNumber: 2},
      }),
    );
  });
});

describe('item rows', () => {
  const HEADER = ['주문번호', '수취인명', '주소', '상품명'];
  const FIRST_ITEM = ['A-1', '푸른꽃집', ADDRESS, '화분'];

  it('merges rows with one order number and address', () => {
    expect(
      parseCells([HEADER, FIRST_ITEM, ['A-1', '푸른꽃집', ADDRESS, '흙']])
        .orders,
    ).toHaveLength(1);
  });

  it('keeps one order number with two addresses as two stops', () => {
    expect(
      parseCells([HEADER, FIRST_ITEM, ['A-1', '푸른꽃집', OTHER_ADDRESS, '흙']])
        .orders,
    ).toHaveLength(2);
  });

  it('reports no error for an item below merged cells', () => {
    expect(parseCells([HEADER, FIRST_ITEM, ['', '', '', '흙']]).errors).toEqual(
      [],
    );
  });

  it('drops an order number that Excel rounded to scientific notation', () => {
    const rows = [
      HEADER,
      ['2.02701E+15', '푸른꽃집', ADDRESS],
      ['2.02701E+15', '달빛서점', ADDRESS],
    ];

    expect(parseCells(rows).orders).toMatchObject([
      {externalOrderId: null},
      {externalOrderId: null},
    ]);
  });
});

describe('the row limit', () => {
  const buildLines = rowCount => [
    '이름,주소',
    ...Array(rowCount).fill(`푸른꽃집,${ADDRESS}`),
  ];

  it('accepts 5,000 rows below a header', () => {
    expect(parseLines(buildLines(5000)).orders).toHaveLength(5000);
  });

  it('refuses 5,001 rows', () => {
    expect(() => parseLines(buildLines(5001))).toThrow(
      expect.objectContaining({params: {maxRowCount: 5000}}),
    );
  });
});

it('refuses a line above 10,000 characters', () => {
  expect(() => parseLines(['가,'.repeat(5001)])).toThrow(
    expect.objectContaining({errorCode: 'lineTooLong'}),
  );
});

it('returns only orders that importOrders accepts', () => {
  const cell = fc.oneof(
    fc.string({unit: 'grapheme'}),
    fc.stringMatching(/^[\d :~시-]{0,13}$/),
    fc.constant(''),
  );
  const row = fc.tuple(
    cell,
    fc.oneof(cell, fc.constant(ADDRESS)),
    cell,
    cell,
    cell,
  );
  const validRows = [
    ['이름', '주소', '연락처', '배송시간', '메모'],
    ['푸른꽃집', ADDRESS],
  ];

  fc.assert(
    fc.property(fc.array(row), rows => {
      const {orders} = parseCells([...validRows, ...rows]);
      const request = {importId: 'import', serviceDate: '2027-01-08', orders};

      expect(
        orderCallables.importOrders.requestSchema.isValidSync(request),
      ).toBe(true);
    }),
    {seed: 1},
  );
});
