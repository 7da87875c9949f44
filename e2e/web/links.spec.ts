import { expect, test } from './support/fixtures';
import { KIKUMORI, NERIMA_SEARCHED, panelOf, watchRequests } from './support/steps';

test('the address follows the view and the filter, and brings both back', async ({ page, app }) => {
  await page.goto(NERIMA_SEARCHED);
  await app.choose('Land');
  const count = await app.resultCount();
  await page.getByRole('region', { name: 'Map' }).press('ArrowRight');
  await expect(page).toHaveURL(/lng=139\.628\d*&zoom=14&municipalities=13120&types=land$/);

  const address = page.url();
  await app.press('open-settings');
  await page.waitForURL('/settings');
  await page.reload();
  await app.returnToMap();
  await expect(page).toHaveURL(address);

  await page.goto(address);
  expect(await app.resultCount()).toBe(count);
  expect(await app.isChosen('Land')).toBe(true);
});

test('a link with no view goes to its search, and the Ranking shares that map', async ({
  page,
  app,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.goto('/ranking?municipalities=13120&types=land');
  await expect(page.getByTestId('ranking-count')).toHaveText(/^[1-9].* transactions$/);
  await app.press('share');
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toMatch(/\/\?lat=35\.7[45]\d*&lng=139\.6[0-3]\d*&zoom=1[12][\d.]*&municipalities=13120&types=land$/);
});

test("a chart's type is part of its screen's address", async ({ page, app }) => {
  await page.goto(`${KIKUMORI}?view=trend`);
  await app.choose('Land');
  await expect(page).toHaveURL(/chartType=land/);
  await page.reload();
  expect(await app.isChosen('Land')).toBe(true);
});

test("a transaction's link opens it, and the browser's Back retraces the screens", async ({
  page,
  app,
  context,
}) => {
  await page.goto(KIKUMORI);
  await app.openFirstRow();
  await expect(page.getByTestId('back')).toBeVisible();
  await page.waitForURL('/transaction/*');
  const other = await context.newPage();
  await other.goto(page.url());
  await expect(other.getByTestId('detail-price')).toHaveText(await app.textOf('detail-price'));

  await page.goBack();
  await expect(page.getByTestId('area-count')).toBeVisible();
  await app.returnToMap();
  await expect(page).toHaveURL(/\/\?lat=[^&]+&lng=[^&]+&zoom=14&municipalities=13120$/);
});

test('a link with broken parts names them, and uses the rest', async ({ page, app }) => {
  await page.goto(
    '/?lat=1e999&lng=139.6&from=2024Q7&priceMax=99999999999999999999&types=land&municipalities=13120',
  );
  await app.see('Left out: lat, lng, from, priceMax.');
  expect(await app.resultCount()).toBeGreaterThan(0);
  expect(await app.isChosen('Land')).toBe(true);
});

test('links to nothing say so, and their text stays text', async ({ page, app }) => {
  const markup = '<img src=x onerror=alert(1)>100%';
  await page.goto(`/area/13120/${encodeURIComponent(markup)}`);
  await app.see('No district of this name is known in 練馬区');
  await expect(page.getByRole('heading', { level: 1 })).toHaveText(markup);

  for (const [path, message] of [
    ['/area/99999/菊森', 'There is no such municipality'],
    ['/transaction/13120-2024Q2', 'This transaction was not found'],
    ['/transaction/99999-2024Q2-01-0123456789abcdef-0', 'This transaction was not found'],
    ['/nowhere', 'There is no such page'],
  ]) {
    await page.goto(path);
    await expect(panelOf(page)).toContainText(message);
  }
  await app.choose('Go to the map');
  await app.see('Search this area');

  await page.goto('/?municipalities=13120,99999');
  await app.see('Left out: 99999.');
  expect(await app.resultCount()).toBeGreaterThan(0);
});

test("the device's position reaches neither the address nor the proxy", async ({ page, app, backend }) => {
  const requests = watchRequests(page, backend.url);
  await app.launch({ location: { lat: 35.63123, lng: 139.65321 } });
  await page.locator('.device-dot').waitFor();
  await page.getByRole('region', { name: 'Map' }).press('-');
  await app.search();
  await expect(page).toHaveURL(/\/\?municipalities=[\d,%C]+$/);
  const [, ...others] = new URL(page.url()).searchParams.get('municipalities').split(',');
  expect(others.length).toBeGreaterThan(2);
  expect(others).toEqual([...others].sort());
  await page.reload();
  await page.locator('.device-dot').waitFor();
  expect([page.url(), ...requests].filter((url) => /35\.631|139\.653/.test(url))).toEqual([]);
});
