import { expect, test } from '@playwright/test';
import { createVoucherScenario } from '../support/api';
import { findText, openApp, pressControl } from '../support/app';
import { API_URL } from '../support/environment';

/** The app's own files stay reachable, as they are on a phone. Takes effect at the next launch. */
async function enableAirplaneMode(page) {
  await page.route(`${API_URL}/**`, (route) => route.abort('internetdisconnected'));
  await page.addInitScript(() => Object.defineProperty(navigator, 'onLine', { value: false }));
}

test('acceptance 11: offline wallet', async ({ page }) => {
  const { customer } = await createVoucherScenario({ terms: 'Drinks only.' });
  await openApp(page, '/', customer);
  await expect(findText(page, 'Café Aurora')).toBeVisible();
  await enableAirplaneMode(page);

  await page.goto('/');

  await expect(page.getByText(/^You are offline\. Last updated: /)).toBeVisible();
  await pressControl(page, /^Café Aurora, Birthday treat, R\$\s50\.00/);
  await expect(findText(page, 'Drinks only.')).toBeVisible();
  await pressControl(page, 'Use voucher');
  await expect(page.getByText('Connect to show your code.')).toBeVisible();
});
