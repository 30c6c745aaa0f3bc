import {base64} from '@scure/base';
import type {SharingAdapter} from '../adapters';

export const webSharing: SharingAdapter = {
  async shareFile(file) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(
      new Blob([new Uint8Array(base64.decode(file.base64))], {
        type: file.mimeType,
      }),
    );
    link.download = file.fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  },

  copyText: text => navigator.clipboard.writeText(text),

  async openUrl(url) {
    window.open(url, '_blank', 'noopener');
  },
};
