import { mkdtemp, readdir, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, it, onTestFinished } from 'vitest';
import { replaceFolder } from './replace-folder';

it('keeps the old folder until the new one is whole, and leaves no draft behind', async () => {
  const parent = await mkdtemp(join(tmpdir(), 'replace-'));
  onTestFinished(() => rm(parent, { recursive: true }));
  const dir = join(parent, 'geo');
  await replaceFolder(dir, (draft) => writeFile(join(draft, 'first'), ''));

  const broken = replaceFolder(dir, async (draft) => {
    await writeFile(join(draft, 'half'), '');
    throw new Error('interrupted');
  });
  await expect(broken).rejects.toThrow('interrupted');
  expect(await readdir(dir)).toEqual(['first']);

  await replaceFolder(dir, (draft) => writeFile(join(draft, 'second'), ''));
  expect(await readdir(parent, { recursive: true })).toEqual(['geo', join('geo', 'second')]);
});
