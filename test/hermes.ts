import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';
import { transformAsync } from '@babel/core';
import { build } from 'esbuild';
import { PROJECT_ROOT } from '../scripts/data-dir';

/** hermes-engine-cli has no entry point: it is a set of programs, one for each system. */
const PROGRAM = {
  'linux-x64': 'linux64-bin/hermes',
  'darwin-x64': 'osx-bin/hermes',
  'darwin-arm64': 'osx-bin/hermes',
  'win32-x64': 'win64-bin/hermes.exe',
}[`${process.platform}-${process.arch}` as string];

/** False on systems that Hermes is not published for, such as Linux on Arm. */
export const hasHermes = PROGRAM !== undefined;

const OUTPUT_MARK = 'output:';

/** What React Native adds to the bare VM, as far as pure code needs it. The clock has whole milliseconds. */
const HOST_GLOBALS = `
  globalThis.console = { log: print, info: print, warn: print, error: print };
  globalThis.performance = { now: Date.now };`;

async function compile(entryFile: string): Promise<string> {
  const contents = `
    import run from ${JSON.stringify(resolve(entryFile))};
    Promise.resolve(JSON.parse(globalThis.inputJson))
      .then(run)
      .then((value) => ({ value }), (error) => ({ error: String(error?.stack ?? error) }))
      .then((outcome) => print('${OUTPUT_MARK}' + JSON.stringify(outcome)));`;
  const { outputFiles } = await build({
    stdin: { contents, resolveDir: PROJECT_ROOT },
    tsconfig: join(PROJECT_ROOT, 'tsconfig.json'),
    define: { 'process.env.NODE_ENV': '"production"' },
    supported: { 'dynamic-import': false },
    target: 'es2020',
    bundle: true,
    write: false,
  });
  const result = await transformAsync(outputFiles[0]!.text, {
    filename: 'bundle.js',
    cwd: PROJECT_ROOT,
    babelrc: false,
    configFile: false,
    compact: false,
    presets: [
      // This VM is older than the app's, and needs the profile that also compiles classes away.
      [
        'module:@react-native/babel-preset',
        { unstable_transformProfile: 'default', enableBabelRuntime: false, dev: false },
      ],
    ],
  });
  return result!.code!;
}

/**
 * Calls the default export of a TypeScript file with `input` on a real Hermes VM, and gives what it returns
 * or resolves to. Both travel as JSON. What it logs goes to standard error.
 */
export async function runOnHermes<Output>(entryFile: string, input: unknown = null): Promise<Output> {
  if (!hasHermes) throw new Error(`Hermes is not published for ${process.platform} on ${process.arch}.`);
  const hermes = createRequire(import.meta.url).resolve(`hermes-engine-cli/${PROGRAM}`);
  const dir = await mkdtemp(join(tmpdir(), 'hermes-'));
  try {
    const script = join(dir, 'script.js');
    const inputLine = `globalThis.inputJson = ${JSON.stringify(JSON.stringify(input))};`;
    await writeFile(script, [HOST_GLOBALS, inputLine, await compile(entryFile)].join('\n'));
    const { stdout } = await promisify(execFile)(hermes, ['-O', '-w', script], { maxBuffer: Infinity });

    const lines = stdout.split('\n').filter(Boolean);
    const output = lines.findLast((line) => line.startsWith(OUTPUT_MARK));
    for (const line of lines) if (line !== output) console.error(line);
    if (!output) throw new Error(`${entryFile} never finished on Hermes.`);
    const { value, error } = JSON.parse(output.slice(OUTPUT_MARK.length)) as {
      value: Output;
      error?: string;
    };
    if (error !== undefined) throw new Error(`${entryFile} failed on Hermes: ${error}`);
    return value;
  } finally {
    await rm(dir, { recursive: true });
  }
}
