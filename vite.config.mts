import path from 'node:path';
import tailwindcss from 'tailwindcss';
import {defineConfig} from 'vite';
import {createWorkletsPlugin} from './scripts/bundling/workletsPlugin.mts';

const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.jsx',
  '.web.js',
  '.tsx',
  '.ts',
  '.jsx',
  '.mjs',
  '.js',
  '.json',
];
const jsx = {runtime: 'automatic', importSource: 'nativewind'} as const;
// React Native libraries publish JSX in .js files.
const moduleTypes = {'.js': 'jsx'} as const;

export default defineConfig(({mode}) => {
  const define = {global: 'globalThis', __DEV__: String(mode !== 'production')};
  return {
    root: path.resolve('web'),
    publicDir: path.resolve('generated/public'),
    cacheDir: path.resolve('.cache/vite'),
    define,
    plugins: [createWorkletsPlugin()],
    oxc: {jsx},
    css: {postcss: {plugins: [tailwindcss()]}},
    resolve: {
      extensions,
      tsconfigPaths: true,
      alias: [{find: /^react-native$/, replacement: 'react-native-web'}],
    },
    optimizeDeps: {
      rolldownOptions: {
        resolve: {extensions},
        moduleTypes,
        transform: {jsx, define},
        plugins: [createWorkletsPlugin()],
      },
    },
    build: {
      outDir: path.resolve('dist/web'),
      emptyOutDir: true,
      assetsInlineLimit: 0,
      rolldownOptions: {moduleTypes, checks: {moduleLevelDirective: false}},
    },
  };
});
