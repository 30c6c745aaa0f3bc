export const orders = {
  statuses: {
    new: '위치 찾는 중',
    needs_location: '위치 필요',
    ready: '배차 대기',
    assigned: '배차됨',
    delivered: '배송 완료',
    failed: '실패',
  },
  fields: {
    label: '받는 분',
    address: '주소',
    addressDetail: '상세 주소',
    province: '시·도',
    district: '시·군·구',
    phoneNumber: '연락처',
    alternatePhoneNumber: '보조 연락처',
    instructions: '요청 사항',
    serviceDate: '배송일',
    timeWindow: '배송 시간',
    windowStart: '희망 시작 시간',
    windowEnd: '희망 종료 시간',
    externalOrderId: '주문번호',
    driver: '기사',
    status: '상태',
  },
  window: {from: '{{time}} 이후', until: '{{time}}까지'},
  list: {
    search: '주문 검색',
    searchPlaceholder: '이름, 주소, 연락처, 기사',
    closeSearch: '검색 닫기',
    all: '전체',
    empty: '이 날짜에는 주문이 없습니다',
    emptyMessage:
      '주문 목록을 붙여넣거나 엑셀 파일을 올리면 한 번에 등록됩니다.',
    noMatch: '조건에 맞는 주문이 없습니다',
    showAll: '전체 주문 보기',
    overdue_one: '지난 날짜의 미완료 주문 {{count, number}}건',
    overdue_other: '지난 날짜의 미완료 주문 {{count, number}}건',
    bulkActions: '한꺼번에 처리',
    bulkMessage_one:
      '목록에 보이는 미완료 주문 {{count, number}}건에 적용합니다.',
    bulkMessage_other:
      '목록에 보이는 미완료 주문 {{count, number}}건에 적용합니다.',
  },
  form: {
    add: '주문 추가',
    addAnother: '계속 추가',
    edit: '주문 수정',
    added: '주문을 추가했습니다',
    labelPlaceholder: '이름 또는 상호',
    addressPlaceholder: '예: 서울 중구 세종대로 110, 3층',
    optional: '선택 입력',
    assignedNotice:
      '배차된 주문입니다. 바꾼 내용은 기사에게 바로 전달되고, 배송일을 바꾸거나 새 주소를 찾지 못하면 경로에서 빠집니다.',
  },
  detail: {
    title: '주문 상세',
    missing: '삭제되었거나 없는 주문입니다',
    openList: '주문 목록',
    timeline: '진행 내역',
    failReason: '실패 사유: {{failReason}}',
  },
  events: {
    created: '주문 등록',
    assigned: '기사 배정',
    unassigned: '배정 해제',
    delivered: '배송 완료',
    failed: '배송 실패',
    reopened: '배송 결과 취소',
    rescheduled: '배송일 변경',
  },
  deletion: {
    action: '주문 삭제',
    title_one: '주문 {{count, number}}건을 삭제할까요?',
    title_other: '주문 {{count, number}}건을 삭제할까요?',
    message: '삭제한 주문은 되돌릴 수 없습니다.',
    assignedMessage:
      '배차된 주문은 경로에서 빠지고 기사에게 알림이 갑니다. 삭제한 주문은 되돌릴 수 없습니다.',
    done_one: '주문 {{count, number}}건을 삭제했습니다',
    done_other: '주문 {{count, number}}건을 삭제했습니다',
  },
  rescheduling: {
    action: '배송일 변경',
    moveToToday: '오늘로 옮기기',
    title_one: '주문 {{count, number}}건을 언제 배송할까요?',
    title_other: '주문 {{count, number}}건을 언제 배송할까요?',
    message:
      '고른 날짜에 다시 배차할 수 있습니다. 기존 경로에서는 빠지고, 진행 내역은 그대로 남습니다.',
    confirm: '옮기기',
    done: '배송일을 바꿨습니다: {{date}}',
  },
  location: {
    title: '위치 지정',
    progress: '주소로 위치를 찾는 중',
    count_one: '위치가 필요한 주문 {{count, number}}건',
    count_other: '위치가 필요한 주문 {{count, number}}건',
    unavailable_one: '주소 검색이 안 된 주문 {{count, number}}건',
    unavailable_other: '주소 검색이 안 된 주문 {{count, number}}건',
    failures: {
      notFound: '주소를 찾지 못했습니다',
      approximate: '대략적인 위치만 찾았습니다',
      unavailable: '주소 검색을 쓸 수 없습니다',
    },
    message:
      '‘{{address}}’의 위치를 정해야 배차할 수 있습니다. 주소를 고치거나 지도에서 직접 선택해 주세요.',
    correctAddress: '주소 수정',
    correctAddressHint: '도로명과 건물 번호까지 입력해 주세요.',
    pickOnMap: '지도에서 선택',
    movePin: '위치 수정',
    search: '다시 찾기',
    remaining: '{{value, number}}건 남음',
    skip: '건너뛰기',
    saved: '위치를 저장했습니다. 같은 주소의 다음 주문에도 적용됩니다',
    finished: '위치가 필요한 주문이 없습니다',
  },
  import: {
    title: '주문 일괄 등록',
    open: '붙여넣기·파일 등록',
    paste: '주문 붙여넣기',
    pasteHint:
      '한 줄에 하나씩 ‘이름, 주소’로 적거나 엑셀에서 복사한 셀을 붙여넣으세요.',
    pastePlaceholder:
      '홍길동, 서울 중구 세종대로 110\n푸른꽃집, 강남구 테헤란로 152 2층',
    chooseFile: '엑셀·CSV 파일 선택',
    fileHint:
      '스마트스토어, 쿠팡, 카페24, CJ대한통운 양식을 그대로 읽습니다. {{maxRowCount, number}}행, {{maxSizeMb}} MB까지.',
    preview: '미리 보기',
    changeSource: '다시 입력',
    orderCount_one: '{{count, number}}건',
    orderCount_other: '{{count, number}}건',
    summary: '{{date}}에 배송할 주문',
    errorCount: '오류 {{value, number}}행 제외',
    importedCount: '이미 등록된 주문번호 {{value, number}}건',
    mergedCount: '같은 주문으로 합친 상품 {{value, number}}행',
    sheet: '시트',
    sheetHint: '시트가 여러 개입니다. 고른 시트만 등록합니다.',
    skipOtherDates_one: '배송일이 다른 {{count, number}}건 제외',
    skipOtherDates_other: '배송일이 다른 {{count, number}}건 제외',
    otherDatesHint: '그 날짜를 고르고 같은 목록을 다시 가져오면 등록됩니다.',
    otherDate: '배송일이 다릅니다: {{dateText}}',
    skipDuplicates_one: '중복 의심 {{count, number}}건 제외',
    skipDuplicates_other: '중복 의심 {{count, number}}건 제외',
    duplicatesHint: '받는 분과 주소가 같은 주문입니다.',
    table: {
      row: '행',
      details: '연락처 · 시간 · 요청 사항',
      remark: '확인할 내용',
    },
    rowNumber: '{{rowNumber}}행',
    saving: '주문을 등록하는 중',
    submit_one: '주문 {{count, number}}건 등록',
    submit_other: '주문 {{count, number}}건 등록',
    done_one: '주문 {{count, number}}건을 등록했습니다',
    done_other: '주문 {{count, number}}건을 등록했습니다',
    duplicates: {
      alreadyImported: '이미 등록된 주문번호라 건너뜁니다.',
      existingOrder: '이 날짜에 같은 주문이 이미 있습니다.',
      repeatedRow: '{{rowNumber}}행과 같은 주문입니다.',
    },
    rowErrors: {
      missingLabel: '받는 분이 없습니다.',
      missingAddress: '주소가 없습니다.',
      labelIsAddress:
        '받는 분 자리에 주소가 있습니다. ‘이름, 주소’처럼 쉼표로 나눠 주세요.',
      invalidPhoneNumber:
        '연락처를 읽을 수 없습니다. 010-1234-5678처럼 적어 주세요.',
      invalidTimeWindow:
        '배송 시간을 읽을 수 없습니다. 09:00~12:00처럼 적어 주세요.',
      ambiguousTime: '배송 시간이 오전인지 오후인지 적어 주세요.',
      reversedTimeWindow: '종료 시간이 시작 시간보다 빠릅니다.',
      textTooLong:
        '내용이 너무 깁니다. 받는 분 {{label}}자, 주소 {{address}}자, 요청 사항 {{instructions, number}}자까지 쓸 수 있습니다.',
      extraCells:
        '제목 행보다 칸이 많습니다. 쉼표가 든 내용은 큰따옴표로 묶어 주세요.',
      unrecognizedHeader: '제목 행으로 보여 제외했습니다.',
    },
    columns: {
      title: '열 지정',
      message:
        '항목마다 어느 열을 읽을지 골라 주세요. 받는 분과 주소는 꼭 필요합니다.',
      inferred: '내용을 보고 열을 짐작했습니다. 맞는지 확인해 주세요.',
      name: '{{letters}}열',
      unused: '사용 안 함',
      apply: '적용',
    },
  },
};

export const ordersErrors = {
  orderDelivered: '‘{{label}}’ 주문은 이미 배송이 끝나 바꿀 수 없습니다.',
  addressNotFound:
    '이 주소의 정확한 위치를 찾지 못했습니다. 다시 고치거나 지도에서 선택해 주세요.',
  geocoderUnavailable:
    '지금은 주소 검색을 쓸 수 없습니다. 잠시 후 다시 시도하거나 지도에서 선택해 주세요.',
  importEmpty: '내용이 비어 있습니다. 주문이 들어 있는지 확인해 주세요.',
  importTooLarge:
    '{{maxSizeMb}} MB까지 올릴 수 있습니다. 나눠서 등록해 주세요.',
  workbookTooLarge:
    '압축을 푼 크기가 {{maxSizeMb}} MB를 넘습니다. 주문만 새 파일에 복사해 올려 주세요.',
  tooManyRows:
    '시트나 목록 하나에 {{maxRowCount, number}}행까지 읽을 수 있습니다. 나눠서 등록해 주세요.',
  lineTooLong:
    '{{rowNumber}}행이 {{maxLength, number}}자를 넘습니다. 한 줄에 주문 하나씩 적어 주세요.',
  unbalancedQuote:
    '{{rowNumber}}행의 큰따옴표(") 짝이 맞지 않습니다. 지우거나 닫아 주세요.',
  fileCorrupt:
    '파일이 손상되었거나 엑셀·CSV 파일이 아닙니다. 다시 내려받아 올려 주세요.',
  filePasswordProtected:
    '암호가 걸린 파일입니다. 엑셀에서 암호를 지우고 저장하거나, 셀을 복사해 붙여넣어 주세요.',
  legacyWorkbook:
    '예전 엑셀 형식(.xls)입니다. 엑셀에서 .xlsx로 다시 저장하거나, 셀을 복사해 붙여넣어 주세요.',
};

export const ordersValidation = {
  phoneNumber: '전화번호를 확인해 주세요. 예: 010-1234-5678',
  windowOrder: '시작 시간보다 빠를 수 없습니다.',
};
