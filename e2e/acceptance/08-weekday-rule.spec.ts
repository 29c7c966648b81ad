import { expect, test } from '@playwright/test';
import { createVoucherScenario } from '../support/api';
import { findText } from '../support/app';
import { presentVoucher, scanQrCode } from '../support/camera';

test('acceptance 8: weekday rule', async ({ page, browser }) => {
  // The server runs on the real clock, so the allowed days are chosen to be today in no time zone.
  const weekdays = [2, 3, 4, 5].map((dayCount) => (new Date().getUTCDay() + dayCount) % 7);
  const scenario = await createVoucherScenario({ rules: { weekdays } });

  await scanQrCode(page, scenario.owner, await presentVoucher(browser, scenario));

  await expect(findText(page, 'Not valid today')).toBeVisible();
});
