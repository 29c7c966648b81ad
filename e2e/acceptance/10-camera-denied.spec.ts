import { expect, test } from '@playwright/test';
import { createVoucherScenario } from '../support/api';
import { fillField, findText, openApp, pressControl } from '../support/app';

test('acceptance 10: camera denied', async ({ page }) => {
  const { owner, code } = await createVoucherScenario();

  // The browser context grants no permission.
  await openApp(page, '/business/validate', owner);

  await expect(findText(page, 'The camera is off for Valinho')).toBeVisible();
  await pressControl(page, 'Enter code instead');
  await fillField(page, 'Voucher code', code);
  await pressControl(page, 'Find voucher');
  await expect(findText(page, 'Amount to debit')).toBeVisible();
});
