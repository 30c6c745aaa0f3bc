const {availableParallelism} = require('node:os');
const aliases = require('./aliases');

const ESM_PACKAGES = [
  '@noble',
  '@scure',
  'fast-check',
  'iconv-lite',
  'is-network-error',
  'jose',
  'nanoid',
  'p-limit',
  'p-retry',
  'pure-rand',
  'uuid',
  'yocto-queue',
];
const REACT_NATIVE_PACKAGES = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@gluestack-ui',
  '@gorhom',
  '@notifee',
  '@dr\\.pogodin',
  'nativewind',
  'lucide-react-native',
];
const NATIVE_ADAPTER_DIRECTORY = '<rootDir>/src/shared/platform/native/';

function ignorePackagesExcept(packagePatterns) {
  return [
    `node_modules/(?!(.*/node_modules/)?(${packagePatterns.join('|')})/)`,
  ];
}

const commonOptions = {
  roots: ['__tests__', 'dev', 'domain', 'functions', 'map', 'scripts', 'src'],
  cacheDirectory: '<rootDir>/.cache/jest',
  moduleNameMapper: Object.fromEntries(
    Object.entries(aliases).map(([alias, directory]) => [
      `^${alias}/(.*)$`,
      `<rootDir>/${directory}/$1`,
    ]),
  ),
};

const nodeOptions = {
  ...commonOptions,
  // A global lookup is slow in Jest's sandbox, and the optimiser makes millions.
  sandboxInjectedGlobals: ['Math'],
  setupFilesAfterEnv: ['./__tests__/support/cleanup.ts'],
  transform: {'\\.(ts|m?js)$': ['@swc/jest', {jsc: {target: 'es2022'}}]},
  transformIgnorePatterns: ignorePackagesExcept(ESM_PACKAGES),
};

/** `.test.ts` files run in plain Node; `.test.tsx` files and the native adapters run as React Native. */
module.exports = {
  testTimeout: 120_000,
  watchman: false,
  // The workers share one set of emulators. Screen tests retain memory, so a large worker is replaced.
  maxWorkers: Math.min(Math.max(2, availableParallelism() - 1), 4),
  workerIdleMemoryLimit: '1GB',
  // The process does not end by itself after a test has cut the Firebase SDK's connections.
  forceExit: true,
  projects: [
    {
      ...nodeOptions,
      displayName: 'node',
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: [
        NATIVE_ADAPTER_DIRECTORY,
        '\\.load\\.test\\.ts$',
      ],
    },
    {...nodeOptions, displayName: 'load', testMatch: ['**/*.load.test.ts']},
    {
      ...commonOptions,
      displayName: 'app',
      preset: '@react-native/jest-preset',
      testMatch: ['**/*.test.tsx', `${NATIVE_ADAPTER_DIRECTORY}**/*.test.ts`],
      resolver: './__tests__/support/jest/resolver.js',
      globalSetup: './__tests__/support/jest/compileStyles.js',
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: [
        './__tests__/support/jest/setupReactNative.js',
        './__tests__/support/cleanup.ts',
      ],
      moduleNameMapper: {
        ...commonOptions.moduleNameMapper,
        // Jest ignores the "react-native" main field; this selects the source that Metro bundles.
        '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
      },
      transform: {'\\.(jsx|mjs)$': 'babel-jest'},
      transformIgnorePatterns: ignorePackagesExcept([
        ...ESM_PACKAGES,
        ...REACT_NATIVE_PACKAGES,
      ]),
    },
  ],
};
