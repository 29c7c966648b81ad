import { expect, test } from '@playwright/test';
import { createVoucherScenario } from '../support/api';
import { fillField, findText, openApp, pressControl } from '../support/app';

const REASON = 'The business has put this voucher on hold.';

test('acceptance 6: restricted presentation', async ({ page, browser }) => {
  const { owner, customer, voucher, code } = await createVoucherScenario();
  await openApp(page, `/business/vouchers/${voucher.id}`, owner);

  await pressControl(page, 'Customer can present it', 'switch');
  await expect(page.getByRole('img', { name: /On hold/ })).toBeVisible();

  const customerPage = await browser.newPage();
  await openApp(customerPage, `/vouchers/${voucher.id}`, customer);
  await expect(findText(customerPage, REASON)).toBeVisible();
  await expect(customerPage.getByRole('button', { name: 'Use voucher' })).toBeDisabled();
  await customerPage.close();

  await page.goto('/business/validate');
  await pressControl(page, 'Enter code instead');
  await fillField(page, 'Voucher code', code);
  await pressControl(page, 'Find voucher');
  await expect(findText(page, REASON)).toBeVisible();
});
