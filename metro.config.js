const {getDefaultConfig} = require('@react-native/metro-config');
const {withSentryConfig} = require('@sentry/react-native/metro');

// Sentry stamps the bundle and its source map with the debug id that crash reports refer to.
module.exports = withSentryConfig(getDefaultConfig(__dirname));
