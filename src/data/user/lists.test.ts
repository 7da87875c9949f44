import { describe, expect, test, vi } from 'vitest';
import { BUILT_IN_COLOURING } from '@/domain/colouring';
import { NO_FILTER } from '@/domain/filter';
import { createPhone, DEVICES } from '../../../test/storage/devices';
import { everythingIn, FLAT, launch, notesIn, OTHER_FLAT } from '../../../test/storage/user-data-rig';
import { openUserData } from '../open-stores';
import { LimitError } from '../user-data-types';

describe.each(DEVICES)('lists on $device', ({ createDevice }) => {
  test('are newest first, and the same after a restart', async () => {
    const storage = createDevice();
    const app = await launch(storage);
    const [first, removed, last] = await Promise.all(
      ['Tokyo condos', 'b', '<b>駅近</b>'].map((name, ageMax) =>
        app.presets.add(name, { ...NO_FILTER, ageMax }),
      ),
    );
    await app.presets.remove(removed.id);
    await app.schemes.add('Seven', { ...BUILT_IN_COLOURING, classes: 7 });
    await Promise.all([FLAT, OTHER_FLAT].map((flat) => app.savedTransactions.save(flat.id, flat)));
    await app.savedTransactions.save(FLAT.id, FLAT, 'near station');

    expect(app.presets.get()).toEqual([last, first]);
    expect(app.savedTransactions.get()).toMatchObject([
      { snapshot: OTHER_FLAT, note: '' },
      { snapshot: FLAT, note: 'near station' },
    ]);
    expect(everythingIn(await launch(storage))).toEqual(everythingIn(app));
  });

  test('keep a note when the entry is saved again, and forget it once the entry is removed', async () => {
    const app = await launch(createDevice());
    await app.savedTransactions.save(FLAT.id, FLAT, 'sunny');
    await app.savedTransactions.save(FLAT.id, FLAT);
    expect(notesIn(app)).toEqual(['sunny']);
    await app.savedTransactions.remove(FLAT.id);
    expect(notesIn(app)).toEqual([]);
    await app.savedTransactions.save(FLAT.id, FLAT);
    expect(notesIn(app)).toEqual(['']);
  });
});

test.each([
  ['presets', 50, NO_FILTER],
  ['schemes', 20, BUILT_IN_COLOURING],
])('%s stop at %i, also when added at once or before the list is read', async (list, limit, value) => {
  const storage = createPhone();
  const app = await launch(storage);
  const adding = Array.from({ length: limit + 1 }, (_, index) => app[list].add(`No. ${index}`, value));
  await expect(adding.pop()).rejects.toBeInstanceOf(LimitError);
  const [first] = await Promise.all(adding);

  const restarted = await openUserData(storage);
  await expect(restarted[list].add('One more', value)).rejects.toBeInstanceOf(LimitError);
  await restarted[list].remove(first.id);
  await restarted[list].add('One more', value);
  expect(restarted[list].get()).toHaveLength(limit);
  await restarted.close();
});

test('a stored filter or colouring gains the defaults of fields that were added since', async () => {
  const storage = createPhone();
  const older = await launch(storage);
  await older.presets.add('Old', { types: ['land'] });
  await older.schemes.add('Old', { classes: 9 });
  const { presets, schemes } = await launch(storage);
  expect(presets.get()[0].value).toEqual({ ...NO_FILTER, types: ['land'] });
  expect(schemes.get()[0].value).toEqual({ ...BUILT_IN_COLOURING, classes: 9 });
});

test('a list tells its subscribers of a change at once, and is the same array until the next', async () => {
  const { savedTransactions } = await launch(createPhone());
  const onChange = vi.fn();
  const unsubscribe = savedTransactions.subscribe(onChange);
  const saving = savedTransactions.save(FLAT.id, FLAT);
  expect(onChange).toHaveBeenCalledOnce();
  expect(savedTransactions.get()).toHaveLength(1);
  expect(savedTransactions.get()).toBe(savedTransactions.get());
  unsubscribe();
  await saving;
  expect(onChange).toHaveBeenCalledOnce();
});

test('the platform is asked to keep the data only once a person has made something', async () => {
  const storage = { ...createPhone(), persist: vi.fn() };
  const app = await launch(storage);
  await app.settings.update({ language: 'en' });
  expect(storage.persist).not.toHaveBeenCalled();
  await app.savedTransactions.save(FLAT.id, FLAT);
  expect(storage.persist).toHaveBeenCalled();
});
