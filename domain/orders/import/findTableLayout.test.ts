import {
  ADDRESS,
  FLORIST,
  OTHER_ADDRESS,
  parseCells,
  PHONE,
} from '@tests/support/parseOrderText';

it.each([
  [
    'Smart Store',
    '구매자명|수취인명|수취인연락처1|통합배송지|배송메세지|주문번호',
  ],
  [
    'Coupang',
    '구매자|수취인이름|수취인전화번호|수취인 주소|배송메세지|주문번호',
  ],
  [
    'Cafe24',
    '주문자명|수령인|수령인 휴대전화|수령인 주소(전체)|배송메시지|주문번호',
  ],
  [
    'CJ',
    '보내는분주소|받는분성명|받는분전화번호|받는분주소(전체, 분할)|배송메세지1|고객주문번호',
  ],
  ['plain Korean', '담당|상호 (필수)|전화번호|배송 주소*|비고|주문 번호'],
  [
    'English',
    'Buyer|Customer Name|Phone number|Shipping address|Notes|Order ID',
  ],
])('recognises %s titles', (_source, titles) => {
  const rows = [
    titles.split('|'),
    ['다른 사람', '푸른꽃집', PHONE, ADDRESS, '문 앞', 'A-1'],
  ];

  expect(parseCells(rows).orders).toMatchObject([
    {
      ...FLORIST,
      phoneNumber: PHONE,
      instructions: '문 앞',
      externalOrderId: 'A-1',
    },
  ]);
});

it.each([
  ['배송시간(시작)', '배송시간(종료)'],
  ['시간(부터)', '시간(까지)'],
  ['Window From', 'Window To'],
  ['Earliest time', 'Latest time'],
])('reads %s and %s as one time window', (startTitle, endTitle) => {
  const rows = [
    ['이름', '주소', startTitle, endTitle],
    ['푸른꽃집', ADDRESS, '09:00', '12:00'],
  ];

  expect(parseCells(rows).orders).toMatchObject([
    {windowStart: '09:00', windowEnd: '12:00'},
  ]);
});

it.each(['폰번호', '담당자 연락처', '수취인 안심번호'])(
  'reads %s as the phone number',
  title => {
    const rows = [
      ['거래처', '주소', title],
      ['푸른꽃집', ADDRESS, PHONE],
    ];

    expect(parseCells(rows).orders).toMatchObject([{phoneNumber: PHONE}]);
  },
);

it.each(['수령 희망 시간', '배송예정시간', '예약시간', 'Preferred time'])(
  'reads %s as the time window',
  title => {
    const rows = [
      ['거래처', '주소', title],
      ['푸른꽃집', ADDRESS, '09:00~12:00'],
    ];

    expect(parseCells(rows).orders).toMatchObject([{windowEnd: '12:00'}]);
  },
);

it("takes the recipient's columns when the sender's have the same titles", () => {
  const rows = [
    ['보내는 분', '', '받는 분', ''],
    ['이름', '주소', '이름', '주소'],
    ['길상사', OTHER_ADDRESS, '푸른꽃집', ADDRESS],
  ];

  expect(parseCells(rows).orders).toMatchObject([FLORIST]);
});

it("does not take the sender's phone number for a recipient without one", () => {
  const rows = [
    ['보내는 분', '전화번호', '받는 분', '전화번호', '주소'],
    ['길상사', PHONE, '푸른꽃집', '', ADDRESS],
  ];

  expect(parseCells(rows).orders).toMatchObject([{phoneNumber: null}]);
});

it('reads a header of two rows with merged cells', () => {
  const rows = [
    ['받는 분', '', '주소', '배송시간', ''],
    ['성명', '연락처', '', '시작', '종료'],
    ['푸른꽃집', PHONE, ADDRESS, '09:00', '12:00'],
  ];

  expect(parseCells(rows)).toMatchObject({
    orders: [
      {
        ...FLORIST,
        phoneNumber: PHONE,
        windowStart: '09:00',
        windowEnd: '12:00',
      },
    ],
    errors: [],
  });
});

it('skips a letterhead, a repeated header and a total row', () => {
  const rows = [
    ['상호', '길상사', '주소', OTHER_ADDRESS, '전화', PHONE],
    ['이름', '주소'],
    ['푸른꽃집', ADDRESS],
    ['이름', '주소'],
    ['합 계', '1건'],
  ];

  expect(parseCells(rows)).toMatchObject({
    orders: [{rowNumber: 3}],
    errors: [],
  });
});

it('asks for a mapping when only the buyer is named', () => {
  expect(
    parseCells([
      ['주문자명', '주소'],
      ['푸른꽃집', ADDRESS],
    ]).mappingStatus,
  ).toBe('incomplete');
});

it("applies the user's mapping", () => {
  const rows = [
    ['주문자명', '주소'],
    ['푸른꽃집', ADDRESS],
  ];

  expect(
    parseCells(rows, {mapping: {label: 0, address: 1}}).orders,
  ).toMatchObject([FLORIST]);
});

it('infers the columns of cells that are copied without a header', () => {
  expect(
    parseCells([['1', '푸른꽃집', PHONE, ADDRESS, '101동 202호', '문 앞']])
      .orders,
  ).toMatchObject([
    {
      label: '푸른꽃집',
      address: `${ADDRESS} 101동 202호`,
      phoneNumber: PHONE,
      instructions: '문 앞',
    },
  ]);
});

it('reports a first row that it leaves out as an unknown header', () => {
  expect(
    parseCells([
      ['누구', '어디'],
      ['푸른꽃집', ADDRESS],
    ]),
  ).toMatchObject({
    orders: [FLORIST],
    errors: [{rowNumber: 1, errorCode: 'unrecognizedHeader'}],
  });
});
