import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {registerCleanup} from './cleanup';

/** Returns an empty directory that is deleted after the test. */
export async function createTemporaryDirectory() {
  const directory = await mkdtemp(path.join(tmpdir(), 'gilog-test-'));
  registerCleanup(() => rm(directory, {recursive: true, force: true}));
  return directory;
}
