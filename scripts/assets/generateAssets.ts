import {cp} from 'node:fs/promises';

/** Writes the files under generated/ that the web and phone builds bundle. */
export async function generateAssets(): Promise<void> {
  await cp('assets/brand/icon.svg', 'generated/public/favicon.svg');
}
