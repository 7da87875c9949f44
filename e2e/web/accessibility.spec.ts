import { expectAccessible } from './support/axe';
import { expect, test } from './support/fixtures';
import { KIKUMORI, NERIMA_SEARCHED } from './support/steps';

for (const colorScheme of ['light', 'dark']) {
  test(`axe finds nothing serious on the main screens, in ${colorScheme}`, async ({ page, app }) => {
    await page.emulateMedia({ colorScheme });
    await page.goto(KIKUMORI);
    await app.textOf('transaction-row');
    await expectAccessible(page);
    await app.openFirstRow();
    await app.type('note', 'near station');
    await expectAccessible(page);
    await app.returnToMap();
    await expectAccessible(page);

    for (const screen of ['filter', 'colouring', 'saved', 'settings']) {
      await app.press(`open-${screen}`);
      if (screen === 'filter' || screen === 'colouring') await app.choose('More');
      await page.getByTestId('close').waitFor();
      await expectAccessible(page);
      await app.returnToMap();
    }
  });
}

test.describe('at a desk', () => {
  test.use({ viewport: { width: 1280, height: 800 }, isMobile: false, hasTouch: false });

  test('the keyboard alone goes from a filter to a saved transaction', async ({ page, app }) => {
    async function tabTo(locator) {
      await locator.waitFor();
      for (let presses = 0; presses < 80; presses++) {
        if (await locator.evaluate((element) => element === document.activeElement)) return;
        await page.keyboard.press('Tab');
      }
      throw new Error(`Tab never reached ${locator}`);
    }
    async function activate(locator, key = 'Enter') {
      await tabTo(locator.first());
      await page.keyboard.press(key);
    }

    await page.goto(NERIMA_SEARCHED);
    await activate(page.getByTestId('open-filter'));
    await activate(page.getByRole('checkbox', { name: 'Used condominium' }), 'Space');
    await activate(page.getByTestId('apply-filter'));
    await expect(page).toHaveURL(/types=condominium/);
    await expect(page.getByTestId('open-filter')).toBeFocused();

    await activate(page.locator('[data-testid=pin]:not([aria-label*=more])'));
    await activate(page.getByTestId('transaction-row'));
    await activate(page.getByTestId('star'));
    await page.keyboard.press('Escape');
    await app.textOf('area-count');
    await page.keyboard.press('Escape');
    await expect(page.locator('[data-testid=pin]:focus')).toBeVisible();
    await activate(page.getByTestId('open-saved'));
    expect(await app.textOf('transaction-row')).toContain('Condominium');
  });

  test('the map stays usable beside a panel, and another pin replaces it', async ({ page }) => {
    await page.goto(NERIMA_SEARCHED);
    for (const index of [0, 1]) {
      const pin = page.locator('[data-testid=pin]:not([aria-label*=more])').nth(index);
      await pin.press('Enter');
      await expect(page.getByRole('heading', { level: 1 })).toContainText(
        (await pin.getAttribute('aria-label')).split(':')[0],
      );
    }
    await page.keyboard.press('Escape');
    await expect(page.getByTestId('panel')).toBeHidden();
  });
});
