import {parseGeocoderUrl} from '@functions/geocoding/parseGeocoderUrl';
import {existsSync} from 'node:fs';
import {copyFile, mkdir, readFile, rm} from 'node:fs/promises';
import {parseEnv} from 'node:util';
import {runCommand} from '../process/runCommand';
import {bundleFunctions} from './bundleFunctions';
import {importVite} from './importVite';

// Each function writes one production bundle under dist/ and returns the paths of its sources.

const FUNCTIONS_ENVIRONMENT_FILE = 'functions/.env';

const HERMES_DIRECTORIES: Partial<Record<NodeJS.Platform, string>> = {
  linux: 'linux64-bin',
  darwin: 'osx-bin',
  win32: 'win64-bin',
};

export async function buildWeb(): Promise<string[]> {
  const sourcePaths: string[] = [];
  const {build} = await importVite();
  await build({
    logLevel: 'error',
    plugins: [
      {
        name: 'collect-sources',
        buildEnd() {
          sourcePaths.push(...this.getModuleIds());
        },
      },
    ],
  });
  return sourcePaths;
}

/** The Firebase CLI reads `.env` from the deployed directory. An invalid setting fails the build. */
async function copyFunctionsEnvironment(
  outputDirectory: string,
): Promise<void> {
  if (!existsSync(FUNCTIONS_ENVIRONMENT_FILE)) {
    return;
  }
  const settings = parseEnv(await readFile(FUNCTIONS_ENVIRONMENT_FILE, 'utf8'));
  parseGeocoderUrl(settings.GEOCODER_URL);
  await copyFile(FUNCTIONS_ENVIRONMENT_FILE, `${outputDirectory}/.env`);
}

export async function buildFunctions(): Promise<string[]> {
  const outputDirectory = 'dist/functions';
  await rm(outputDirectory, {recursive: true, force: true});
  const buildContext = await bundleFunctions(
    'functions/src/index.ts',
    outputDirectory,
  );
  const {metafile} = await buildContext.rebuild();
  await buildContext.dispose();
  await copyFunctionsEnvironment(outputDirectory);
  return Object.keys(metafile.inputs);
}

/** Also compiles the bundle with Hermes, which rejects syntax that a phone cannot run. */
export async function buildPhoneBundle(
  platform: 'android' | 'ios',
): Promise<string[]> {
  const bundlePath = `dist/${platform}/index.js`;
  const sourceMapPath = `${bundlePath}.map`;
  await mkdir(`dist/${platform}`, {recursive: true});
  await runCommand('react-native', [
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);
  await runCommand(
    `node_modules/hermes-compiler/hermesc/${HERMES_DIRECTORIES[process.platform]}/hermesc`,
    ['-w', '-emit-binary', '-out', `dist/${platform}/index.hbc`, bundlePath],
  );
  const sourceMap: {sections: {map: {sources: string[]}}[]} = JSON.parse(
    await readFile(sourceMapPath, 'utf8'),
  );
  return sourceMap.sections.flatMap(section => section.map.sources);
}
