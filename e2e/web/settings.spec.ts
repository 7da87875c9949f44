import { expect, test } from './support/fixtures';
import { KIKUMORI, NERIMA_SEARCHED, panelOf, watchRequests } from './support/steps';

test.describe('on a Japanese device', () => {
  test.use({ locale: 'ja-JP' });

  test('the app speaks Japanese until told otherwise, and areas follow the unit', async ({ page, app }) => {
    await page.goto(`${KIKUMORI}?types=condominium`);
    expect(await app.textOf('transaction-row')).toMatch(/^[\d,億万]+円.*\dm².*マンション/s);
    await expect(page.locator('html')).toHaveAttribute('lang', 'ja');

    await page.goto('/settings');
    await app.choose('坪');
    await app.choose('English');
    await page.goto(`${KIKUMORI}?types=condominium`);
    expect(await app.textOf('transaction-row')).toMatch(/^¥[\d,]+.*\/tsubo.*\d tsubo.*Condominium/s);
    await app.see('Average price per tsubo');
    await expect(page.getByRole('heading', { level: 1 })).toHaveText('Kikumori 菊森');
  });
});

test('nothing is counted without consent, and with it only a bare name is sent', async ({ page, app }) => {
  const events = watchRequests(page, '/api/events');
  await page.goto(NERIMA_SEARCHED);
  await app.search();
  await app.press('open-settings');
  expect(events).toEqual([]);

  await page.getByRole('switch', { name: 'Share usage counts' }).click();
  await app.returnToMap();
  const sent = page.waitForRequest('**/api/events/search');
  await app.search();
  expect((await sent).postData()).toBeNull();
});

test('invented data is marked on every screen, and never credited to MLIT', async ({ page, app }) => {
  await page.goto(KIKUMORI);
  await app.see('Invented sample data');
  await app.openFirstRow();
  for (const next of ['open-settings', 'open-filter', 'open-colouring', 'open-saved', 'open-price-check']) {
    await app.see('Invented sample data');
    await expect(panelOf(page)).not.toContainText(/国土交通省|MLIT/);
    await app.returnToMap();
    await app.see('Invented sample data');
    await app.press(next);
  }
});
