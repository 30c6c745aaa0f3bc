import {pick} from 'es-toolkit';
import {context, type BuildContext} from 'esbuild';
import {mkdir, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {dependencies} from '../../package.json';

const EXTERNAL_PACKAGES = ['firebase-admin', 'firebase-functions'] as const;

/** Writes a deployable functions package. The caller watches or disposes the returned context. */
export async function bundleFunctions(
  entryPoint: string,
  outputDirectory: string,
): Promise<BuildContext<{metafile: true}>> {
  const manifest = {
    name: 'gilog-functions',
    private: true,
    main: 'index.js',
    // The emulator loads no function if this is a range.
    engines: {node: '24'},
    dependencies: pick(dependencies, EXTERNAL_PACKAGES),
  };
  await mkdir(outputDirectory, {recursive: true});
  await writeFile(
    path.join(outputDirectory, 'package.json'),
    JSON.stringify(manifest, null, 2),
  );

  const buildContext = await context({
    entryPoints: [entryPoint],
    outfile: path.join(outputDirectory, manifest.main),
    bundle: true,
    metafile: true,
    platform: 'node',
    target: 'node24',
    external: [...EXTERNAL_PACKAGES],
  });
  await buildContext.rebuild();
  return buildContext;
}
