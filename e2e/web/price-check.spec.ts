import { range } from 'd3-array';
import { quarterOf } from '@/domain/quarter';
import { readRecording, recordingsDir } from '../../dev/recordings';
import { serveBlankTiles } from '../../test/chromium';
import { numberIn } from '../acceptance/driver';
import { expectAccessible } from './support/axe';
import { expect, test } from './support/fixtures';

const KIKUMORI = '/check?municipalityCode=13120&district=菊森';
const FLAT = `${KIKUMORI}&floorAreaSqm=70&buildingYear=2005`;

test('a listing typed as it is printed gets an estimate, a verdict and ten similar sales', async ({
  app,
  page,
}) => {
  await app.launch();
  await app.press('open-price-check');
  await expect(page.getByTestId('place-query')).toBeFocused();
  await expectAccessible(page);
  await page.keyboard.insertText('〒176-0012 東京都練馬区菊森２丁目３−４ 菊森ハイツ301');
  await page.keyboard.press('Enter');
  await app.type('floorAreaSqm', '７０㎡');
  await app.see('Still needed: building year.');
  await app.type('buildingYear', '平成17年3月');
  const millions = numberIn(await app.textOf('estimate'));
  const [low, high] = (await app.textOf('estimate-range')).split('–').map(numberIn);
  expect(low).toBeLessThan(millions);
  expect(high).toBeGreaterThan(millions);

  await app.type('askingPriceYen', `${millions * 200}万`);
  await app.see('The asking price is 100% above the estimate, and higher than the usual range.');
  await app.type('askingPriceYen', `${millions * 98}`);
  await app.see('The asking price is 2% below the estimate, within the usual range.');
  await app.choose('More');
  await expectAccessible(page);

  const rows = await app.texts('transaction-row');
  expect(rows).toHaveLength(10);
  await app.openFirstRow();
  expect(rows[0]).toContain(await app.textOf('detail-price'));
  await app.press('back');
  expect(await app.typedText('buildingYear')).toBe('平成17年3月');
});

test('a mistake is named beside its field, and takes the estimate away if it bears on it', async ({
  app,
  page,
}) => {
  await page.goto(`${FLAT}&zone=moon`);
  await app.see('Left out: zone.');
  await app.textOf('estimate');
  await app.type('askingPriceYen', '50000000');
  await app.see('That is too large. Check the unit.');
  expect(await app.texts('estimate')).toHaveLength(1);
  await app.type('buildingYear', '17');
  await app.see('Enter a year such as 2005 or 平成17年.');
  expect(await app.texts('estimate')).toEqual([]);
  expect(await app.isEnabled('star')).toBe(false);
  await expectAccessible(page);
});

test('a shared link gives the same answer to someone who counts in another unit', async ({
  app,
  page,
  context,
  browser,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.goto('/settings');
  await page.getByRole('radio', { name: /tsubo/i }).click();
  await page.goto(KIKUMORI);
  await page.getByTestId('floorAreaSqm').focus();
  for (const text of ['20', 'H17', '5000万']) {
    await page.keyboard.type(text);
    await page.keyboard.press('Tab');
  }
  await page.keyboard.press('Enter');
  await page.getByRole('radio', { name: '3LDK' }).press('Space');
  await app.press('share');
  await app.see('Link copied');

  const friend = await browser.newContext();
  await serveBlankTiles(friend);
  const theirs = await friend.newPage();
  await theirs.goto(await page.evaluate(() => navigator.clipboard.readText()));
  await expect(theirs.getByTestId('floorAreaSqm')).toHaveValue('66.12');
  await expect(theirs.getByRole('button', { name: 'More (1 given)' })).toBeVisible();
  for (const id of ['estimate', 'estimate-range', 'verdict'])
    await expect(theirs.getByTestId(id)).toHaveText(await app.textOf(id));
  await friend.close();
});

test('editing a saved check loses neither it nor its note', async ({ app, page }) => {
  const note = page.getByTestId('note').filter({ visible: true });
  await page.goto(FLAT);
  await app.type('note', 'viewing on Sunday');
  await app.type('floorAreaSqm', '60');
  await expect(note).toHaveValue('');
  await app.choose('Undo the changes');
  await expect(note).toHaveValue('viewing on Sunday');

  await app.type('askingPriceYen', '4980');
  await app.choose('Save the changes');
  await expect(note).toHaveValue('viewing on Sunday');
  await app.type('floorAreaSqm', '55');
  await app.type('note', 'the smaller one');

  await page.goto('/saved');
  await expect(page.getByTestId('edit-note')).toHaveText(['the smaller one', 'viewing on Sunday']);
  await expect(page.getByTestId('check-row')).toHaveText([/¥49.8M.*55 m²/, /¥49.8M.*70 m²/]);
  await expectAccessible(page);
});

test('a saved check opens offline, even with the cache cleared', async ({ app, page }) => {
  async function reopen() {
    await app.returnToMap();
    await app.press('open-saved');
    await app.press('check-row');
    expect(await app.textOf('estimate')).toBe(estimate);
    expect(await app.typedText('note')).toBe('south-facing');
  }
  await page.goto(`${FLAT}&askingPrice=5000`);
  const [estimate, verdict] = [await app.textOf('estimate'), await app.textOf('verdict')];
  await app.type('note', 'south-facing');
  await app.goOffline();
  await reopen();
  expect(await app.texts('transaction-row')).toHaveLength(10);

  await app.returnToMap();
  await app.press('open-settings');
  await app.press('clear-cache');
  await app.see('Cache cleared');
  await reopen();
  await expect(page.getByText(/^This is the estimate as you saved it/)).toBeVisible();
  expect(await app.textOf('verdict')).toBe(verdict);
});

test('an estimate from part of the history says so, until the rest arrives', async ({
  app,
  page,
  context,
}) => {
  await page.goto('/area/13120/菊森');
  await app.textOf('area-count');
  await app.goOffline();
  await app.press('area-price-check');
  await app.choose('Condominium');
  await app.type('floorAreaSqm', '70');
  await app.type('buildingYear', '2005');
  const partCount = numberIn(await app.textOf('estimate-basis'));
  const warning = page.getByText(/^Part of the five years of sales is missing/);
  await expect(warning).toBeVisible();

  await context.setOffline(false);
  await app.eventually(async () => {
    if (await app.shows('Retry'))
      await page.getByRole('button', { name: 'Retry' }).last().click({ timeout: 1000 });
    expect(numberIn(await app.textOf('estimate-basis'))).toBeGreaterThan(partCount);
  });
  await expect(warning).toBeHidden();
});

test('a place that nobody knows gets no estimate', async ({ app, page }) => {
  for (const link of [FLAT.replace('菊森', '月面'), FLAT.replace('13120', '99999')]) {
    await page.goto(link);
    expect(await app.textOf('no-estimate')).toContain('Choose the district again');
  }
});

test('a transaction lists similar sales, each of which opens', async ({ app, page }) => {
  await page.goto('/area/13120/菊森?types=condominium');
  await app.openFirstRow();
  await page.waitForURL('/transaction/*');
  const address = page.url();
  await app.choose('Similar sales');
  await expect(page.getByTestId('similar-sales').getByTestId('transaction-row')).toHaveText(
    Array(10).fill(/Condominium/),
  );
  await expectAccessible(page);
  await app.openFirstRow();
  await expect(page).not.toHaveURL(address);
});

test.describe('on real data', () => {
  test.use({ backendOptions: { origin: 'recordings' } });

  test('a refusal says why, and lists the municipality’s sales with their middle half', async ({
    app,
    page,
  }) => {
    await page.goto('/check?municipalityCode=13120&district=豊玉北&floorAreaSqm=900&buildingYear=2005');
    expect(await app.textOf('no-estimate')).toContain('floor area');
    const prices = range(quarterOf(2021, 2), quarterOf(2026, 2))
      .flatMap((quarter) =>
        readRecording(recordingsDir(), '13', quarter).filter((row) => row.Municipality === '練馬区'),
      )
      .filter((row) => row.Type === '中古マンション等' && row.PriceCategory === '不動産取引価格情報')
      .map((row) => Number(row.TradePrice) / 1e6)
      .sort((a, b) => a - b);
    const quartile = (share) => prices[Math.floor((prices.length - 1) * share)];
    expect(numberIn(await app.textOf('refusal-count'))).toBe(prices.length);
    expect(await app.textOf('middle-half-priceYen')).toBe(`¥${quartile(0.25)}M – ¥${quartile(0.75)}M`);
    await app.textOf('transaction-row');
    expect((await app.texts('transaction-row')).length).toBeLessThan(prices.length / 10);
    await expectAccessible(page);

    await page.goto('/check?municipalityCode=13308&district=氷川&floorAreaSqm=70&buildingYear=2005');
    expect(await app.textOf('no-estimate')).toContain('needs 30 comparable sales');
    await app.choose('Forest');
    await expect(page.getByTestId('no-estimate')).toContainText('farmland and forest');
    expect(await app.textOf('transaction-row')).toContain('Forest');
  });
});
