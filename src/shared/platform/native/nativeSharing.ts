import {CachesDirectoryPath, writeFile} from '@dr.pogodin/react-native-fs';
import Clipboard from '@react-native-clipboard/clipboard';
import {Linking} from 'react-native';
import Share from 'react-native-share';
import type {SharingAdapter} from '../adapters';

export const nativeSharing: SharingAdapter = {
  async shareFile({fileName, mimeType, base64}) {
    // The share library's file provider covers no other private directory.
    const filePath = `${CachesDirectoryPath}/${fileName.replace(/[/#?%]/g, '')}`;
    await writeFile(filePath, base64, 'base64');
    await Share.open({
      url: encodeURI(`file://${filePath}`),
      type: mimeType,
      failOnCancel: false,
    });
  },

  async shareText(text) {
    await Share.open({message: text, failOnCancel: false});
  },

  async copyText(text) {
    Clipboard.setString(text);
  },

  openUrl: url => Linking.openURL(url),
};
