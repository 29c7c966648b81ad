import { expect, test } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { createUser, createVoucherScenario } from './support/api';
import { fillField, findText, openApp, pressControl, signInByCode } from './support/app';

test('a customer saves their details, and finds them in the export', async ({ page }) => {
  await openApp(page, '/', await createUser(null));
  await pressControl(page, /Add your name and phone/);
  await fillField(page, 'Name', 'Marina Lima');
  await fillField(page, 'Phone (optional)', '031 97777-1234');
  await pressControl(page, 'Save');
  await pressControl(page, 'Account', 'tab');
  await expect(findText(page, '(31) 97777-1234')).toBeVisible();

  const download = page.waitForEvent('download');
  await pressControl(page, /Export my data/);

  const { user } = JSON.parse(await readFile(await (await download).path(), 'utf8'));
  expect(user).toMatchObject({ displayName: 'Marina Lima', phone: '+5531977771234' });
});

test('the next user of the phone finds nothing of the one who signed out', async ({ page }) => {
  const { customer } = await createVoucherScenario();
  await openApp(page, '/', customer);
  await expect(findText(page, 'Café Aurora')).toBeVisible();

  await pressControl(page, 'Account', 'tab');
  await pressControl(page, 'Sign out');
  await pressControl(page, 'Yes, sign out');
  await signInByCode(page, (await createUser('João Pereira')).email);

  await expect(page.getByText('No vouchers yet.')).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(/Marina|Aurora/);
  await expect(customer.get('/me')).rejects.toThrow('401');
});

test('an owner closes the business, requests deletion and withdraws it', async ({ page }) => {
  const { owner, readVoucher } = await createVoucherScenario();
  await openApp(page, '/business/account', owner);

  await pressControl(page, 'Request deletion of my data');
  await pressControl(page, /^Café Aurora/);
  await pressControl(page, 'Close business');
  await pressControl(page, /^Close and cancel R\$\s50\.00/);
  await pressControl(page, 'Done');
  expect((await readVoucher()).status).toBe('cancelled');

  await pressControl(page, 'Request deletion');
  await pressControl(page, 'Delete my account');
  await expect(findText(page, 'Deletion requested')).toBeVisible();
  expect((await owner.get('/me')).user.erasureDueAt).not.toBeNull();

  await pressControl(page, 'Keep my account');
  await expect(page.getByText('No vouchers yet.')).toBeVisible();
  expect((await owner.get('/me')).user.erasureDueAt).toBeNull();
});
