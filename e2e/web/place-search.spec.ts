import { sampleDistricts } from '../../dev/sample/city';
import { expectAccessible } from './support/axe';
import { expect, test } from './support/fixtures';
import { watchRequests } from './support/steps';

test.use({ serviceWorkers: 'block' });

async function expectMapAt(page, wardName, districtName) {
  const { point } = sampleDistricts().find(
    ({ ward, name }) => ward.name === wardName && name === districtName,
  );
  const centre = () => ['lng', 'lat'].map((axis) => Number(new URL(page.url()).searchParams.get(axis)));
  await expect.poll(centre).toEqual(point.map((degrees) => expect.closeTo(degrees, 2)));
}

test('a pasted address moves the map to its district, and searches there', async ({ page, app }) => {
  await app.launch();
  await app.press('open-place-search');
  await app.see('Type a name, or paste an address');
  await page.keyboard.insertText('〒176-0012 東京都練馬区若竹台６−１２−１ コーポ青空301');
  await page.getByRole('button', { name: 'Wakatakedai 若竹台 District · Nerima-ku, Tokyo' }).click();
  await expectMapAt(page, '練馬区', '若竹台');
  expect(await app.resultCount()).toBeGreaterThan(0);
});

test('namesakes show their cities, and the arrow keys choose among them', async ({ page }) => {
  await page.goto('/search');
  await page.getByTestId('place-query').pressSequentially('honcho');
  await expect(page.getByTestId('place')).toHaveText([/Shibuya-ku, Tokyo/, /Itabashi-ku/, /Nakano-ku/]);
  for (const key of ['ArrowDown', 'ArrowDown', 'ArrowDown', 'ArrowDown', 'ArrowUp'])
    await page.keyboard.press(key);
  await expectAccessible(page);
  await page.keyboard.press('Enter');
  await expectMapAt(page, '板橋区', '本町');
});

test('Enter waits for the suggestions for what was typed', async ({ page }) => {
  const held = new Promise((resolve) => page.route('**/places/town-names-*', resolve));
  await page.goto('/search');
  await page.getByTestId('place-query').fill('きくもりえき');
  await page.keyboard.press('Enter');
  await (await held).continue();
  await expectMapAt(page, '練馬区', '菊森');
});

test('a prefecture is shown, but is too wide to search', async ({ page, app }) => {
  await page.goto('/search');
  const requests = watchRequests(page, '/api/transactions');
  await page.getByTestId('place-query').fill('Tōkyō');
  await page.getByTestId('place').first().click();
  await app.see('Zoom in to search');
  expect(requests).toEqual([]);
});

test('a failed load, an unknown name and too long a text each say what to do', async ({ page, app }) => {
  await page.route('**/geo/places/**', (route) => route.abort());
  await page.goto('/search');
  await page.getByTestId('place-query').fill('ねりま');
  await app.see('Could not load the list of places');
  await page.unrouteAll();
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByTestId('place').first()).toContainText('Nerima-ku 練馬区');

  await page.getByTestId('place-query').fill('Atlantis');
  await app.see('No place found');
  await page.getByTestId('place-query').fill('あ'.repeat(201));
  await app.see('That is over 200 characters. Enter only the name or address.');
});

test.describe('on real data', () => {
  test.use({ backendOptions: { origin: 'recordings' } });

  test('a ward whose view meets too many others is searched alone', async ({ page, app }) => {
    await page.goto('/search');
    await page.getByTestId('place-query').fill('ねりま');
    await page.keyboard.press('Enter');
    expect(await app.resultCount()).toBeGreaterThan(0);
    await expect(page).toHaveURL(/municipalities=13120$/);
  });
});
