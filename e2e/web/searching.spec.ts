import { quarterKey, yearOf } from '@/domain/quarter';
import { sampleNewestQuarter } from '../../dev/sample/transactions';
import { TILE_URLS } from '../../test/chromium';
import { expect, test } from './support/fixtures';
import { NERIMA_SEARCHED, watchRequests } from './support/steps';

test.use({ serviceWorkers: 'block' });

test('a view that is too wide offers one tap that zooms just far enough', async ({ page, app }) => {
  await app.launch();
  await app.press('search-area');
  await app.press('zoom-to-search');
  await app.resultCount();
  await page.waitForURL(/municipalities=/);
  const params = new URL(page.url()).searchParams;
  expect(params.get('municipalities').split(',').length).toBeLessThanOrEqual(20);

  await app.showArea({ lat: params.get('lat'), lng: params.get('lng'), zoom: params.get('zoom') - 0.25 });
  await app.press('search-area');
  await app.see('Zoom in to search');
});

test('a search shows progress, draws what has arrived, and gives way to a newer one', async ({
  page,
  app,
}) => {
  await page.route('**/api/transactions/13108?*', () => {});
  await page.goto(`${NERIMA_SEARCHED},13108`);
  await app.see('Searching… 1/2');
  await expect(page.getByTestId('pin').first()).toBeAttached();
  await expect(page.getByTestId('result-count')).toHaveText(/transactions…$/);

  const cancelled = page.waitForEvent('requestfailed', (request) => request.url().includes('/13108?'));
  await app.search();
  await cancelled;
});

test('a failed year is named, leaves the rest usable, and is all that Retry fetches', async ({
  page,
  app,
  backend,
}) => {
  const year = yearOf(sampleNewestQuarter()) - 3;
  backend.standIn.fault = (call) => (call.year === year ? 'server-error' : null);
  await page.goto(`${NERIMA_SEARCHED}&from=${year}Q3&to=${year + 1}Q4`);
  await expect(page.getByTestId('load-notice')).toContainText(
    `Missing: Nerima-ku 練馬区 (${year} Q3 – ${year} Q4).`,
  );
  await expect(page.getByTestId('result-count')).toHaveText(/^[1-9]\d+ transactions \(partial\)$/);

  backend.standIn.fault = null;
  const requests = watchRequests(page, '/api/transactions/');
  await app.choose('Retry');
  await app.resultCount();
  expect(requests).toEqual([expect.stringMatching(`quarters=${year}Q3,${year}Q4$`)]);
  await expect(page.getByTestId('load-notice')).toBeHidden();
});

for (const [what, body] of [
  ['HTML', '<html>Sign in to the café Wi-Fi</html>'],
  ['cut off', '{"version":1,"origin":"sam'],
]) {
  test(`a reply that is ${what} fails only its own municipality`, async ({ page }) => {
    await page.route('**/api/transactions/13119?*', (route) => route.fulfill({ body }));
    await page.goto(`${NERIMA_SEARCHED},13119`);
    await expect(page.getByTestId('load-notice')).toContainText('Missing: Itabashi-ku 板橋区.');
    await expect(page.getByTestId('pin').first()).toBeAttached();
  });
}

test('a key that MLIT rejects reads "Data service unavailable"', async ({ page, app, backend }) => {
  backend.standIn.fault = 'key-rejected';
  await page.goto(NERIMA_SEARCHED);
  await app.see('Data service unavailable');
});

test('with no tiles the shading and pins still draw, and a toast says so', async ({ page, app }) => {
  await page.route(TILE_URLS, (route) => route.abort());
  await page.goto(NERIMA_SEARCHED, { waitUntil: 'commit' });
  await page.getByText('Map tiles unavailable').waitFor({ state: 'attached' });
  await expect(page.getByTestId('pin').first()).toBeAttached();
  await expect.poll(async () => (await app.shadingColours()).length).toBeGreaterThan(1);
});

test('the filter counts its matches live, and a longer period fetches only what is missing', async ({
  page,
  app,
}) => {
  await page.goto(NERIMA_SEARCHED);
  const all = await app.resultCount();
  await app.press('open-filter');
  await app.type('priceMax', '５０００万');
  await expect(page.getByTestId('match-count')).not.toContainText(all.toLocaleString('en'));
  const promised = await app.textOf('match-count');
  await app.press('apply-filter');
  await expect(page.getByTestId('result-count')).toHaveText(promised.replace(' match', ''));
  await expect(page.getByTestId('open-filter')).toHaveText('1');

  const requests = watchRequests(page, '/api/transactions/');
  await app.press('open-filter');
  await app.choose('5 years');
  await app.press('apply-filter');
  const older = Array.from({ length: 12 }, (_, index) => quarterKey(sampleNewestQuarter() - 19 + index));
  await expect.poll(() => requests).toEqual([expect.stringMatching(`quarters=${older}$`)]);
});

test("the map's type chips are the filter's, and a closed sheet keeps what was typed", async ({
  page,
  app,
}) => {
  await page.goto(NERIMA_SEARCHED);
  await app.choose('Land');
  await app.press('open-filter');
  expect(await app.isChosen('Residential land only')).toBe(true);
  await app.type('priceMin', '1億2000');
  await app.see('Enter a price such as 5000, 5000万 or 1.2億.');
  await app.returnToMap();
  await app.choose('Condominium');
  await app.press('open-filter');
  expect(await app.isChosen('Used condominium')).toBe(true);
  expect(await app.typedText('priceMin')).toBe('1億2000');
});

test('what could not be fetched offline is fetched once the connection is back', async ({
  page,
  app,
  context,
}) => {
  await page.goto(NERIMA_SEARCHED);
  const twoYears = await app.resultCount();
  await app.goOffline();
  await app.press('open-filter');
  await app.choose('5 years');
  await app.press('apply-filter');
  await app.see('Offline – showing cached results');
  await context.setOffline(false);
  expect(await app.resultCount()).toBeGreaterThan(twoYears);
});
