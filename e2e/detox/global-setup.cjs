const startDetox = require('detox/runners/jest/globalSetup');
const startBackend = require('../../test/native/support/start-backend.cjs');

module.exports = () => Promise.all([startDetox(), startBackend()]);
