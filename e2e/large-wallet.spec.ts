import { expect, test } from '@playwright/test';
import { pressControl } from './support/app';
import { findActivityRows, findTickets, installCachedWallet } from './support/large-wallet';

test.beforeEach(async ({ page }) => {
  await installCachedWallet(page, { voucherCount: 500, activityRowCount: 5000 });
  await page.reload();
});

test('500 cached vouchers are drawn before any answer, a screenful at a time', async ({ page }) => {
  await expect(findTickets(page).first()).toBeVisible();

  expect(await findTickets(page).count()).toBeLessThan(30);
});

test('5,000 cached activity rows are drawn a screenful at a time', async ({ page }) => {
  await pressControl(page, 'Activity', 'tab');
  await expect(findActivityRows(page).first()).toBeVisible();

  expect(await findActivityRows(page).count()).toBeLessThan(60);
});
