import { expect, test } from '@playwright/test';
import decodeQrCode from 'jsqr';
import { PNG } from 'pngjs';
import { createVoucherScenario } from './support/api';
import { openApp } from './support/app';

test.use({ colorScheme: 'dark' });

test('a black voucher in dark mode shows a QR code that decodes to its token', async ({ page }) => {
  const { customer, voucher } = await createVoucherScenario({ color: '#000000' });
  const tokenResponse = page.waitForResponse(
    (response) => response.url().endsWith('/present-token') && response.status() === 201,
  );
  await openApp(page, `/present/${voucher.id}`, customer);
  await page.getByRole('img', { name: 'QR code of your voucher' }).waitFor();

  const { data, width, height } = PNG.sync.read(await page.screenshot());

  const qrCode = decodeQrCode(new Uint8ClampedArray(data), width, height, {
    inversionAttempts: 'dontInvert',
  });
  expect(qrCode.data).toBe((await (await tokenResponse).json()).token);
});
