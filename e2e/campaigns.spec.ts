import { expect, test } from '@playwright/test';
import { createCampaign, createOwner, createUser } from './support/api';
import { fillField, findText, openApp, pressControl } from './support/app';

test('an owner creates a campaign and issues a customized voucher by phone', async ({ page }) => {
  const [owner, customer] = await Promise.all([createOwner(), createUser('Joana Prado')]);
  await customer.patch('/me', { phone: '+5531977771234' });
  await openApp(page, '/business/campaigns', owner);

  await pressControl(page, 'Create a campaign');
  await fillField(page, 'Name', 'Gift card');
  await pressControl(page, 'Default value', 'textbox');
  await page.keyboard.type('10000', { delay: 100 });
  await pressControl(page, 'Magenta', 'radio');
  await pressControl(page, 'After some days', 'radio');
  await pressControl(page, 'Activate');

  await pressControl(page, 'Issue voucher');
  await fillField(page, 'Customer', '(31) 97777-1234');
  await pressControl(page, /Joana P\./, 'radio');
  await page.getByRole('switch', { name: 'Customize this voucher' }).check();
  await fillField(page, 'Maximum per use', '4,35');
  await pressControl(page, 'Review');
  await pressControl(page, /^Issue R\$\s100\.00$/);

  await expect(page).toHaveURL(/\/business\/vouchers\/[\da-f-]{36}/);
  expect((await customer.get('/vouchers')).items).toMatchObject([
    { balanceCents: 10000, color: '#A21C6B', daysUntilExpiry: 90, rules: { maxPerUseCents: 435 } },
  ]);
});

test('a day saved three times in Rio Branco is the same day in Lisbon', async ({ browser }) => {
  const owner = await createOwner();
  const path = `/business/campaigns/${(await createCampaign(owner)).id}`;
  const page = await browser.newPage({ timezoneId: 'America/Rio_Branco' });
  await openApp(page, path, owner);
  await pressControl(page, 'Edit');
  await pressControl(page, 'On a date', 'radio');
  await pressControl(page, /^Last valid day:/);
  await page.getByLabel('Date picker').fill('2099-03-31');

  for (let saveCount = 0; saveCount < 3; saveCount += 1) {
    await pressControl(page, 'Save changes');
    await pressControl(page, 'Edit');
    await expect(page.getByRole('button', { name: 'Last valid day: 31 Mar 2099' })).toBeVisible();
  }

  const lisbonPage = await browser.newPage({ timezoneId: 'Europe/Lisbon' });
  await openApp(lisbonPage, path, owner);
  await expect(findText(lisbonPage, 'Until 31 Mar 2099')).toBeVisible();
  await Promise.all([page.close(), lisbonPage.close()]);
});
