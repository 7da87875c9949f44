import { expect, test } from './support/fixtures';
import { KIKUMORI, NERIMA_SEARCHED, panelOf, watchRequests } from './support/steps';

const NOTE = '<b>駅近</b> & 𠮷';

async function saveAs(app, name) {
  await app.press('save-as');
  await app.type('name', name);
  await app.press('save-name');
  await app.textOf('save-as');
}

test.describe('with a transaction open', () => {
  test.beforeEach(async ({ page, app }) => {
    await page.goto(KIKUMORI);
    await app.openFirstRow();
  });

  test('a note is kept when the tab closes in mid-sentence', async ({ page, context }) => {
    await page.getByTestId('note').pressSequentially('near the sta');
    await page.close();
    const next = await context.newPage();
    await next.goto('/saved');
    await expect(next.getByTestId('edit-note')).toHaveText('near the sta');
  });

  test('two tabs follow each other, and a note can be edited in Saved', async ({ page, app, context }) => {
    const other = await context.newPage();
    await other.goto('/saved');
    await expect(panelOf(other)).toContainText('No saved transactions yet');
    await app.press('star');
    await other.getByTestId('edit-note').click();
    await other.getByTestId('note').fill(NOTE);
    await expect(page.getByTestId('note')).toHaveValue(NOTE);
  });

  test('a note over 500 characters says so, stays in its field, and pushes no saved text out', async ({
    page,
    app,
  }) => {
    await app.type('note', '𠮷'.repeat(502));
    await app.see('A note can be 500 characters at most. Remove 2 to save it.');
    await expect(page.getByTestId('note')).toHaveValue('𠮷'.repeat(502));
    await page.reload();
    await expect(page.getByTestId('note')).toHaveValue('𠮷'.repeat(500));

    await app.type('note', `pasted in front ${'𠮷'.repeat(500)}`);
    await page.reload();
    await expect(page.getByTestId('note')).toHaveValue('𠮷'.repeat(500));
  });

  test('a write that fails says so, and the text is saved once there is room', async ({ page, app }) => {
    const makeRoom = await page.evaluateHandle(() => {
      const { put, add } = IDBObjectStore.prototype;
      const refuse = () => {
        throw new DOMException('The disk is full', 'QuotaExceededError');
      };
      Object.assign(IDBObjectStore.prototype, { put: refuse, add: refuse });
      return () => void Object.assign(IDBObjectStore.prototype, { put, add });
    });
    await app.type('note', NOTE);
    await expect(panelOf(page)).toContainText('Could not save.');

    await makeRoom.evaluate((restore) => restore());
    await app.press('star');
    await expect(panelOf(page)).not.toContainText('Could not save.');
    await page.reload();
    await expect(page.getByTestId('note')).toHaveValue(NOTE);
  });

  test('Clear cache removes the fetched sales and nothing that a person made', async ({ page, app }) => {
    await app.type('note', NOTE);
    for (const sheet of ['open-filter', 'open-colouring']) {
      await app.returnToMap();
      await app.press(sheet);
      await saveAs(app, NOTE);
    }
    await page.goto('/settings');
    await app.see('Cache: 0.1 MB');
    await app.press('clear-cache');
    await app.see('Cache: 0.0 MB');

    for (const path of ['/saved', '/filter', '/colouring']) {
      await page.goto(path);
      await app.see(NOTE);
    }
    const requests = watchRequests(page, '/api/transactions/');
    await page.goto('/saved');
    await app.openFirstRow();
    expect(requests).toEqual([]);
  });
});

test('after one visit the app opens offline, and shows expired sales with their date', async ({
  page,
  app,
  backend,
}) => {
  await page.goto(NERIMA_SEARCHED);
  const count = await app.resultCount();
  await app.waitUntilCached();
  const isKept = (file) =>
    page.evaluate(async (url) => !!(await caches.match(url, { ignoreVary: true })), `/geo/${file}.geodata`);
  for (const file of ['index', 'places/index', '13/13120']) await expect.poll(() => isKept(file)).toBe(true);

  await backend.close();
  const session = await page.context().newCDPSession(page);
  await session.send('Network.clearBrowserCache');
  await page.clock.setSystemTime(Date.now() + 31 * 86_400_000);
  await page.reload();
  await app.see('Offline – showing cached results');
  expect(await app.resultCount()).toBe(count);
  await expect(page.getByTestId('load-notice')).toContainText(/Showing data fetched on \d+ \w+ \d{4}/);

  await app.press('open-place-search');
  await app.type('place-query', 'nerima');
  await app.press('place');
  await expect(page.getByTestId('load-notice')).toContainText(/Not cached: .* and \d+ more/);
  await expect(page.getByTestId('result-count')).toHaveText(
    `${count.toLocaleString('en')} transactions (partial)`,
  );
});

test('deleting the default scheme asks first, and brings back the built-in one', async ({ page, app }) => {
  await page.goto('/colouring');
  await app.choose('Maximum');
  await app.choose('Classes: decrease');
  await saveAs(app, 'Peaks');
  await page.goto('/settings');
  await app.choose('Peaks');
  await page.goto(NERIMA_SEARCHED);
  await app.see('Maximum price per m²');

  await app.press('open-colouring');
  await app.choose('Delete Peaks');
  await app.choose('Cancel');
  await app.choose('Delete Peaks');
  await app.press('confirm-delete');
  await app.returnToMap();
  await app.see('Average price per m²');
  await expect(page.getByTestId('legend-class')).toHaveCount(5);
});
