import { describe, expect, it } from 'vitest';
import { A_HOUSE, askerOf, inventSales, NEWEST, placedSales, pointOf } from '../../../test/invented-market';
import { Estimator } from './estimator';
import { runInSlices } from './steps';

function* until(isDone) {
  while (!isDone()) yield;
  return 'finished';
}

describe('work in slices', () => {
  it('lets timers fire while it runs', async () => {
    let hasFired = false;
    setTimeout(() => (hasFired = true), 20);
    expect(await runInSlices(until(() => hasFired))).toBe('finished');
  });

  it('stops once it is cancelled', async () => {
    await expect(
      runInSlices(
        until(() => false),
        AbortSignal.timeout(20),
      ),
    ).rejects.toThrow('cancelled');
  });

  it('gives the same estimate after others were dropped halfway', async () => {
    const rows = inventSales(A_HOUSE, 60);
    const { sales, districts } = placedSales(rows);
    const estimator = new Estimator(sales, districts, NEWEST);
    for (let length = 1; length < 200; length += 7) {
      const dropped = estimator.estimate({ ...A_HOUSE, buildingYear: 1999 }, pointOf('a'));
      for (let step = 0; step < length; step++) dropped.next();
    }
    expect(await runInSlices(estimator.estimate(A_HOUSE, pointOf('d')))).toEqual(askerOf(rows)(A_HOUSE));
  });
});
