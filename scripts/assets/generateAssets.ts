import {existsSync} from 'node:fs';
import {cp} from 'node:fs/promises';
import {buildMapPage} from './buildMapPage';

/** The operator supplies this archive; the repository has only the overview. */
const STREET_ARCHIVE_PATH = 'assets/map/streets.pmtiles';
const OVERVIEW_ARCHIVE_PATH = 'assets/map/overview.pmtiles';

/** Writes the files under generated/ that the web and phone builds bundle. */
export async function generateAssets(): Promise<void> {
  await cp('assets/brand/icon.svg', 'generated/public/favicon.svg');
  await buildMapPage(
    existsSync(STREET_ARCHIVE_PATH)
      ? STREET_ARCHIVE_PATH
      : OVERVIEW_ARCHIVE_PATH,
    'generated/public/map',
  );
}
