import { expect, test } from '@playwright/test';
import { createCampaign, createOwner, createUser } from './support/api';
import { fillField, findText, openApp, pressControl } from './support/app';

test('the owner adds a Pix key during a sale, shows its code and confirms it', async ({ page }) => {
  const [owner, customer] = await Promise.all([createOwner(), createUser()]);
  await createCampaign(owner);
  await openApp(page, '/business/purchases', owner);
  await pressControl(page, 'New purchase');
  await fillField(page, 'Amount', '43.50');
  await fillField(page, 'Customer', customer.email);

  await pressControl(page, /Add Pix key/);
  await fillField(page, 'Pix key', '(31) 98888-0000');
  await fillField(page, 'City', 'Belo Horizonte');
  await pressControl(page, 'Save');
  await expect(findText(page, '+5531988880000')).toBeVisible();
  await pressControl(page, 'Back');
  await pressControl(page, 'Show Pix code');
  await expect(findText(page, /^000201.*\+5531988880000.*540543\.50/)).toBeVisible();

  await pressControl(page, 'Confirm payment');
  await pressControl(page, /^Confirm R\$\s43\.50$/);
  await expect(findText(page, 'Payment confirmed')).toBeVisible();
  expect((await customer.get('/vouchers')).items).toMatchObject([{ balanceCents: 4350 }]);
});
