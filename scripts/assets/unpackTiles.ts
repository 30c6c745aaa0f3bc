import {range} from 'es-toolkit';
import {createHash} from 'node:crypto';
import {existsSync} from 'node:fs';
import {readFile, rm} from 'node:fs/promises';
import path from 'node:path';
import pLimit from 'p-limit';
import {FileSource, PMTiles, tileIdToZxy, type Entry} from 'pmtiles';
import {object, string} from 'yup';
import type {TileMetadata} from '../../map/basemap/tileMetadata';
import {writeOutputFile} from './writeOutputFile';

const MAX_CONCURRENT_WRITES = 16;
const HTML_TAG = /<[^>]*>/g;

const archiveMetadataSchema = object({attribution: string().required()});

/** Returns the tile entries of the directory at `offset` and of its leaf directories. */
async function listTileEntries(
  archive: PMTiles,
  offset: number,
  length: number,
): Promise<Entry[]> {
  const header = await archive.getHeader();
  const entries = await archive.cache.getDirectory(
    archive.source,
    offset,
    length,
    header,
  );
  const nestedEntries = await Promise.all(
    entries.map(entry =>
      entry.runLength > 0
        ? [entry]
        : listTileEntries(
            archive,
            header.leafDirectoryOffset + entry.offset,
            entry.length,
          ),
    ),
  );
  return nestedEntries.flat();
}

/** An entry stands for `runLength` consecutive tiles with the same content. */
async function writeTiles(
  archive: PMTiles,
  {tileId, runLength}: Entry,
  outputDirectory: string,
): Promise<void> {
  const tile = await archive.getZxy(...tileIdToZxy(tileId));
  if (!tile) {
    throw new Error(
      `The archive lists tileId (${tileId}) but has no data for it`,
    );
  }
  for (const id of range(tileId, tileId + runLength)) {
    const tilePath = path.join(
      outputDirectory,
      `${tileIdToZxy(id).join('/')}.pbf`,
    );
    await writeOutputFile(tilePath, Buffer.from(tile.data));
  }
}

/** Planetiler writes the attribution as HTML links. */
async function readAttribution(archive: PMTiles): Promise<string> {
  const {attribution} = await archiveMetadataSchema.validate(
    await archive.getMetadata(),
  );
  return attribution.replace(HTML_TAG, '').replaceAll('&copy;', '©');
}

async function readUnpackedSha256(
  metadataPath: string,
): Promise<string | null> {
  return existsSync(metadataPath)
    ? JSON.parse(await readFile(metadataPath, 'utf8')).archiveSha256
    : null;
}

/** Writes `z/x/y.pbf` files, since `file://` has no range requests. An unchanged archive is skipped. */
export async function unpackTiles(
  archivePath: string,
  outputDirectory: string,
): Promise<void> {
  const archiveBytes = await readFile(archivePath);
  const archiveSha256 = createHash('sha256').update(archiveBytes).digest('hex');
  const metadataPath = path.join(outputDirectory, 'metadata.json');
  if ((await readUnpackedSha256(metadataPath)) === archiveSha256) {
    return;
  }

  await rm(outputDirectory, {recursive: true, force: true});
  const archive = new PMTiles(
    new FileSource(new File([archiveBytes], archivePath)),
  );
  const {rootDirectoryOffset, rootDirectoryLength, minZoom, maxZoom} =
    await archive.getHeader();
  const entries = await listTileEntries(
    archive,
    rootDirectoryOffset,
    rootDirectoryLength,
  );
  await pLimit(MAX_CONCURRENT_WRITES).map(entries, entry =>
    writeTiles(archive, entry, outputDirectory),
  );

  // Written last, so that an interrupted run is repeated.
  const metadata: TileMetadata = {
    minZoom,
    maxZoom,
    attribution: await readAttribution(archive),
    archiveSha256,
  };
  await writeOutputFile(metadataPath, JSON.stringify(metadata));
}
