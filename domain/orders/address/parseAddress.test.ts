import {formatAddressParts} from './addressParts';
import {parseAddress} from './parseAddress';

function getSearchText(address) {
  return formatAddressParts(parseAddress(address));
}

it.each([
  ['the legal form', '서울 중구 세종대로 110, 3층 (태평로1가, 시청)'],
  ['a short city name', '서울시 중구 세종대로 110'],
  ['a postal code in brackets', '[04524] 서울 중구 세종대로 110'],
  ['a labelled postal code', '(우)04524 서울 중구 세종대로 110'],
  ['no spaces', '서울중구세종대로110'],
  ['a unit', '서울 중구 세종대로 110 101동1001호'],
  ['a floor after a dash', '서울 중구 세종대로 110 - 3층'],
  ['full-width digits', '서울 중구 세종대로 １１０'],
  ['decomposed Hangul', '서울 중구 세종대로 110'.normalize('NFD')],
  ['a name and a phone number', '김영구 010-0000-1234 서울 중구 세종대로 110'],
  ['the lot address first', '서울 중구 태평로1가 31 (세종대로 110)'],
])('finds the building in an address with %s', (_description, address) => {
  expect(getSearchText(address)).toBe('서울특별시 중구 세종대로 110');
});

it.each([
  ['구미시 봉곡로 24길 33-11(봉곡e편한세상)', '구미시 봉곡로24길 33-11'],
  ['고양시 일산서구 탄현동 121번지', '고양시 일산서구 탄현동 121'],
  ['고양시 일산서구 탄현동 121번지 3호', '고양시 일산서구 탄현동 121-3'],
  ['성동구 성수동2가 300', '성동구 성수동2가 300'],
  ['종로구 종로 3가 10', '종로구 종로3가 10'],
  ['제주시 애월읍 고내리 산 12-3', '제주시 애월읍 고내리 산12-3'],
  ['세종 한누리대로 2130', '세종특별자치시 한누리대로 2130'],
  ['강원도 춘천시 중앙로 1', '강원특별자치도 춘천시 중앙로 1'],
  ['경기도 광주시 행정타운로 50', '경기도 광주시 행정타운로 50'],
  ['강남구청담동124-1', '강남구 청담동 124-1'],
  ['압구정로 165', '압구정로 165'],
  ['서울시립대로 163', '서울시립대로 163'],
  ['3F, 110, Sejong-daero, Jung-gu, Seoul', '110 Sejong-daero Jung-gu Seoul'],
])('reads %s as %s', (address, expected) => {
  expect(getSearchText(address)).toBe(expected);
});

it.each([
  '송파구 잠실엘스101동 202호',
  '강남구 도곡로 3층',
  '구미시 봉곡로 24길',
  '테헤란로 1호점',
])('finds no building number in %s', address => {
  expect(parseAddress(address).number).toBeNull();
});
