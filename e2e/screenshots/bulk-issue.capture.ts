import { createCampaign, createEmail, createOwner } from '../support/api';
import { fillField, findText, openApp, pressControl } from '../support/app';
import { LONG_NAME, test } from '../support/capture';
import { pickFile } from '../support/files';

test('bulk issue from a file', async ({ page, t, captureScreen }) => {
  const owner = await createOwner();
  const campaign = await createCampaign(owner, { name: LONG_NAME, validityDays: 90 });
  const emails = Array.from({ length: 620 }, () => createEmail('ana'));
  await owner.post('/vouchers', { campaignId: campaign.id, customerEmail: emails[0] });
  const rows = emails.map((email, index) => `Ana;${email};${['99.999,99', '', '35'][Math.min(index, 2)]}`);
  await openApp(page, '/business/bulk-issue', owner);
  await findText(page, LONG_NAME).waitFor();
  await captureScreen('bulk-empty');

  await pickFile(page, new RegExp(t('imports.file.choose')), 'clientes.xlsx', 'PK\x03\x04');
  await captureScreen('bulk-file');
  await pressControl(page, t('imports.review'));
  await findText(page, t('imports.unreadableList')).waitFor();
  await captureScreen('bulk-workbook');

  await pressControl(page, t('imports.changeList'));
  await pickFile(page, /clientes.xlsx/, 'clientes.csv', ['Nome;E-mail;Valor', ...rows].join('\n'));
  await pressControl(page, t('imports.review'));
  await findText(page, t('imports.total')).waitFor();
  await captureScreen('bulk-review');
  await findText(page, t('imports.moreRecipients', { count: 615 })).scrollIntoViewIfNeeded();
  await captureScreen('bulk-review-end');

  await pressControl(page, t('imports.issue', { count: 620 }));
  await captureScreen('bulk-confirm');
  const pendingRoute = new Promise((resolve) => page.route(/expectedTotalCents/, resolve, { times: 1 }));
  await pressControl(page, new RegExp(t('imports.confirm.action', { amount: 'R' })));
  await captureScreen('bulk-issuing');

  await (await pendingRoute).abort();
  await findText(page, t('imports.unknown.title')).waitFor();
  await captureScreen('bulk-unknown');

  await pressControl(page, t('common.retry'));
  await findText(page, t('imports.issued.title', { count: 620 })).waitFor();
  await captureScreen('bulk-issued');
});

test('bulk issue from pasted text', async ({ page, context, t, captureScreen }) => {
  const owner = await createOwner();
  await createCampaign(owner);
  await openApp(page, '/business/bulk-issue', owner);
  await pressControl(page, t('imports.sources.text'), 'radio');
  await pressControl(page, t('imports.review'));
  await captureScreen('bulk-paste-required');

  const lines = [
    'davi@example.com',
    'elisa.example.com',
    'iara@example.com 2.500',
    'Davi@example.com',
    LONG_NAME,
  ];
  await fillField(page, t('imports.text.label'), lines.join('\n'));
  await pressControl(page, t('imports.review'));
  await findText(page, t('imports.problemCount', { count: 4 })).waitFor();
  await captureScreen('bulk-problems');

  await pressControl(page, t('imports.changeList'));
  await context.setOffline(true);
  await captureScreen('bulk-offline');
});
