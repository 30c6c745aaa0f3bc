import {decryptText, encryptText, generateKey} from './cipher';

const key = generateKey();

it('decryptText returns the encrypted text', () => {
  expect(
    decryptText(encryptText('서울 37.5', key, 'driver-1'), key, 'driver-1'),
  ).toBe('서울 37.5');
});

it('encryptText uses a new nonce for each call', () => {
  expect(encryptText('37.5', key, 'driver-1')).not.toBe(
    encryptText('37.5', key, 'driver-1'),
  );
});

it('decryptText rejects another ownerId', () => {
  expect(() =>
    decryptText(encryptText('37.5', key, 'driver-1'), key, 'driver-2'),
  ).toThrow('tag');
});

it('decryptText rejects another key', () => {
  expect(() =>
    decryptText(
      encryptText('37.5', key, 'driver-1'),
      generateKey(),
      'driver-1',
    ),
  ).toThrow('tag');
});

it('decryptText rejects an unknown version byte', () => {
  expect(() => decryptText('AgAA', key, 'driver-1')).toThrow(
    'ciphertext version (2) must be 1',
  );
});
