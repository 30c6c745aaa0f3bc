import {unlink} from '@dr.pogodin/react-native-fs';
import {keepLocalCopy, pick} from '@react-native-documents/picker';
import {nativeFilePicker} from './nativeFilePicker';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  readFile: async uri => `content of ${uri}`,
  unlink: jest.fn(),
}));
jest.mock('@react-native-documents/picker', () => ({
  types: {
    xlsx: 'xlsx',
    xls: 'xls',
    csv: ['text/csv', 'text/comma-separated-values'],
    plainText: 'text/plain',
  },
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  isErrorWithCode: error => 'code' in error,
  pick: jest.fn(async () => [
    {uri: 'content://orders', name: 'orders.csv', size: 42},
  ]),
  keepLocalCopy: jest.fn(async () => [
    {status: 'success', localUri: 'file:///copy'},
  ]),
}));

const readPickedFile = async () =>
  (await nativeFilePicker.pickSpreadsheet()).readBase64();

it("flattens Android's array of CSV types", async () => {
  await nativeFilePicker.pickSpreadsheet();

  expect(pick).toHaveBeenCalledWith({
    type: [
      'xlsx',
      'xls',
      'text/csv',
      'text/comma-separated-values',
      'text/plain',
    ],
  });
});

it('reads a local copy and deletes it', async () => {
  expect(await readPickedFile()).toBe('content of file:///copy');
  expect(unlink).toHaveBeenCalledWith('file:///copy');
});

it('resolves to null if the user cancels', async () => {
  pick.mockRejectedValueOnce({code: 'OPERATION_CANCELED'});

  expect(await nativeFilePicker.pickSpreadsheet()).toBeNull();
});

it('rejects with the reason if the copy fails', async () => {
  keepLocalCopy.mockResolvedValueOnce([
    {status: 'error', copyError: 'no space'},
  ]);

  await expect(readPickedFile()).rejects.toThrow('no space');
});
