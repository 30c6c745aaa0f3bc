jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

const {configure} = require('@testing-library/react-native');
const reanimated = require('react-native-reanimated');

const IGNORED_LIBRARY_MESSAGES = [
  // NativeWind reads a deprecated export.
  'ImageBackground is deprecated',
  // The bottom sheet finds no native view under Jest.
  "Couldn't find the scrollable node handle",
  // Emulator responses and timers update the app at any time.
  'was not wrapped in act',
  // A test runs two apps in one process.
  'configured linking in multiple places',
];

for (const level of ['warn', 'error']) {
  const printMessage = console[level];
  console[level] = (message, ...args) => {
    if (
      !IGNORED_LIBRARY_MESSAGES.some(text => String(message).includes(text))
    ) {
      printMessage(message, ...args);
    }
  };
}

reanimated.setUpTests();
// @gorhom/bottom-sheet triggers one "Dependencies should only be used on the web" warning per hook.
reanimated.configureReanimatedLogger({
  level: reanimated.ReanimatedLogLevel.error,
});

// NativeWind skips component registration when NODE_ENV is "test".
require('react-native-css-interop/dist/runtime/components');
require('react-native-css-interop').StyleSheet.registerCompiled(
  require('../../../.cache/nativewind.json'),
);

configure({asyncUtilTimeout: 30_000});
