import {createTemporaryDirectory} from '@tests/support/temporaryDirectory';
import {existsSync, readFileSync} from 'node:fs';
import {writeAppLinkFiles} from './writeAppLinkFiles';

const CERTIFICATE_SHA256 = Array(32).fill('AB').join(':');

describe('writeAppLinkFiles', () => {
  it('associates the Android app by its upper-case fingerprint', async () => {
    const directory = await createTemporaryDirectory();

    await writeAppLinkFiles(
      {GILOG_ANDROID_CERT_SHA256: CERTIFICATE_SHA256.toLowerCase()},
      directory,
    );

    expect(
      JSON.parse(readFileSync(`${directory}/assetlinks.json`)),
    ).toMatchObject([
      {
        target: {
          package_name: 'kr.gilog.app',
          sha256_cert_fingerprints: [CERTIFICATE_SHA256],
        },
      },
    ]);
  });

  it('associates the iOS app with invite links only', async () => {
    const directory = await createTemporaryDirectory();

    await writeAppLinkFiles({GILOG_APPLE_TEAM_ID: 'ABCDE12345'}, directory);

    expect(
      JSON.parse(readFileSync(`${directory}/apple-app-site-association`))
        .applinks.details,
    ).toEqual([
      {appIDs: ['ABCDE12345.kr.gilog.app'], components: [{'/': '/invite/*'}]},
    ]);
  });

  it('deletes the file of a setting that is now empty', async () => {
    const directory = await createTemporaryDirectory();
    await writeAppLinkFiles({GILOG_APPLE_TEAM_ID: 'ABCDE12345'}, directory);

    await writeAppLinkFiles({GILOG_APPLE_TEAM_ID: ''}, directory);

    expect(existsSync(`${directory}/apple-app-site-association`)).toBe(false);
  });

  it('names a malformed setting', async () => {
    const directory = await createTemporaryDirectory();

    await expect(
      writeAppLinkFiles({GILOG_ANDROID_CERT_SHA256: 'AB:CD'}, directory),
    ).rejects.toThrow(
      'GILOG_ANDROID_CERT_SHA256 (AB:CD) must be 32 hexadecimal bytes separated by colons.',
    );
  });
});
