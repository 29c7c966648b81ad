import { createCampaign, createEmail, createOwner } from '../support/api';
import { fillField, findText, openApp, press } from '../support/app';
import { LONG_NAME, test } from '../support/capture';
import { pickFile } from '../support/files';

test('bulk issue from a file', async ({ page, t, capture }) => {
  const owner = await createOwner();
  const campaign = await createCampaign(owner, { name: LONG_NAME, validityDays: 90 });
  const emails = Array.from({ length: 620 }, () => createEmail('ana'));
  await owner.post('/vouchers', { campaignId: campaign.id, customerEmail: emails[0] });
  const rows = emails.map((email, index) => `Ana;${email};${['99.999,99', '', '35'][Math.min(index, 2)]}`);
  await openApp(page, '/business/bulk-issue', owner);
  await findText(page, LONG_NAME).waitFor();
  await capture('bulk-empty');

  await pickFile(page, new RegExp(t('imports.file.choose')), 'clientes.xlsx', 'PK\x03\x04');
  await capture('bulk-file');
  await press(page, t('imports.review'));
  await findText(page, t('imports.unreadableList')).waitFor();
  await capture('bulk-workbook');

  await press(page, t('imports.changeList'));
  await pickFile(page, /clientes.xlsx/, 'clientes.csv', ['Nome;E-mail;Valor', ...rows].join('\n'));
  await press(page, t('imports.review'));
  await findText(page, t('imports.total')).waitFor();
  await capture('bulk-review');
  await findText(page, t('imports.moreRecipients', { count: 615 })).scrollIntoViewIfNeeded();
  await capture('bulk-review-end');

  await press(page, t('imports.issue', { count: 620 }));
  await capture('bulk-confirm');
  const pendingRoute = new Promise((resolve) => page.route(/expectedTotalCents/, resolve, { times: 1 }));
  await press(page, new RegExp(t('imports.confirm.action', { amount: 'R' })));
  await capture('bulk-issuing');

  await (await pendingRoute).abort();
  await findText(page, t('imports.unknown.title')).waitFor();
  await capture('bulk-unknown');

  await press(page, t('common.retry'));
  await findText(page, t('imports.issued.title', { count: 620 })).waitFor();
  await capture('bulk-issued');
});

test('bulk issue from pasted text', async ({ page, context, t, capture }) => {
  const owner = await createOwner();
  await createCampaign(owner);
  await openApp(page, '/business/bulk-issue', owner);
  await press(page, t('imports.sources.text'), 'radio');
  await press(page, t('imports.review'));
  await capture('bulk-paste-required');

  const lines = [
    'davi@example.com',
    'elisa.example.com',
    'iara@example.com 2.500',
    'Davi@example.com',
    LONG_NAME,
  ];
  await fillField(page, t('imports.text.label'), lines.join('\n'));
  await press(page, t('imports.review'));
  await findText(page, t('imports.problemCount', { count: 4 })).waitFor();
  await capture('bulk-problems');

  await press(page, t('imports.changeList'));
  await context.setOffline(true);
  await capture('bulk-offline');
});
