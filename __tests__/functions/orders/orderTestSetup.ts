import {generateId} from '@domain/model/generateId';
import {readStoredDocument} from '@tests/support/database';
import {createTestClient} from '@tests/support/testClient';
import {createTestCompany} from '@tests/support/testCompany';

export const SERVICE_DATE = '2027-03-02';
export const UNKNOWN_ADDRESS = '경기 성남시 분당구 정자일로 95';
export const PIN = {lat: 37.3595, lng: 127.1052};
export const LIBRARY_POSITION = {lat: 37.4839, lng: 127.0844};
export const FIELDS = {
  label: '열린도서관',
  address: '서울 강남구 일원로 115',
  serviceDate: SERVICE_DATE,
  phoneNumber: null,
  instructions: null,
  windowStart: null,
  windowEnd: null,
};

export function readOrder(orderId) {
  return readStoredDocument('orders', orderId);
}

/** Returns a new test company, its admin's `callApi`, and `createOrder`, which returns the stored order. */
export async function createOrderTestContext() {
  const testCompany = await createTestCompany();
  const {callApi} = await createTestClient(testCompany.admin);

  async function createOrder(overrides) {
    const request = {...FIELDS, orderId: generateId(), ...overrides};
    await callApi('createOrder', request);
    return readOrder(request.orderId);
  }

  return {...testCompany, callApi, createOrder};
}
