const fs = require('node:fs');

/** Compiles global.css to NativeWind's runtime data, as Metro does for a phone. */
module.exports = async function compileStyles() {
  process.env.NATIVEWIND_OS = 'ios';
  const {
    cssToReactNativeRuntime,
  } = require('react-native-css-interop/css-to-rn');
  const processor = require('postcss')([require('tailwindcss')()]);
  const {css} = await processor.process(fs.readFileSync('global.css', 'utf8'), {
    from: 'global.css',
  });
  const styles = cssToReactNativeRuntime(css, {
    inlineRem: 16,
    grouping: ['^group(/.*)?'],
    ignorePropertyWarningRegex: ['^--tw-'],
  });
  fs.mkdirSync('.cache', {recursive: true});
  fs.writeFileSync('.cache/nativewind.json', JSON.stringify(styles));
};
