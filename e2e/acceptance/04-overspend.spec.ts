import { expect, test } from '@playwright/test';
import { createVoucherScenario } from '../support/api';
import { findText, pressControl } from '../support/app';
import { presentVoucher, pressKeys, scanQrCode } from '../support/camera';

test('acceptance 4: overspend', async ({ page, browser }) => {
  const scenario = await createVoucherScenario({ valueCents: 3000 });
  await scanQrCode(page, scenario.owner, await presentVoucher(browser, scenario));

  await pressKeys(page, '4000');
  await pressControl(page, 'Debit R$ 40.00');

  await expect(findText(page, 'Amount exceeds balance')).toBeVisible();
  expect((await scenario.readVoucher()).balanceCents).toBe(3000);
});
