import { expect, test } from '@playwright/test';
import { createEmail, createOwner, createVoucherScenario, readInbox } from './support/api';
import { fillField, findText, openApp, pressControl, signInByCode } from './support/app';

test('a cashier is invited, accepts, gains a permission and is removed', async ({ page, browser }) => {
  const email = createEmail('caio');
  await openApp(page, '/business/members', await createOwner());
  await pressControl(page, 'Invite someone');
  await fillField(page, 'E-mail', email);
  await pressControl(page, 'Send invitation');
  await expect.poll(async () => (await readInbox(email))[0]?.subject).toContain('Café Aurora');

  const cashierPage = await (await browser.newContext()).newPage();
  await openApp(cashierPage, '/');
  await signInByCode(cashierPage, email);
  await pressControl(cashierPage, /Invited you to join the team/);
  await fillField(cashierPage, 'Your name', 'Caio Ribeiro');
  await pressControl(cashierPage, 'Accept');
  await expect(cashierPage.getByRole('tab')).toHaveText([/Dashboard/, /Validate/]);

  await page.reload();
  await pressControl(page, /Caio Ribeiro/);
  await page.getByRole('switch', { name: 'Manage campaigns' }).click();
  await pressControl(page, 'Save');
  await expect(findText(page, 'Validate · Campaigns')).toBeVisible();
  await cashierPage.reload();
  await expect(cashierPage.getByRole('tab', { name: 'Campaigns' })).toBeVisible();

  await pressControl(page, /Caio Ribeiro/);
  await pressControl(page, 'Remove from team');
  await pressControl(page, 'Remove member');
  await expect(findText(page, 'No longer on the team')).toBeVisible();
  await pressControl(cashierPage, 'Campaigns', 'tab');
  await expect(findText(cashierPage, 'You are no longer on the team at Café Aurora.')).toBeVisible();
});

test('a customer creates a business and switches back to their wallet', async ({ page }) => {
  const { customer } = await createVoucherScenario();
  await openApp(page, '/wallet', customer);
  await pressControl(page, 'Switch profile');
  await pressControl(page, 'Create business');
  await fillField(page, 'Business name', 'Studio Onda');
  await fillField(page, 'CPF or CNPJ (optional)', 'ABCDEFGHIJKL81');
  await pressControl(page, 'Create business');
  await expect(page.getByText(/not a valid CPF or CNPJ/)).toBeVisible();

  await fillField(page, 'CPF or CNPJ (optional)', '12.ABC.345/01DE-35');
  await pressControl(page, 'Create business');
  await pressControl(page, 'Switch profile: Studio Onda');
  await expect(page.getByText('Café Aurora')).toHaveCount(0);

  await pressControl(page, /Customer/, 'radio');
  await expect(findText(page, 'Café Aurora')).toBeVisible();
  await expect(page.getByText('Studio Onda')).toHaveCount(0);
});
