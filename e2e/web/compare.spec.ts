import type { Page } from '@playwright/test';
import { cumsum, groups, mean, range, sort } from 'd3-array';
import type { MlitRow } from '@/domain/mlit-row';
import { readRecording, recordingsDir } from '../../dev/recordings';
import { expectAccessible } from './support/axe';
import { expect, test } from './support/fixtures';

const CONDOMINIUM = '中古マンション等';
const TWO_YEARS = 'from=2024Q2&to=2026Q1';
const QUARTER_2026_Q1 = 2026 * 4;

const shown = (page: Page, testID: string) => page.getByTestId(testID).filter({ visible: true });
const cellsOf = (page: Page, row: string) => shown(page, `compare-${row}`).getByRole('cell');

test.describe('on real sales', () => {
  /** Chuo, Koto, Setagaya, Katsushika and Komae. Five years of all Tokyo would keep the proxy busy for long. */
  const MUNICIPALITIES = ['13102', '13108', '13112', '13122', '13219'];
  const recorded: Record<number, MlitRow[]> = {};
  const tokyoIn = (quarter: number) =>
    (recorded[quarter] ??= readRecording(recordingsDir(), '13', quarter).filter((row) =>
      MUNICIPALITIES.includes(row.MunicipalityCode!),
    ));
  test.use({
    backendOptions: {
      origin: 'recordings',
      rows: (prefecture, quarter) => (prefecture === '13' ? tokyoIn(quarter) : []),
    },
  });

  // Figures are worked out here from the recorded replies, with none of the app's code.
  const flatsOfLast = (quarters: number, isWanted: (row: MlitRow) => boolean) =>
    range(quarters).flatMap((back) =>
      tokyoIn(QUARTER_2026_Q1 - back).filter(
        (row) => row.PriceCategory === '不動産取引価格情報' && row.Type === CONDOMINIUM && isWanted(row),
      ),
    );
  const perSqm = (row: MlitRow) => Math.round(Number(row.TradePrice) / Number(row.Area));
  const medianOf = (rows: MlitRow[]) => sort(rows.map(perSqm))[Math.floor((rows.length - 1) / 2)]!;
  /** In per cent, by the method in docs/comparing.md. */
  function riseOf(flats: MlitRow[]): number {
    const halves = (rows: MlitRow[]) =>
      [false, true].map((isLater) =>
        sort(rows.filter((row) => row.Period! >= '2023年第4四半期' === isLater).map(perSqm)),
      );
    const isMatched = (rows: MlitRow[]) => halves(rows).every(({ length }) => length > 0);
    const alike = (rows: MlitRow[], yearDigits: number) =>
      groups(
        rows,
        (row) =>
          `${Math.floor(Math.log(Number(row.Area)) / Math.log(1.5))} ${row.BuildingYear!.slice(0, yearDigits)}`,
      ).map(([, group]) => group);
    const byYear = alike(
      flats.filter((row) => row.BuildingYear?.trim()),
      4,
    );
    const byDecade = alike(byYear.filter((group) => !isMatched(group)).flat(), 3);
    const ratios = [...byYear, ...byDecade]
      .map(halves)
      .flatMap(([earlier = [], later = []]) => {
        const [m = 0, n = 0] = sort([earlier.length, later.length]);
        const atRank = (prices: number[], rank: number) => {
          const at = ((rank + 0.5) * prices.length) / m;
          return Math.sqrt(prices[Math.floor(at)]! * prices[Math.ceil(at) - 1]!);
        };
        return range(m).map((rank) => ({
          ratio: atRank(later, rank) / atRank(earlier, rank),
          weight: n / (m + n),
        }));
      })
      .sort((a, b) => a.ratio - b.ratio);
    const weights = cumsum(ratios, ({ weight }) => weight);
    return (ratios[weights.findIndex((soFar) => soFar >= weights.at(-1)! / 2)]!.ratio - 1) * 100;
  }
  function short(yen: number) {
    const rounded = Number(yen.toPrecision(3));
    return rounded >= 1e6 ? `¥${rounded / 1e6}M` : `¥${rounded / 1e3}k`;
  }

  test("Setagaya's three cheapest districts for condominiums are four taps from a search", async ({
    app,
    page,
  }) => {
    await app.showArea({ lat: 35.646, lng: 139.64, zoom: 13 });
    await app.search();
    await app.press('open-ranking');
    await app.choose('Setagaya-ku');
    await app.choose('Condominium');
    await app.press('reverse-order');

    const flats = flatsOfLast(8, (row) => row.MunicipalityCode === '13112');
    const districts = groups(flats, (row) => row.DistrictName).filter(([, rows]) => rows.length >= 5);
    const cheapest = sort(districts, ([, rows]) => mean(rows, perSqm)).slice(0, 3);
    async function expectCheapest() {
      for (const [index, [name, rows]] of cheapest.entries()) {
        await expect(shown(page, 'ranked-district').nth(index)).toContainText(
          ` ${name} Setagaya-ku 世田谷区 ${short(mean(rows, perSqm)!)}/m² ${rows.length} sales`,
          { useInnerText: true },
        );
      }
    }
    await expectCheapest();
    await expect(page).toHaveURL(/order=ascending/);
    await page.reload();
    await expectCheapest();
  });

  test('how 豊洲 and 勝どき moved over five years is five taps from a search', async ({ app, page }) => {
    await app.showArea({ lat: 35.655, lng: 139.787, zoom: 15 });
    await app.search();
    await app.press('open-ranking');
    for (const name of [/^Compare \w+ 勝どき$/, /^Compare \w+ 豊洲$/]) {
      const toggle = page.getByRole('checkbox', { name });
      await app.eventually(async () => {
        await shown(page, 'ranking').evaluate((list) => list.scrollBy(0, 500));
        expect(await toggle.count()).toBe(1);
      });
      await toggle.click();
    }
    await app.press('open-compare');
    await app.choose('Widen to five years');

    const names = ['勝どき', '豊洲'];
    const flats = flatsOfLast(20, (row) => names.includes(row.DistrictName!));
    const both = names.map((name) => flats.filter((row) => row.DistrictName === name));
    const inQuarter = (rows: MlitRow[], period: string) =>
      short(medianOf(rows.filter((row) => row.Period === period)));
    await expect(cellsOf(page, 'count')).toHaveText(both.map(({ length }) => String(length)));
    await expect(cellsOf(page, 'median')).toHaveText(both.map((rows) => short(medianOf(rows))));
    for (const [index, rows] of both.entries()) {
      const [first, last] = [inQuarter(rows, '2021年第2四半期'), inQuarter(rows, '2026年第1四半期')];
      expect(await shown(page, 'trend-chart').getAttribute('aria-label')).toContain(
        `${names[index]}, 2021 Q2: ${first}, 2026 Q1 · Still filling: ${last}`,
      );
      await expect(cellsOf(page, 'change').nth(index)).toContainText(`+${Math.round(riseOf(rows))}%`);
    }

    await app.choose('Show by year');
    await app.choose('Show figures');
    for (const [index, year] of range(2021, 2027).entries()) {
      const sold = both.map((rows) => rows.filter((row) => row.Period!.startsWith(String(year))));
      await expect(shown(page, 'trend-step').nth(index).getByRole('cell')).toHaveText(
        sold.map((rows) => new RegExp(`^${short(medianOf(rows))}.*\\D${rows.length} sales$`)),
      );
    }
  });

  test("東金町's condominiums are about flat, with a caution about their medians", async ({ app, page }) => {
    await page.goto(`/area/13122/東金町?${TWO_YEARS}&view=trend`);
    await app.choose('Condominium');
    await expect(shown(page, 'area-change')).toHaveText('+3%');
    await expect(shown(page, 'mix-caution')).toContainText('Different kinds of property sold');
  });
});

test.describe('on invented sales', () => {
  /** Each quarter: 菊森 keeps its prices while its mix turns over, 清滝川 is 20% dearer from 2025 Q2, 小春町 barely sells. */
  function rows(prefecture: string, quarter: number): MlitRow[] {
    if (prefecture !== '13' || quarter > QUARTER_2026_Q1) return [];
    const isLate = quarter > QUARTER_2026_Q1 - 4;
    const sold = (count: number, DistrictName: string, millions: number, area: number, built?: number) =>
      Array<MlitRow>(count).fill({
        PriceCategory: '不動産取引価格情報',
        MunicipalityCode: '13120',
        DistrictName,
        Type: built ? CONDOMINIUM : '宅地(土地)',
        TradePrice: String(millions * 1e6),
        Area: String(area),
        BuildingYear: built ? `${built}年` : '',
        Period: `${Math.floor(quarter / 4)}年第${(quarter % 4) + 1}四半期`,
      });
    return [
      ...sold(isLate ? 1 : 6, '菊森', 30, 20, 2022),
      ...sold(isLate ? 6 : 1, '菊森', 35, 70, 1985),
      ...sold(isLate ? 3 : 1, '菊森', 40, 200),
      ...sold(3, '清滝川', isLate ? 60 : 50, 50, 2010),
      ...sold(quarter % 4 === 0 ? 1 : 0, '小春町', 200, 50, 2010),
    ];
  }
  test.use({ backendOptions: { rows } });

  test('a shifting mix at constant prices is no change, on the map or in the ranking', async ({
    app,
    page,
  }) => {
    await page.goto('/?lat=35.745&lng=139.62&zoom=12&municipalities=13120');
    await app.resultCount();
    await app.press('open-colouring');
    await app.choose('Price change');
    await expectAccessible(page);
    await app.returnToMap();
    await expect(shown(page, 'legend-note')).toHaveText(
      '2025 Q2 – 2026 Q1 against 2024 Q2 – 2025 Q1, from 96 similar sales. No colour: 1 district with too few.',
    );
    await expect(shown(page, 'legend-class').nth(2)).toHaveAccessibleName(/^−(\d+)% – \+\1%$/);

    await app.press('open-ranking');
    await expect(shown(page, 'ranked-district')).toHaveText([
      /清滝川.*\+20%24 similar/,
      /菊森\D*0%72 similar/,
    ]);
    await expect(shown(page, 'unranked-district')).toHaveText([/小春町.*—/]);
    await app.choose('Price');
    await expect(shown(page, 'unranked-district')).toHaveText([/小春町.*¥4M\/m²2 sales/]);
    await app.choose('Sales');
    await expect(shown(page, 'ranked-district')).toHaveText([/菊森/, /清滝川/]);
    await expectAccessible(page);
  });

  test('an Area list narrows to a type and back, sorts, and draws its charts, by keyboard', async ({
    page,
  }) => {
    const key = (role: 'radio' | 'button', name: string | RegExp) =>
      page.getByTestId('panel').getByRole(role, { name, exact: true }).press('Space');
    const firstRow = shown(page, 'transaction-row').first();
    await page.goto('/area/13120/菊森');
    await expect(firstRow).toContainText('2026 Q1');
    await expect(shown(page, 'recent-median')).toHaveText('¥35M');
    await expect(shown(page, 'period-median')).toHaveText('¥30M');
    await expect(shown(page, 'mix-caution')).toBeVisible();
    await expectAccessible(page);

    for (const [sortKey, price] of Object.entries({ Price: 40, 'Unit price': 30, Area: 40, Age: 30 })) {
      await key('radio', sortKey);
      await expect(firstRow).toContainText(`¥${price},000,000`);
    }
    await key('button', /reverse the order/);
    await expect(firstRow).toContainText('built 1985');

    await key('button', /^Land 16 sales/);
    await expect(shown(page, 'area-count')).toHaveText('16 transactions');
    await key('radio', 'Spread');
    await expect(page.getByText('The spread needs 20 sales of one type, and this has 16.')).toBeVisible();
    await key('button', 'All types');
    await expect(shown(page, 'histogram')).toHaveAccessibleName(
      /^56 sales by price per m²; ¥500k – ¥600k: 28 sales/,
    );
    await expectAccessible(page);

    await key('radio', 'Trend');
    await expect(shown(page, 'area-change')).toHaveText('0%');
    await key('radio', 'Land');
    await key('button', 'Show figures');
    await expect(shown(page, 'trend-step')).toHaveText([
      /^2024—3 sales/,
      /^2025 · Still filling¥200k/,
      /^2026 · Still filling—3 sales/,
    ]);
    await expectAccessible(page);
  });

  test('Compare takes districts from a list and by name, and keeps them in its link', async ({
    app,
    page,
  }) => {
    await page.goto('/area/13120/菊森?types=condominium');
    await app.press('area-compare');
    await app.press('add-district');
    await page.keyboard.type('清滝川');
    await shown(page, 'place').first().click();
    await expect(cellsOf(page, 'change')).toHaveText([/^0%/, /^\+20%/]);
    await expectAccessible(page);

    await expect(page).toHaveURL((url) => url.searchParams.get('districts') === '13120/菊森,13120/清滝川');
    await page.reload();
    await expect(cellsOf(page, 'count')).toHaveText(['56', '24']);
    await page.getByRole('button', { name: /^Remove .*菊森/ }).click();
    await expect(cellsOf(page, 'count')).toHaveText(['24']);
  });

  test('a broken Compare link keeps what it can, and a fifth district is refused', async ({ app, page }) => {
    await page.goto('/compare?districts=nonsense,13120/菊森,99999/x,13120,13120/清滝川,13120/小春町');
    await app.see('Part of this link could not be used');
    await app.see('There is no such municipality');
    await expect(shown(page, 'compared-district')).toHaveCount(4);
    await expect(shown(page, 'add-district')).toHaveCount(0);
    await expect(cellsOf(page, 'count')).toHaveText(['56', '82', '24']);
  });

  test('offline, Compare shows cached quarters and marks the rest', async ({ app, page }) => {
    await page.goto('/compare?districts=13120/菊森');
    await expect(cellsOf(page, 'count')).toHaveText(['56']);
    await app.goOffline();
    await app.choose('Widen to five years');
    await expect(cellsOf(page, 'count')).toHaveText(['56 (partial)']);
    await app.choose('Show figures');
    await expect(shown(page, 'trend-step').nth(3)).toHaveText('2024—Not loaded');
    await expect(shown(page, 'trend-step').nth(4)).toContainText('28 sales');
  });
});
