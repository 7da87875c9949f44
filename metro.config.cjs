const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('geodata');

// On the web a module runs when it is first used, so that the page does not start by running them all.
const { getTransformOptions } = config.transformer;
config.transformer.getTransformOptions = async (entryPoints, options, ...rest) => {
  const { transform } = await getTransformOptions(entryPoints, options, ...rest);
  return { transform: { ...transform, inlineRequires: options.platform === 'web' } };
};

module.exports = config;
