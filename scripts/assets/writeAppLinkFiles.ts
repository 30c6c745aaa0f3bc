import {rm} from 'node:fs/promises';
import path from 'node:path';
import {object, string} from 'yup';
import {writeOutputFile} from './writeOutputFile';

const APPLICATION_ID = 'kr.gilog.app';

const settingsSchema = object({
  GILOG_ANDROID_CERT_SHA256: string()
    .trim()
    .uppercase()
    .matches(/^[\dA-F]{2}(:[\dA-F]{2}){31}$/, {
      message:
        '${path} (${value}) must be 32 hexadecimal bytes separated by colons.',
      excludeEmptyString: true,
    }),
  GILOG_APPLE_TEAM_ID: string()
    .trim()
    .uppercase()
    .matches(/^[\dA-Z]{10}$/, {
      message: '${path} (${value}) must be 10 letters or digits.',
      excludeEmptyString: true,
    }),
});

function createAndroidAssociation(certificateSha256: string): object {
  return [
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: APPLICATION_ID,
        sha256_cert_fingerprints: [certificateSha256],
      },
    },
  ];
}

function createAppleAssociation(teamId: string): object {
  return {
    applinks: {
      details: [
        {
          appIDs: [`${teamId}.${APPLICATION_ID}`],
          components: [{'/': '/invite/*'}],
        },
      ],
    },
  };
}

/** A phone opens an https invite link in the app only if the site serves these files. Each is optional. */
export async function writeAppLinkFiles(
  environment: Record<string, string | undefined>,
  outputDirectory: string,
): Promise<void> {
  const settings = await settingsSchema.validate({...environment});
  await rm(outputDirectory, {recursive: true, force: true});
  if (settings.GILOG_ANDROID_CERT_SHA256) {
    await writeOutputFile(
      path.join(outputDirectory, 'assetlinks.json'),
      JSON.stringify(
        createAndroidAssociation(settings.GILOG_ANDROID_CERT_SHA256),
      ),
    );
  }
  if (settings.GILOG_APPLE_TEAM_ID) {
    await writeOutputFile(
      path.join(outputDirectory, 'apple-app-site-association'),
      JSON.stringify(createAppleAssociation(settings.GILOG_APPLE_TEAM_ID)),
    );
  }
}
