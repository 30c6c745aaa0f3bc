import {
  ACCESSIBLE,
  getGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import {nativeSecureStorage} from './nativeSecureStorage';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
      'AccessibleAfterFirstUnlockThisDeviceOnly',
  },
  STORAGE_TYPE: {AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth'},
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(async () => ({service: 'key'})),
}));

it('stores a secret that is readable while the phone is locked', async () => {
  await nativeSecureStorage.writeSecret('key', 'secret');

  expect(setGenericPassword).toHaveBeenCalledWith('key', 'secret', {
    service: 'key',
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
  });
});

it('rejects if the keychain did not store the secret', async () => {
  setGenericPassword.mockResolvedValueOnce(false);

  await expect(
    nativeSecureStorage.writeSecret('key', 'secret'),
  ).rejects.toThrow('did not store');
});

it.each([
  [{password: 'secret'}, 'secret'],
  [false, null],
])('reads the credentials %j as %s', async (credentials, expectedSecret) => {
  getGenericPassword.mockResolvedValueOnce(credentials);

  expect(await nativeSecureStorage.readSecret('key')).toBe(expectedSecret);
});

it('does not report a read error as a missing secret', async () => {
  getGenericPassword.mockRejectedValueOnce(new Error('locked'));

  await expect(nativeSecureStorage.readSecret('key')).rejects.toThrow('locked');
});
