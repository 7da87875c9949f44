import { execFile } from 'node:child_process';
import { cp, mkdtemp, readFile, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { PROJECT_ROOT } from '../../scripts/data-dir';
import { EXPO_CLI } from '../../scripts/expo-cli';

const run = promisify(execFile);

/** The files of the checkout that `.easignore` lets through, by git's reading of its rules. */
export async function uploadedFiles(root: string): Promise<string[]> {
  const gitDir = await mkdtemp(join(tmpdir(), 'price-map-git-'));
  await run('git', ['init', '--bare', gitDir]);
  const list = ['ls-files', '-z', '--others', `--exclude-from=${join(PROJECT_ROOT, '.easignore')}`];
  const { stdout } = await run('git', [`--git-dir=${gitDir}`, '--work-tree=.', ...list], { cwd: root });
  await rm(gitDir, { recursive: true });
  return stdout.split('\0').filter(Boolean);
}

/** What EAS would get, but for the geography, in a temporary folder with none of this machine's settings. */
export async function copyProject() {
  const dir = await mkdtemp(join(tmpdir(), 'price-map-phones-'));
  for (const file of await uploadedFiles(PROJECT_ROOT)) {
    if (!file.startsWith('generated/')) await cp(join(PROJECT_ROOT, file), join(dir, file));
  }
  await symlink(join(PROJECT_ROOT, 'node_modules'), join(dir, 'node_modules'), 'junction');
  const { PATH, HOME, TMPDIR } = process.env;
  return {
    dir,
    read: (file: string) => readFile(join(dir, file), 'utf8'),
    expo: (command: string, settings = {}) =>
      run(process.execPath, [EXPO_CLI, ...command.split(' ')], {
        cwd: dir,
        env: { PATH, HOME, TMPDIR, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...settings },
      }),
    remove: () => rm(dir, { recursive: true }),
  };
}
