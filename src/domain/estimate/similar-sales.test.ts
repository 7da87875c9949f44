import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { placedSales } from '../../../test/invented-market';
import { anyRow, FLAT, HOUSE } from '../../../test/invented-rows';
import { similarSales } from './similar-sales';

function similarTo(rows, row = 0) {
  const { sales, districts } = placedSales(rows);
  return similarSales(sales, districts, row);
}
const flats = (...changes) => changes.map((change) => ({ ...FLAT, DistrictName: 'a', ...change }));

describe('similar sales', () => {
  it('run from the most alike to the least, with an identical sale first and the sale itself left out', () => {
    const rows = flats(
      {},
      { DistrictName: 'h' },
      { BuildingYear: '1975年' },
      { DistrictName: 'b' },
      { Area: '60' },
      {},
    );
    expect(similarTo(rows)).toEqual([5, 4, 3, 2, 1]);
  });

  it('prefer a sale from about the same time', () => {
    expect(similarTo(flats({}, { Period: '2023年第4四半期' }, { Period: '2025年第4四半期' }))).toEqual([
      1, 2,
    ]);
  });

  it('match homes with homes and other premises with premises, within one type', () => {
    const rows = [...flats({}, { Use: '店舗' }, { Use: '住宅' }, { Use: '事務所' }), HOUSE];
    expect([0, 1, 4].map((row) => similarTo(rows, row))).toEqual([[2], [3], []]);
  });

  it('put a sale with no building year behind one built ten years apart', () => {
    expect(similarTo(flats({}, { BuildingYear: '1995年' }, { BuildingYear: '' }))).toEqual([1, 2]);
  });

  it('are ten different other sales whenever there are enough, whatever they fail to record', () => {
    const readable = { Type: '林地', Use: '', TradePrice: '1000000', Period: FLAT.Period };
    fc.assert(
      fc.property(fc.array(anyRow, { minLength: 1, maxLength: 30, size: 'max' }), (rows) => {
        const similar = similarTo(rows.map((row) => ({ ...row, ...readable })));
        expect(new Set(similar).size).toBe(Math.min(10, rows.length - 1));
        expect(similar).not.toContain(0);
      }),
    );
  });
});
