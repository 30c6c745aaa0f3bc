import {getLoopbackUrl} from '@dev/emulators/ports';
import {readTestPorts} from '@dev/emulators/readPorts';
import {defineConfig} from '@playwright/test';
import {findChromiumPath} from './scripts/process/prerequisites';

export default defineConfig({
  testDir: 'e2e',
  outputDir: '.cache/playwright',
  reporter: 'list',
  // Software WebGL and the emulators already use two cores.
  workers: 1,
  retries: process.env.CI ? 1 : 0,
  timeout: 240_000,
  expect: {timeout: 30_000},
  use: {
    baseURL: getLoopbackUrl(readTestPorts().web),
    actionTimeout: 30_000,
    launchOptions: {
      executablePath: findChromiumPath(),
      // No name resolves, so neither the browser nor a library can contact another host.
      args: ['--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1'],
    },
  },
  projects: [
    {
      name: 'e2e',
      testMatch: '**/*.spec.ts',
      use: {locale: 'en-US', viewport: {width: 1440, height: 900}},
    },
    {
      name: 'screenshots',
      testMatch: '**/*.screenshots.ts',
      use: {locale: 'ko-KR', viewport: {width: 390, height: 844}},
    },
  ],
});
