import {transformAsync} from '@babel/core';
import type {Plugin} from 'vite';

const SCRIPT_FILE = /\.[jt]sx?$/;
const DEPENDENCY_FILE = /\/(node_modules|\.cache)\//;
const WORKLET_PACKAGE =
  /node_modules\/(@gorhom\/bottom-sheet|react-native-(reanimated|worklets|gesture-handler|drawer-layout))\//;
const WORKLET_CODE =
  /['"]worklet['"]|react-native-(reanimated|gesture-handler|worklets)['"]/;

function containsWorklets(filename: string, code: string): boolean {
  const isCandidate =
    !DEPENDENCY_FILE.test(filename) || WORKLET_PACKAGE.test(filename);
  return isCandidate && SCRIPT_FILE.test(filename) && WORKLET_CODE.test(code);
}

/** Reanimated hooks get their dependency lists from the worklets Babel plugin, on the web too. */
export function createWorkletsPlugin(): Plugin {
  return {
    name: 'worklets',
    async transform(code, id) {
      const [filename] = id.split('?');
      if (!containsWorklets(filename, code)) {
        return null;
      }
      const result = await transformAsync(code, {
        filename,
        configFile: false,
        babelrc: false,
        sourceMaps: true,
        parserOpts: {plugins: ['jsx', 'typescript']},
        plugins: [['react-native-worklets/plugin', {omitNativeOnlyData: true}]],
      });
      return result?.code ? {code: result.code, map: result.map} : null;
    },
  };
}
