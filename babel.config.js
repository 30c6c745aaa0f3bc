const alias = require('./aliases');

const REACT_NATIVE_SOURCE = /node_modules[\\/]react-native[\\/]/;

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    ['module-resolver', {alias, cwd: __dirname}],
    '@babel/plugin-transform-export-namespace-from',
  ],
  overrides: [
    {
      // This preset also adds the worklets plugin. React Native's own JSX keeps React's runtime.
      presets: ['nativewind/babel'],
      exclude: filename => REACT_NATIVE_SOURCE.test(filename ?? ''),
    },
  ],
  env: {test: {plugins: ['@babel/plugin-transform-dynamic-import']}},
};
