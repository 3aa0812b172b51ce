require('tsx/cjs');
const { getDefaultConfig } = require('expo/metro-config');

const { validateApiUrl } = require('./plugins/validate-api-url');

// Not in app.config.ts: expo-widgets reads that with NODE_ENV=production during a debug build too.
if (process.env.NODE_ENV === 'production') validateApiUrl(process.env.EXPO_PUBLIC_API_URL);

const config = getDefaultConfig(__dirname);
// The extension of the bundled content files.
config.resolver.assetExts.push('txt');
// Evaluates each module on first use, so startup does not load the screens that are not shown.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});
module.exports = config;
