import { expect, test } from '@playwright/test';
import { createVoucherScenario } from '../support/api';
import { findText, pressControl } from '../support/app';
import { presentVoucher, pressKeys, scanQrCode } from '../support/camera';
import { createRepresentative } from '../support/team';

test('acceptance 3: partial redeem', async ({ page, browser }) => {
  const scenario = await createVoucherScenario();
  const cashier = await createRepresentative(scenario.owner, ['validate']);
  await scanQrCode(page, cashier, await presentVoucher(browser, scenario));

  await pressKeys(page, '2000');
  await pressControl(page, 'Debit R$ 20.00');

  await expect(findText(page, 'Voucher validated')).toBeVisible();
  expect((await scenario.readVoucher()).balanceCents).toBe(3000);
  await pressControl(page, 'Done');
  await expect(page.getByRole('button', { name: /Validated today.*R\$\s20\.00/ })).toBeVisible();
});
