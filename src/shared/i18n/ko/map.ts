export const map = {
  title: '지도',
  loading: '지도를 불러오는 중',
  fit: '한눈에 보기',
  zoomIn: '확대',
  zoomOut: '축소',
  enterFullScreen: '지도 크게 보기',
  exitFullScreen: '지도 작게 보기',
  reload: '지도 다시 불러오기',
  failures: {
    loadTimeout: '지도를 불러오지 못했습니다. 연결 상태를 확인해 주세요.',
    webGlUnavailable:
      '그래픽 가속을 쓸 수 없어 지도를 표시하지 못했습니다. 브라우저나 기기를 업데이트해 주세요.',
  },
  picker: {
    coordinates: '좌표',
    placeholder: '예: 37.5665, 126.9780',
    hint: '지도를 움직여 핀을 맞추거나, 지도 앱에서 복사한 좌표를 붙여 넣으세요.',
    confirm: '이 위치로 지정',
    swap: '순서 바꾸기',
    errors: {
      empty: '지도를 움직여 핀을 맞추거나 좌표를 입력해 주세요.',
      unreadable: '위도와 경도를 차례로 입력해 주세요. 예: 37.5665, 126.9780',
      linkWithoutCoordinates:
        '이 링크에는 좌표가 없습니다. 지도 앱에서 좌표를 복사해 주세요.',
      swapped: '위도와 경도의 순서가 바뀌었습니다.',
      outsideKorea: '대한민국 밖의 좌표입니다. 숫자를 확인해 주세요.',
    },
  },
};
