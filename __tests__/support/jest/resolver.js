const resolveWithReanimated = require('react-native-reanimated/jest/resolver');

// Jest always adds the "node" export condition. That gives Firestore its gRPC transport, but the
// Node build of Auth lacks getReactNativePersistence, so Auth resolves to its React Native build.
module.exports = function resolveModule(request, options) {
  const conditions =
    request === '@firebase/auth'
      ? ['react-native', 'require', 'default']
      : options.conditions;
  return resolveWithReanimated(request, {...options, conditions});
};
