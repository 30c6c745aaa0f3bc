import {fakeGeocoder} from './fakeGeocoder';

it.each([
  '서울특별시 마포구 월드컵북로 396',
  '(우)06236 서울강남구테헤란로152',
  '서울 강남 테헤란로 152',
  '테헤란로152',
  '역삼동 737번지',
  '송파구 잠실엘스 101동 202호',
  '152 Teheran-ro, Gangnam-gu, Seoul',
])('finds %s', async address => {
  expect((await fakeGeocoder.geocodeAddress(address)).status).toBe('exact');
});

it.each(['부산 중구 중앙대로 2', '없는길 99', '서초역 근처 새봄빌딩'])(
  'does not find %s',
  async address => {
    expect(await fakeGeocoder.geocodeAddress(address)).toEqual({
      status: 'notFound',
    });
  },
);

it("returns the real position of a seed's building", async () => {
  expect(
    await fakeGeocoder.geocodeAddress('강남구 학동로 67길 11, 2층'),
  ).toMatchObject({position: {lat: 37.5191, lng: 127.0464}});
});
