import {mapValues} from 'es-toolkit';
import {readFileSync} from 'node:fs';
import {LIBRARY_LICENSES} from './libraryLicenses';

function readManifest(directory) {
  return JSON.parse(readFileSync(`${directory}/package.json`, 'utf8'));
}

it('LIBRARY_LICENSES has the licence of each installed dependency', () => {
  const installedLicenses = mapValues(
    readManifest('.').dependencies,
    (_version, name) => readManifest(`node_modules/${name}`).license,
  );

  expect(LIBRARY_LICENSES).toEqual(installedLicenses);
});
