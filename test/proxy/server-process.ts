import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { mkdir, open, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { packageServer } from '../../scripts/build/package-server';
import { writeCodeIndex } from './code-index';

/** Lays `dir` out like `dist/`, with an empty web app. Gives the server's file. */
export async function buildServer(dir: string, municipalityCodes: readonly string[]): Promise<string> {
  await mkdir(join(dir, 'web'), { recursive: true });
  await writeCodeIndex(join(dir, 'codes'), municipalityCodes);
  await packageServer(dir, join(dir, 'codes'));
  return join(dir, 'server.js');
}

/** Gives a function that signals the child and waits for its exit code. */
export function stopperOf(child: ChildProcess) {
  const exit = once(child, 'exit');
  return async (signal: NodeJS.Signals = 'SIGTERM') => {
    child.kill(signal);
    await exit;
    return child.exitCode;
  };
}

/** Runs a command until it logs the address that it listens at. Rejects with its output if it ends first. */
export async function startServerProcess(command: string[], env: Record<string, string>, logPath: string) {
  const log = await open(logPath, 'w');
  const child = spawn(command[0]!, command.slice(1), {
    env: { NODE_ENV: 'production', PORT: '0', ...env },
    stdio: ['ignore', log.fd, log.fd],
  });
  const stop = stopperOf(child);
  await log.close();

  const output = () => readFile(logPath, 'utf8');
  while (child.exitCode === null && child.signalCode === null) {
    const [, url] = /listening at (http:[\d/.:]+)/.exec(await output()) ?? [];
    if (url) return { url, output, stop };
    await sleep(20);
  }
  throw new Error(`The server ended with code ${child.exitCode}: ${await output()}`);
}
