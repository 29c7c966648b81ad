import { expect, test } from '@playwright/test';
import { createVoucherScenario } from '../support/api';
import { findText, pressControl } from '../support/app';
import { presentVoucher, pressKeys, scanQrCode } from '../support/camera';

test('acceptance 5: token reuse', async ({ page, browser }) => {
  const scenario = await createVoucherScenario();
  await scanQrCode(page, scenario.owner, await presentVoucher(browser, scenario));
  await pressKeys(page, '2000');
  await pressControl(page, 'Debit R$ 20.00');

  // The same QR code is still in front of the camera.
  await pressControl(page, 'Scan next');

  await expect(findText(page, 'Code expired, ask customer to refresh.')).toBeVisible();
});
