import { startBackend } from '../../../dev/backend';

const { url, close } = await startBackend({ origin: 'sample' });
process.once('disconnect', close).send!(url);
