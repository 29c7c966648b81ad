import { expect, test } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { createCampaign, createEmail, createOwner, createUser } from './support/api';
import { fillField, findText, openApp, pressControl } from './support/app';
import { pickFile } from './support/files';

test("a spreadsheet becomes vouchers in a wallet, and rows of the report's export", async ({ page }) => {
  const [owner, customer] = await Promise.all([createOwner(), createUser()]);
  await createCampaign(owner, { name: '=1+1', defaultValueCents: 2500 });
  const file = `Nome;E-mail;Valor\r\nConceição;${customer.email};R$ 1.234,56\r\nJoão;${createEmail()};\r\n`;

  await openApp(page, '/business/bulk-issue', owner);
  await pickFile(page, /Choose a file/, 'clientes.csv', Buffer.from(file, 'latin1'));
  await pressControl(page, 'Review list');
  await pressControl(page, 'Issue 2 vouchers');
  await pressControl(page, /Issue R\$\s1,259.56/);
  await expect(findText(page, '2 vouchers issued')).toBeVisible();

  await openApp(page, '/business/reports', owner);
  await expect(findText(page, 'R$ 1,259.56')).toBeVisible();
  const [download] = await Promise.all([page.waitForEvent('download'), pressControl(page, /Transactions/)]);
  const [header, ...rows] = (await readFile(await download.path(), 'utf8')).trimEnd().split('\r\n');
  expect(header).toMatch(/^\uFEFFDate,Time,Type,Reason,Amount/);
  expect(rows).toEqual([
    expect.stringContaining(`,Issue,,1234.56,1234.56,,Helena Martins,'=1+1,Marina S.,${customer.email},`),
    expect.stringContaining(',Issue,,25.00,'),
  ]);

  await openApp(page, '/wallet', customer);
  await expect(page.getByRole('button', { name: /Café Aurora, =1\+1, R\$\s1,234.56/ })).toBeVisible();
});

test('a retry after a lost response issues nothing twice', async ({ page }) => {
  const owner = await createOwner();
  const campaign = await createCampaign(owner);
  await openApp(page, '/business/bulk-issue', owner);
  await pressControl(page, 'Paste addresses', 'radio');
  await fillField(page, 'E-mail addresses', `${createEmail()}\n${createEmail()} 10,00`);
  await pressControl(page, 'Review list');
  await pressControl(page, 'Issue 2 vouchers');
  const dropResponse = (route) => route.fetch().then(() => route.abort());
  await page.route(/expectedTotalCents/, dropResponse, { times: 1 });

  await pressControl(page, /Issue R\$\s60.00/);
  await expect(findText(page, 'No confirmation yet')).toBeVisible();
  await pressControl(page, 'Try again');

  await expect(findText(page, '2 vouchers issued')).toBeVisible();
  expect(await owner.get(`/campaigns/${campaign.id}`)).toMatchObject({ issuedCount: 2 });
});
