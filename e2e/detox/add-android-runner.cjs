// Adds Detox's test runner to the prebuilt Android project, so that the app's own config need not know of it.
const { join } = require('node:path');
const withDetox = require('@config-plugins/detox').default;
const { getConfig } = require('expo/config');
const { compileModsAsync } = require('expo/config-plugins');

const projectRoot = join(__dirname, '../..');
const { exp } = getConfig(projectRoot, { skipPlugins: true });
compileModsAsync(withDetox(exp), { projectRoot, platforms: ['android'] });
