import { pino, type Logger } from 'pino';

const MAX_UNWRITTEN_BYTES = 16 * 2 ** 20;

/**
 * JSON lines on standard output, written once for each turn of the event loop. When they cannot be written
 * they are lost, and the server carries on: pino's own destination would hang it on a full disk.
 */
export function createLog(level: string): Logger {
  const { stdout } = process;
  let lines = '';
  function flush() {
    if (lines && stdout.writableLength < MAX_UNWRITTEN_BYTES) stdout.write(lines);
    lines = '';
  }
  function write(line: string) {
    if (!lines) setImmediate(flush);
    lines += line;
  }
  stdout.on('error', () => {});
  process.on('exit', flush);
  return pino({ level }, { write });
}
