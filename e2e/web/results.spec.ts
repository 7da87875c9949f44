import { quarterKey } from '@/domain/quarter';
import { sampleDistricts } from '../../dev/sample/city';
import { sampleNewestQuarter } from '../../dev/sample/transactions';
import { FLAT, HOUSE } from '../../test/invented-rows';
import { expect, test } from './support/fixtures';
import { KIKUMORI, NERIMA_SEARCHED, onlyRows, panelOf } from './support/steps';

test('a merged pin opens up when tapped, and shaded ground opens its district', async ({ page, app }) => {
  await page.goto(NERIMA_SEARCHED.replace('zoom=14', 'zoom=8'));
  const count = await app.resultCount();
  await expect.poll(app.pins).toMatchObject([{ count, isMerged: true }]);
  await page.getByTestId('pin').tap();
  await expect(page.getByTestId('pin').nth(1)).toBeAttached();

  await page.goto(NERIMA_SEARCHED.replace('zoom=14', 'zoom=17'));
  await app.resultCount();
  await page.touchscreen.tap(40, 300);
  await expect(page).toHaveURL(/\/area\/13120\/./);
});

test('an Area list runs newest first, and marks the quarters that are still filling', async ({
  page,
  app,
}) => {
  await page.goto(`${KIKUMORI}?types=land`);
  await expect(panelOf(page)).toContainText('Still filling from');
  await app.textOf('transaction-row');
  const quarters = (await app.texts('transaction-row')).map((row) => /\d{4} Q\d/.exec(row)[0]);
  expect(new Set(quarters).size).toBeGreaterThan(1);
  expect(quarters).toEqual([...quarters].sort().reverse());
});

test("the municipality's name opens the list of all its districts", async ({ page, app }) => {
  await page.goto(KIKUMORI);
  await app.press('open-municipality');
  await expect(page.getByRole('heading', { level: 1 })).toContainText('練馬区');
  const listed = await app.textOf('area-count');
  await app.returnToMap();
  expect(await app.textOf('result-count')).toBe(listed);
});

test('a period that runs past the records says so', async ({ page }) => {
  const [newest, next] = [quarterKey(sampleNewestQuarter()), quarterKey(sampleNewestQuarter() + 1)];
  for (const [query, note] of [
    [`from=${newest}&to=${next}`, `Not published yet: Tokyo 東京都 (${next.replace('Q', ' Q')}).`],
    [`from=${next}&to=${next}`, 'Nothing has been published for this period.'],
    ['category=02&from=2019Q1&to=2019Q4', 'Contract prices begin in 2021.'],
  ]) {
    await page.goto(`${NERIMA_SEARCHED}&${query}`);
    await expect(page.getByTestId('result-notes')).toHaveText(note);
  }
});

test.describe('in a market of a few odd sales', () => {
  const quiet = sampleDistricts()
    .filter(({ ward }) => ward.code === '13120')
    .map(({ name }) => name)
    .filter((name) => name !== '菊森')
    .slice(0, 6);
  const rows = [
    FLAT,
    FLAT,
    {
      ...HOUSE,
      TradePrice: '90000000000',
      Area: '9999',
      Frontage: '9999.9',
      BuildingYear: '戦前',
      Structure: '石造',
    },
    { ...FLAT, TradePrice: '非公開' },
    { ...FLAT, DistrictName: '未来の丘' },
    { ...FLAT, DistrictName: '' },
    ...quiet.map((DistrictName, index) => ({ ...FLAT, DistrictName, Area: String(60 + index * 5) })),
  ];
  test.use({ backendOptions: { rows: onlyRows(rows) } });

  test('a smaller or empty result says why', async ({ page, app }) => {
    const notes = page.getByTestId('result-notes');
    await page.goto(NERIMA_SEARCHED);
    expect(await app.resultCount()).toBe(11);
    await expect(notes).toContainText('1 sale with no readable price or period');

    await page.goto(`${NERIMA_SEARCHED}&floorPlans=2LDK`);
    await expect(notes).toContainText('1 sale with no record of a field that you filter by');

    await app.choose('Land');
    await expect(notes).toContainText('The filter removed all 11 sales.');
    await expect(page.getByTestId('pin')).toHaveCount(0);
    await expect.poll(app.shadingColours).toEqual([]);
  });

  test('ground with no sales opens its municipality, which offers five years', async ({ page, app }) => {
    await page.goto('/?lat=35.64&lng=139.63&zoom=16&municipalities=13112');
    await expect(page.getByTestId('result-notes')).toContainText('No sales were reported');
    await page.touchscreen.tap(100, 300);
    await expect(page.getByRole('heading', { level: 1 })).toContainText('世田谷区');
    await app.choose('Widen to five years');
    await expect(page).toHaveURL(/\/area\/13112\?from=\d{4}Q\d&to=/);
  });

  test('a pin for fewer than five sales is fainter', async ({ page }) => {
    const pill = (count) => page.getByTestId('pin').getByText(count, { exact: true }).first().locator('..');
    await page.goto(NERIMA_SEARCHED.replace('zoom=14', 'zoom=8'));
    await expect(pill('11')).toHaveCSS('opacity', '1');
    await page.goto(NERIMA_SEARCHED.replace('zoom=14', 'zoom=13'));
    await expect(pill('1')).toHaveCSS('opacity', '0.75');
  });

  test('when most districts share a colour, one tap switches to quantiles', async ({ page, app }) => {
    await page.goto(NERIMA_SEARCHED);
    await app.choose('Switch to quantiles');
    await expect(page).toHaveURL(/scaleType=quantile/);
    await expect(page.getByText('Switch to quantiles')).toBeHidden();
  });

  test('a mixed list leads with each type, and bounds are never shown as measurements', async ({
    page,
    app,
  }) => {
    await page.goto(KIKUMORI);
    await expect(page.getByTestId('type-summary')).toHaveText([
      /Condominium.*2 sales.*¥32M/,
      /building.*1 sale.*¥90B/,
    ]);
    await expect(page.getByTestId('area-avg')).toHaveText('at most ¥15,387,879');

    await page.getByTestId('transaction-row').filter({ hasText: 'or more' }).click();
    const expected = {
      landArea: '2,000 m² or more',
      frontage: '50 m or more',
      pricePerSqm: 'at most ¥45,000,000',
      buildingYear: 'pre-war',
      structure: '石造',
    };
    for (const [field, text] of Object.entries(expected))
      expect(await app.textOf(`detail-${field}`)).toBe(text);
  });

  test('districts with no place on the map stay reachable, each under its own name', async ({
    page,
    app,
  }) => {
    await page.goto('/area/13120/未来の丘');
    await app.see('This district is not located on the map');
    await app.returnToMap();
    const choices = page.getByTestId('district-choice');
    await app.pressPin('No district given and 1 more: 2 transactions');
    await expect(choices).toHaveCount(2);
    await choices.filter({ hasText: 'No district given' }).click();
    await expect(page.getByTestId('area-count')).toHaveText('1 transaction');
  });
});
