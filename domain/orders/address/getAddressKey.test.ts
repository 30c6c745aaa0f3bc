import {getAddressKey} from './getAddressKey';

it.each([
  ['서울특별시 강남구 테헤란로 152', '강남구 테헤란로152 파이낸스센터 12층'],
  ['경기도 성남시 분당구 정자일로 95', '분당구 정자일로 95, B1'],
  ['양재 꽃시장 나동 12호', '양재꽃시장 나동 30호'],
])('gives %s and %s one key', (address, otherAddress) => {
  expect(getAddressKey(address)).toBe(getAddressKey(otherAddress));
});

it.each([
  ['서울 중구 중앙로 10', '대전 중구 중앙로 10'],
  ['수원 중앙로 10', '안양 중앙로 10'],
  ['강남구 테헤란로 15', '강남구 테헤란로 15-2'],
  ['관악구 신림동 197', '관악구 신림동 산 197'],
])('gives %s and %s different keys', (address, otherAddress) => {
  expect(getAddressKey(address)).not.toBe(getAddressKey(otherAddress));
});
