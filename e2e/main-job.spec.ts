import { expect, test } from '@playwright/test';
import { createEmail } from './support/api';
import { fillField, findText, openApp, pressControl, signInByCode } from './support/app';
import { captureQrCode, installCamera, pressKeys, showToCamera } from './support/camera';

test('from the first sign-in to a debit that both phones show', async ({ page: ownerPage, browser }) => {
  const customerEmail = createEmail('customer');
  const customerPage = await browser.newPage();

  await test.step('the owner signs in and creates a business', async () => {
    await installCamera(ownerPage);
    await openApp(ownerPage, '/');
    await signInByCode(ownerPage, createEmail('owner'));
    await pressControl(ownerPage, 'Switch profile');
    await pressControl(ownerPage, 'Create business');
    await fillField(ownerPage, 'Your name', 'Helena Martins');
    await fillField(ownerPage, 'Business name', 'Café Aurora');
    await pressControl(ownerPage, 'Create business');
  });

  await test.step('the owner creates a campaign and issues a voucher', async () => {
    await pressControl(ownerPage, 'Create campaign');
    await fillField(ownerPage, 'Name', 'Birthday treat');
    await fillField(ownerPage, 'Default value', '50');
    await pressControl(ownerPage, 'Activate');
    await pressControl(ownerPage, 'Issue voucher');
    await fillField(ownerPage, 'Customer', customerEmail);
    await pressControl(ownerPage, 'Review');
    await pressControl(ownerPage, /^Issue R\$\s50\.00$/);
    await expect(ownerPage).toHaveURL(/\/business\/vouchers\/./);
  });

  await test.step('the customer signs in and shows the QR code', async () => {
    await openApp(customerPage, '/');
    await signInByCode(customerPage, customerEmail);
    await pressControl(customerPage, /^Café Aurora, Birthday treat, R\$\s50\.00/);
    await pressControl(customerPage, 'Use voucher');
  });

  await test.step('the owner scans it and debits 20.00', async () => {
    await openApp(ownerPage, '/');
    await pressControl(ownerPage, 'Validate', 'tab');
    await showToCamera(ownerPage, await captureQrCode(customerPage));
    await pressKeys(ownerPage, '2000');
    await pressControl(ownerPage, 'Debit R$ 20.00');
  });

  await test.step("both see the new balance, and the dashboard's total rises", async () => {
    await expect(findText(ownerPage, 'Voucher validated')).toBeVisible();
    await expect(findText(ownerPage, 'R$ 30.00')).toBeVisible();
    await expect(findText(customerPage, 'Paid with your voucher')).toBeVisible();
    await expect(findText(customerPage, 'R$ 30.00')).toBeVisible();
    await pressControl(ownerPage, 'Done');
    await expect(ownerPage.getByRole('button', { name: 'Validated today, R$ 20.00, 1 use' })).toBeVisible();
  });
  await customerPage.close();
});
