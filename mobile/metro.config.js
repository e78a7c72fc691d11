const { getSentryExpoConfig } = require('@sentry/react-native/metro');

// Expo's own config, plus the ids by which Sentry matches a bundle to its source map.
const config = getSentryExpoConfig(__dirname, { includeWebReplay: false });

// Babel's import transform, React Native's default, makes 300 KB less bytecode than Expo's.
config.transformer.getTransformOptions = async (_entryFiles, { platform }) => ({
  transform: { experimentalImportSupport: platform === 'web', inlineRequires: false },
});

// Metro caches a file with its settings inlined, so a build would ship those of the build before.
config.cacheVersion = JSON.stringify(
  Object.entries(process.env)
    .filter(([name]) => name.startsWith('EXPO_PUBLIC_'))
    .sort(),
);

module.exports = config;
