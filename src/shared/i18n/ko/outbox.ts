export const outbox = {
  badge: '전송 대기 {{pendingCount}}',
  delayed: '전송하고 있습니다',
  refused: '전송하지 못한 항목이 있습니다',
  title: '전송 대기',
  message: '이 기기에 저장되어 있으며, 전송될 때까지 자동으로 다시 시도합니다.',
  empty: '모두 전송했습니다.',
  waitingForConnection: '연결 대기 중',
  sending: '전송 중',
  rejected: '거부됨',
  storageFailed:
    '기기에 저장하지 못했습니다. 저장 공간을 확인하고 다시 시도해 주세요.',
  discard: {
    action: '삭제',
    title: '전송하지 않고 삭제할까요?',
    message:
      '{{item}} 항목이 서버에 전송되지 않고 사라집니다. 되돌릴 수 없습니다.',
  },
  operations: {
    startTrip: '운행 시작',
    uploadTrackChunk: '운행 경로',
    finishTrip: '운행 기록',
    discardTrip: '운행 취소',
    addTrip: '운행 추가',
    editTrip: '운행 수정',
    deleteTrip: '운행 삭제',
    startRoute: '배송 시작',
    setStopResult: '배송 결과',
    finishDay: '업무 마치기',
  },
};
