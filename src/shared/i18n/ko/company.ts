export const company = {
  checklist: {
    title: '첫 배차 준비하기',
    progress: '{{stepCount}}단계 중 {{doneCount}}단계 완료',
    complete: '완료됨',
    dismiss: '준비 목록 숨기기',
    steps: {
      vehicle: '차량 등록하기',
      drivers: '기사 초대하기',
      depot: '차고지 정하기',
      orders: '첫 주문 입력하기',
    },
  },
};

export const companyErrors = {};

export const companyValidation = {};
