import { sum } from 'd3-array';
import { expect, test } from './support/fixtures';
import { panelOf } from './support/steps';

test.use({ backendOptions: { origin: 'recordings' } });

test('a search over Nerima leads to 豊玉北: 159 sales averaging ¥991,046 a square metre', async ({
  page,
  app,
}) => {
  await page.goto('/?lat=35.735&lng=139.66&zoom=15&from=2024Q2&to=2026Q1');
  const count = await app.search();
  await expect.poll(async () => sum(await app.pins(), (pin) => pin.count)).toBe(count);
  await expect.poll(async () => (await app.shadingColours()).length).toBeGreaterThan(1);

  await page.getByLabel('豊玉北: 159 transactions').tap();
  await expect(page.getByTestId('area-count')).toHaveText('159 transactions');
  await expect(page.getByTestId('area-avg')).toHaveText('¥991,046');

  await app.openFirstRow();
  await expect(page.getByTestId('source-credit')).toContainText(
    '国土交通省の不動産情報ライブラリのAPI機能を使用しています',
  );
  await expect(panelOf(page)).not.toContainText('Invented');
  await app.returnToMap();
  await app.press('open-settings');
  await expect(page.getByTestId('source-credit')).toContainText('出典：国土交通省');
});
