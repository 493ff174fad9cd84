const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// A module then runs when first used, so start-up pays only for what Today needs. Phones keep Expo's
// default, because reanimated, which only they load, fails when its modules run out of order.
config.transformer.getTransformOptions = async (_entryPoints, { platform }) => ({
  transform: { experimentalImportSupport: true, inlineRequires: platform === 'web' },
});

module.exports = config;
