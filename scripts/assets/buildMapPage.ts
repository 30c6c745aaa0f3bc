import {build} from 'esbuild';
import path from 'node:path';
import {unpackTiles} from './unpackTiles';

/** Writes the map page, its fonts and the tiles of `archivePath`. */
export async function buildMapPage(
  archivePath: string,
  outputDirectory: string,
): Promise<void> {
  await build({
    entryPoints: ['map/index.html', 'map/main.ts'],
    outdir: outputDirectory,
    bundle: true,
    minify: true,
    // A page on file:// cannot load a module script.
    format: 'iife',
    target: ['es2022', 'ios15'],
    loader: {'.html': 'copy', '.svg': 'dataurl', '.woff2': 'file'},
    assetNames: '[name]',
  });
  await unpackTiles(archivePath, path.join(outputDirectory, 'tiles'));
}
