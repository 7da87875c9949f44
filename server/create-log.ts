import { pino, type Logger } from 'pino';

const BATCH_MS = 20;

/** JSON lines on standard output, in batches: a write for each request would slow every reply. */
export function createLog(level: string): Logger {
  let lines = '';
  function flush() {
    process.stdout.write(lines);
    lines = '';
  }
  function write(line: string) {
    if (!lines) setTimeout(flush, BATCH_MS);
    lines += line;
  }
  return pino({ level }, { write });
}
