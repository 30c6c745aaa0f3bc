import {readFile, rm} from 'node:fs/promises';
import {runCommand} from '../process/runCommand';

const RESULTS_FILE = 'dist/jest-results.json';

interface JestResults {
  testResults: {name: string; status: string}[];
}

async function readFailedFiles(): Promise<string[]> {
  const {testResults}: JestResults = JSON.parse(
    await readFile(RESULTS_FILE, 'utf8'),
  );
  return testResults
    .filter(result => result.status === 'failed')
    .map(result => result.name);
}

/**
 * Runs the files of `projectNames` in parallel, then each failed file once more on its own: the
 * Firestore emulator can fail any write with CANCELLED while another client's listener disconnects.
 */
export async function runJest(projectNames: readonly string[]): Promise<void> {
  await rm(RESULTS_FILE, {force: true});
  try {
    await runCommand('jest', [
      '--json',
      `--outputFile=${RESULTS_FILE}`,
      '--selectProjects',
      ...projectNames,
    ]);
  } catch (error) {
    const failedFiles = await readFailedFiles();
    if (failedFiles.length === 0) {
      throw error;
    }
    console.log(
      `Running ${failedFiles.length} failed files again, one at a time.`,
    );
    await runCommand('jest', [
      '--runInBand',
      '--runTestsByPath',
      ...failedFiles,
    ]);
  }
}
