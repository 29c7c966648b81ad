import { expect, test } from '@playwright/test';
import { createCampaign, createOwner, createUser } from './support/api';
import { fillField, findText, openApp, press } from './support/app';

test('an owner creates a campaign and issues a customized voucher by phone', async ({ page }) => {
  const [owner, customer] = await Promise.all([createOwner(), createUser('Joana Prado')]);
  await customer.patch('/me', { phone: '+5531977771234' });
  await openApp(page, '/business/campaigns', owner);

  await press(page, 'Create a campaign');
  await fillField(page, 'Name', 'Gift card');
  await press(page, 'Default value', 'textbox');
  await page.keyboard.type('10000', { delay: 100 });
  await press(page, 'Magenta', 'radio');
  await press(page, 'After some days', 'radio');
  await press(page, 'Activate');

  await press(page, 'Issue voucher');
  await fillField(page, 'Customer', '(31) 97777-1234');
  await press(page, /Joana P\./, 'radio');
  await page.getByRole('switch', { name: 'Customize this voucher' }).check();
  await fillField(page, 'Maximum per use', '4,35');
  await press(page, 'Review');
  await press(page, /^Issue R\$\s100\.00$/);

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
  await press(page, 'Edit');
  await press(page, 'On a date', 'radio');
  await press(page, /^Last valid day:/);
  await page.getByLabel('Date picker').fill('2099-03-31');

  for (let saveCount = 0; saveCount < 3; saveCount += 1) {
    await press(page, 'Save changes');
    await press(page, 'Edit');
    await expect(page.getByRole('button', { name: 'Last valid day: 31 Mar 2099' })).toBeVisible();
  }

  const lisbonPage = await browser.newPage({ timezoneId: 'Europe/Lisbon' });
  await openApp(lisbonPage, path, owner);
  await expect(findText(lisbonPage, 'Until 31 Mar 2099')).toBeVisible();
  await Promise.all([page.close(), lisbonPage.close()]);
});
