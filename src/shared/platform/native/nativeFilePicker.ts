import {readFile, unlink} from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import type {FilePickerAdapter} from '../adapters';

async function readDocumentBase64(uri: string): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{uri, fileName: 'import'}],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  }
  const base64 = await readFile(copy.localUri, 'base64');
  await unlink(copy.localUri);
  return base64;
}

export const nativeFilePicker: FilePickerAdapter = {
  async pickSpreadsheet() {
    try {
      // types.csv is an array on Android.
      const [document] = await pick({
        type: [types.xlsx, types.xls, types.csv, types.plainText].flat(),
      });
      return {
        fileName: document.name ?? '',
        sizeBytes: document.size ?? 0,
        readBase64: () => readDocumentBase64(document.uri),
      };
    } catch (error) {
      if (
        isErrorWithCode(error) &&
        error.code === errorCodes.OPERATION_CANCELED
      ) {
        return null;
      }
      throw error;
    }
  },
};
