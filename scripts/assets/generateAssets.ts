import {existsSync} from 'node:fs';
import {
  composeIconSvg,
  LOGO_LAYOUT,
  renderIcon,
  SQUARE_LAYOUT,
} from './brandIcon';
import {buildMapPage} from './buildMapPage';
import {writeAppLinkFiles} from './writeAppLinkFiles';
import {writeOutputFile} from './writeOutputFile';

/** The operator supplies this archive; the repository has only the overview. */
const STREET_ARCHIVE_PATH = 'assets/map/streets.pmtiles';
const OVERVIEW_ARCHIVE_PATH = 'assets/map/overview.pmtiles';
const APPLE_TOUCH_ICON_SIZE_PX = 180;

/** Writes the files under generated/ that the web and phone builds bundle. */
export async function generateAssets(): Promise<void> {
  await writeOutputFile(
    'generated/public/favicon.svg',
    composeIconSvg(LOGO_LAYOUT),
  );
  await writeOutputFile(
    'generated/public/apple-touch-icon.png',
    renderIcon(SQUARE_LAYOUT, APPLE_TOUCH_ICON_SIZE_PX).asPng(),
  );
  await writeAppLinkFiles(process.env, 'generated/public/.well-known');
  await buildMapPage(
    existsSync(STREET_ARCHIVE_PATH)
      ? STREET_ARCHIVE_PATH
      : OVERVIEW_ARCHIVE_PATH,
    'generated/public/map',
  );
}
