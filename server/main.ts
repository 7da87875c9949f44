import { isMainThread, parentPort, Worker } from 'node:worker_threads';
import { DEFAULT_TIMINGS } from './timings';

/**
 * V8 sizes a heap by the machine, and on a large one lets garbage take the process past 500 MB. Only a
 * worker's heap can be sized without a command-line flag, so the server runs in one.
 */
const HEAP = { maxYoungGenerationSizeMb: 24, maxOldGenerationSizeMb: 384 };
const STOP_WITHIN_MS = DEFAULT_TIMINGS.patienceMs + 3000;
const MAX_UNWRITTEN_BYTES = 16 * 2 ** 20;

function startWorker() {
  const { argv, stdout } = process;
  const worker = new Worker(import.meta.filename, {
    argv: argv.slice(2),
    resourceLimits: HEAP,
    stdout: true,
  });
  worker.on('exit', (code) => (process.exitCode = code));

  // When the log's disk is full, lines are lost and the server carries on.
  stdout.on('error', () => {});
  worker.stdout.on('data', (lines: Buffer) => {
    if (stdout.writableLength < MAX_UNWRITTEN_BYTES) stdout.write(lines);
  });

  // Signals reach only this thread. Until the worker asks for them, they end the process at once.
  worker.once('message', () => {
    for (const signal of ['SIGINT', 'SIGTERM']) {
      process.once(signal, () => {
        worker.postMessage(signal);
        setTimeout(() => worker.terminate(), STOP_WITHIN_MS).unref();
      });
    }
  });
}

const nextSignal = () =>
  new Promise<string>((resolve) => parentPort!.once('message', resolve).postMessage('pass signals on'));

if (isMainThread) {
  startWorker();
} else {
  const { runCommand } = await import('./commands');
  await runCommand(process.argv.slice(2), import.meta.dirname, nextSignal).catch((error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  });
}
