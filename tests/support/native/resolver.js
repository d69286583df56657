const resolveForReactNative = require('@react-native/jest-preset/jest/resolver');

// Firebase's React Native build needs a device's networking, so the tests load its Node build.
// The fixtures' Admin SDK needs the Node build of uuid.
const NODE_PACKAGES = /^((firebase(-admin)?|uuid)(\/|$)|@firebase\/|@grpc\/)/;

module.exports = (request, options) =>
    NODE_PACKAGES.test(request)
        ? options.defaultResolver(request, { ...options, conditions: ['node', 'require', 'default'] })
        : resolveForReactNative(request, options);
