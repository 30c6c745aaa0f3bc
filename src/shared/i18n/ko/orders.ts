export const orders = {
  statuses: {
    new: '위치 찾는 중',
    needs_location: '위치 필요',
    ready: '배차 대기',
    assigned: '배차됨',
    delivered: '배송 완료',
    failed: '실패',
  },
};

export const ordersErrors = {};

export const ordersValidation = {};
