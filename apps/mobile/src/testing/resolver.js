// React Native and Reanimated each bring a resolver, and Jest takes only one.
const reactNative = require('@react-native/jest-preset/jest/resolver');
const reanimated = require('react-native-reanimated/jest/resolver');

module.exports = (request, options) =>
  reanimated(request, {
    ...options,
    defaultResolver: (path, passed) =>
      reactNative(path, { ...passed, defaultResolver: options.defaultResolver }),
  });
