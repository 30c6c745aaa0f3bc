import {base64} from '@scure/base';
import type {FilePickerAdapter, PickedFile} from '../adapters';

function toPickedFile(file: File): PickedFile {
  return {
    fileName: file.name,
    sizeBytes: file.size,
    readBase64: async () =>
      base64.encode(new Uint8Array(await file.arrayBuffer())),
  };
}

export const webFilePicker: FilePickerAdapter = {
  pickSpreadsheet: () =>
    new Promise(resolve => {
      const input = document.createElement('input');
      input.type = 'file';
      input.accept = '.xlsx,.xls,.csv,.tsv,.txt';
      input.onchange = () =>
        resolve(input.files?.length ? toPickedFile(input.files[0]) : null);
      input.oncancel = () => resolve(null);
      input.click();
    }),
};
