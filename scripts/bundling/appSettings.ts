import type {AppSettings} from '@/shared/api/appSettings';
import {existsSync} from 'node:fs';
import {mkdir, writeFile} from 'node:fs/promises';

const ENVIRONMENT_FILE = '.env';

export function parseAppSettings(
  environment: Record<string, string | undefined>,
): AppSettings {
  function readSetting(name: string): string {
    const value = environment[name]?.trim();
    if (!value) {
      throw new Error(
        `${name} is not set: add it to ${ENVIRONMENT_FILE}, as in .env.example.`,
      );
    }
    return value;
  }

  const firebase = {
    apiKey: readSetting('GILOG_FIREBASE_API_KEY'),
    projectId: readSetting('GILOG_FIREBASE_PROJECT_ID'),
    appId: readSetting('GILOG_FIREBASE_APP_ID'),
  };
  const webUrl = readSetting('GILOG_WEB_URL');
  if (!webUrl.startsWith('https://')) {
    throw new Error(`GILOG_WEB_URL (${webUrl}) must start with https://.`);
  }
  return {firebase, webUrl: new URL(webUrl).origin};
}

/** Writes the settings that the production entry points import, from the environment and `.env`. */
export async function writeAppSettings(): Promise<void> {
  if (existsSync(ENVIRONMENT_FILE)) {
    process.loadEnvFile(ENVIRONMENT_FILE);
  }
  const settings = parseAppSettings(process.env);
  await mkdir('generated', {recursive: true});
  await writeFile('generated/appSettings.json', JSON.stringify(settings));
}
