const { fork } = require('node:child_process');
const { once } = require('node:events');
const { join } = require('node:path');

/** One real proxy on the invented sample serves every test. It ends when jest does. */
module.exports = async function startBackend() {
  const backend = fork(require.resolve('./backend-process.ts'), {
    cwd: join(__dirname, '../../..'),
    execArgv: ['--import', 'tsx'],
  });
  const [url] = await Promise.race([once(backend, 'message'), once(backend, 'exit')]);
  if (typeof url !== 'string') throw new Error('The proxy did not start.');
  process.env.TEST_PROXY_URL = url;
  backend.unref();
  backend.channel.unref();
};
