import {
  createCampaign,
  createOwner,
  createUser,
  createVoucherScenario,
  signInAsMember,
} from '../support/api';
import { fillField, findText, openApp, pressControl, scrollToText } from '../support/app';
import { LARGE_AMOUNT_CENTS, LONG_NAME, test } from '../support/capture';

const LIST_PATH = '/business/campaigns';

test('campaigns list and page', async ({ page, t, captureScreen }) => {
  await openApp(page, LIST_PATH, await signInAsMember('helena@example.com'));
  await findText(page, 'Mimo de aniversário').waitFor();
  await captureScreen('campaigns-filled');

  await pressControl(page, /Mimo de aniversário/);
  await captureScreen('campaign-active');
  await pressControl(page, t('campaigns.actions.more'));
  await captureScreen('campaign-menu');
  await pressControl(page, new RegExp(t('campaigns.actions.close')));
  await captureScreen('campaign-close-dialog');
  await pressControl(page, t('common.cancel'));
  await pressControl(page, t('campaigns.actions.edit'));
  await captureScreen('campaign-editor-existing');
});

test('campaigns in every phase, with long names', async ({ page, t, captureScreen }) => {
  const campaignFields = {
    name: LONG_NAME,
    category: LONG_NAME,
    defaultValueCents: LARGE_AMOUNT_CENTS,
    validityDays: 3650,
  };
  const { owner, campaign, customer, redeem } = await createVoucherScenario(
    {},
    { businessName: LONG_NAME, campaignFields },
  );
  await redeem(LARGE_AMOUNT_CENTS - 1);
  await owner.post('/vouchers', { campaignId: campaign.id, customerEmail: customer.email });
  const draft = await createCampaign(owner, {
    name: 'Dia das Mães',
    status: 'draft',
    color: '#F7A8B8',
    presentationAllowed: false,
  });
  await createCampaign(owner, { name: 'Inverno', startsAt: '2020-06-01', endsAt: '2020-08-31' });

  await openApp(page, LIST_PATH, owner);
  await scrollToText(page, LONG_NAME);
  await captureScreen('campaigns-long');
  await pressControl(page, new RegExp(LONG_NAME));
  await captureScreen('campaign-long');
  await owner.patch(`/campaigns/${campaign.id}`, { status: 'closed' });
  await page.reload();
  await findText(page, t('campaigns.phaseNotes.closed')).waitFor();
  await scrollToText(page, t('campaigns.period'));
  await captureScreen('campaign-closed');
  await page.goto(`${LIST_PATH}/${draft.id}`);
  await findText(page, t('campaigns.phaseNotes.draft')).waitFor();
  await captureScreen('campaign-draft');
});

test('campaign editor', async ({ page, t, captureScreen, captureQueryStates }) => {
  const user = await createOwner();
  await captureQueryStates('campaigns', { path: LIST_PATH, user, apiPath: '/campaigns' });
  await openApp(page, LIST_PATH, user);
  await findText(page, t('campaigns.empty.all')).waitFor();
  await captureScreen('campaigns-empty');

  await pressControl(page, t('campaigns.empty.action'));
  await pressControl(page, t('campaigns.form.activate'));
  await captureScreen('campaign-editor-errors');
  await fillField(page, t('campaigns.form.name'), 'Vale-presente');
  await fillField(page, t('campaigns.form.defaultValue'), '100');
  await pressControl(page, t('campaigns.colors.magenta'), 'radio');
  await pressControl(page, t('campaigns.form.expiryTypes.days'), 'radio');
  await page.getByRole('checkbox').first().click();
  await scrollToText(page, t('campaigns.rules'));
  await captureScreen('campaign-editor-rules');
  await scrollToText(page, t('campaigns.period'));
  await captureScreen('campaign-editor-period');
  await page.getByRole('img', { name: /Vale-presente/ }).scrollIntoViewIfNeeded();
  await captureScreen('campaign-editor-filled');
  await pressControl(page, new RegExp(`^${t('campaigns.form.category')}:`));
  await captureScreen('campaign-editor-category');
});

test('leaving the editor with unsaved edits', async ({ page, t, captureScreen }) => {
  await openApp(page, LIST_PATH, await createOwner());
  await pressControl(page, t('campaigns.empty.action'));
  await fillField(page, t('campaigns.form.name'), 'Vale-presente');
  await pressControl(page, t('common.close'));
  await captureScreen('campaign-editor-discard');
});

test("a campaign's loading, error and offline states", async ({ captureQueryStates }) => {
  const user = await createOwner();
  const { id } = await createCampaign(user);
  await captureQueryStates('campaign', { path: `${LIST_PATH}/${id}`, user, apiPath: `/campaigns/${id}` });
});

test('issue voucher', async ({ page, context, t, captureScreen, captureQueryStates }) => {
  const path = '/business/issue';
  const user = await createOwner();
  await captureQueryStates('issue', { path, user, apiPath: '/campaigns/issuable' });
  await openApp(page, path, user);
  await findText(page, t('campaigns.field.empty')).waitFor();
  await captureScreen('issue-empty');

  const phone = `319${String(Date.now()).slice(-7).padStart(8, '8')}`;
  for (const name of ['Marina Souza', 'João Pires']) await (await createUser(name)).patch('/me', { phone });
  await createCampaign(user, { name: LONG_NAME, color: '#FABB5B', defaultValueCents: LARGE_AMOUNT_CENTS });
  await createCampaign(user, {
    name: 'Aniversário',
    validityDays: 30,
    rules: { minSpendCents: 2500, weekdays: [1, 2, 3, 4, 5] },
  });
  await page.reload();
  await pressControl(page, t('issue.review'));
  await captureScreen('issue-errors');
  await pressControl(page, new RegExp(`^${t('campaigns.field.label')}:`));
  await captureScreen('issue-campaigns');
  await pressControl(page, /Aniversário/, 'radio');
  await fillField(page, t('issue.customer.label'), 'nova@example.com');
  await findText(page, t('issue.customer.noAccount')).scrollIntoViewIfNeeded();
  await captureScreen('issue-new-address');
  await fillField(page, t('issue.customer.label'), phone);
  await pressControl(page, /Marina S\./, 'radio');
  await captureScreen('issue-phone-matches');
  await page.getByRole('switch', { name: t('issue.customize') }).check();
  await scrollToText(page, t('issue.customize'));
  await captureScreen('issue-overrides');
  await pressControl(page, t('issue.review'));
  await captureScreen('issue-confirmation');
  await context.setOffline(true);
  await captureScreen('issue-confirmation-offline');
});
