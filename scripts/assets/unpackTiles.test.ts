import {createTemporaryDirectory} from '@tests/support/temporaryDirectory';
import {
  existsSync,
  globSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import {unpackTiles} from './unpackTiles';

const ARCHIVE_PATH = 'assets/map/overview.pmtiles';

describe('unpackTiles', () => {
  it('writes every tile of the archive', async () => {
    const directory = await createTemporaryDirectory();

    await unpackTiles(ARCHIVE_PATH, directory);

    expect(globSync('*/*/*.pbf', {cwd: directory})).toHaveLength(764);
  });

  it("writes the archive's zoom range and attribution", async () => {
    const directory = await createTemporaryDirectory();

    await unpackTiles(ARCHIVE_PATH, directory);

    expect(
      JSON.parse(readFileSync(`${directory}/metadata.json`)),
    ).toMatchObject({
      minZoom: 4,
      maxZoom: 10,
      attribution:
        '© OpenMapTiles © OpenStreetMap contributors · GeoNames · Natural Earth',
    });
  });

  it('skips an archive that is already unpacked', async () => {
    const directory = await createTemporaryDirectory();
    await unpackTiles(ARCHIVE_PATH, directory);
    rmSync(`${directory}/10/873/396.pbf`);

    await unpackTiles(ARCHIVE_PATH, directory);

    expect(existsSync(`${directory}/10/873/396.pbf`)).toBe(false);
  });

  it('deletes the tiles of another archive', async () => {
    const directory = await createTemporaryDirectory();
    writeFileSync(`${directory}/metadata.json`, '{"archiveSha256":"other"}');
    writeFileSync(`${directory}/stale.pbf`, '');

    await unpackTiles(ARCHIVE_PATH, directory);

    expect(existsSync(`${directory}/stale.pbf`)).toBe(false);
  });
});
