import { expect, test } from '@playwright/test';
import { createCampaign, createOwner, createUser } from '../support/api';
import { fillField, findText, openApp, pressControl } from '../support/app';

test('acceptance 2: issue voucher', async ({ page }) => {
  const [owner, customer] = await Promise.all([createOwner(), createUser()]);
  await createCampaign(owner, { color: '#4338CA', defaultValueCents: 5000 });
  await openApp(page, '/business/issue', owner);

  await fillField(page, 'Customer', customer.email);
  await pressControl(page, 'Review');
  await pressControl(page, /^Issue R\$\s50\.00$/);
  await expect(page).toHaveURL(/\/business\/vouchers\/./);

  await openApp(page, '/wallet', customer);
  const ticket = page.getByRole('button', { name: /^Café Aurora, Birthday treat, R\$\s50\.00/ });
  await expect(ticket.locator('> div')).toHaveCSS('background-color', 'rgb(67, 56, 202)');
  await pressControl(page, 'Activity', 'tab');
  await expect(page.getByRole('heading', { name: 'Today' })).toBeVisible();
  await expect(page.getByText(/^Received · \d\d:\d\d$/)).toBeVisible();
  await expect(findText(page, '+R$ 50.00')).toBeVisible();
});
