import {writeFile} from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import {nativeSharing} from './nativeSharing';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/caches',
  writeFile: jest.fn(),
}));
jest.mock('@react-native-clipboard/clipboard', () => ({}));
jest.mock('react-native-share', () => ({open: jest.fn()}));

const shareFile = fileName =>
  nativeSharing.shareFile({
    fileName,
    mimeType: 'application/zip',
    base64: 'UEs=',
  });

it('writes the file to the caches directory, without the characters that break its URL', async () => {
  await shareFile('a/b#c?100%.xlsx');

  expect(writeFile).toHaveBeenLastCalledWith(
    '/caches/abc100.xlsx',
    'UEs=',
    'base64',
  );
});

it('shares a percent-encoded file URL', async () => {
  await shareFile('12가 3456.xlsx');

  expect(Share.open).toHaveBeenLastCalledWith({
    url: 'file:///caches/12%EA%B0%80%203456.xlsx',
    type: 'application/zip',
    failOnCancel: false,
  });
});

it('shares text without failing on cancel', async () => {
  await nativeSharing.shareText('invite');

  expect(Share.open).toHaveBeenLastCalledWith({
    message: 'invite',
    failOnCancel: false,
  });
});
