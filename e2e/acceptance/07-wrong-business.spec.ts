import { expect, test } from '@playwright/test';
import { createOwner, createVoucherScenario } from '../support/api';
import { findText } from '../support/app';
import { presentVoucher, scanQrCode } from '../support/camera';

test('acceptance 7: wrong business', async ({ page, browser }) => {
  const qrCode = await presentVoucher(browser, await createVoucherScenario());

  await scanQrCode(page, await createOwner('Livraria Farol'), qrCode);

  await expect(findText(page, 'Voucher from another business.')).toBeVisible();
});
