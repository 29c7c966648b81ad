import { expect, test } from '@playwright/test';
import { createCampaign, createOwner, createUser } from '../support/api';
import { fillField, findText, openApp, pressControl } from '../support/app';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

test('acceptance 9: payment link', async ({ page, browser }) => {
  const [owner, customer] = await Promise.all([createOwner(), createUser()]);
  await createCampaign(owner);
  await openApp(page, '/business/purchases', owner);

  await pressControl(page, 'New purchase');
  await fillField(page, 'Amount', '100.00');
  await pressControl(page, /Payment link/, 'radio');
  await fillField(page, 'Customer', customer.email);
  await pressControl(page, 'Create payment link');
  await pressControl(page, 'Copy');
  await expect(findText(page, 'Copied')).toBeVisible();
  const paymentUrl = await page.evaluate(() => navigator.clipboard.readText());

  const customerPage = await browser.newPage();
  await customerPage.goto(paymentUrl);
  await pressControl(customerPage, 'Approve');

  await expect(findText(page, 'Payment confirmed')).toBeVisible();
  await expect(findText(page, /Voucher of R\$\s100\.00/)).toBeVisible();
  await openApp(customerPage, '/wallet', customer);
  await expect(customerPage.getByRole('button', { name: /Birthday treat, R\$\s100\.00/ })).toHaveCount(1);
});
