import type {Order} from '@domain/model/order';
import {buildOrder} from '../fixtures/builders';
import {PUBLIC_BUILDINGS} from '../fixtures/publicBuildings';

const INSTRUCTIONS = [
  '1층 안내 데스크에 맡겨 주세요',
  null,
  null,
  '도착 전에 전화 부탁드립니다',
  null,
];

/** Returns today's orders: one per public building, and one whose address cannot be found. */
export function buildSeedOrders(companyId: string): Order[] {
  const readyOrders = PUBLIC_BUILDINGS.map(({name, address, position}, index) =>
    buildOrder({
      ...position,
      companyId,
      label: name,
      address,
      // No subscriber number starts with 0000.
      phoneNumber: `010-0000-${1001 + index}`,
      instructions: INSTRUCTIONS[index % INSTRUCTIONS.length],
      // Without an end, no stop is late when the seed is dispatched in the evening.
      ...(index % 8 === 1 && {windowStart: '09:00'}),
    }),
  );
  const orderWithoutLocation = buildOrder({
    companyId,
    label: '새봄약국',
    address: '서초역 근처 새봄빌딩',
    lat: null,
    lng: null,
    status: 'needs_location',
  });
  return [...readyOrders, orderWithoutLocation];
}
