import {buildNavigationUrl} from './navigationUrl';

const DESTINATION = {label: 'A&B (2)', lat: 37.5, lng: 127.1};

it.each([
  ['kakao', 'android', 'kakaomap://route?ep=37.5,127.1&by=CAR'],
  [
    'naver',
    'ios',
    'nmap://navigation?dlat=37.5&dlng=127.1&dname=A%26B%20%282%29&appname=kr.gilog.app',
  ],
  [
    'tmap',
    'android',
    'tmap://route?goalname=A%26B%20%282%29&goalx=127.1&goaly=37.5',
  ],
  ['tmap', 'ios', 'tmap://route?rGoName=A%26B%20%282%29&rGoX=127.1&rGoY=37.5'],
  ['system', 'android', 'geo:37.5,127.1?q=37.5,127.1(A%26B%20%282%29)'],
  ['system', 'ios', 'maps://?daddr=37.5,127.1&dirflg=d'],
])('builds the URL for %s on %s', (app, operatingSystem, expectedUrl) => {
  expect(buildNavigationUrl(app, DESTINATION, operatingSystem)).toBe(
    expectedUrl,
  );
});
