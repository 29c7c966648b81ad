import {
  createCampaign,
  createOwner,
  createUser,
  createVoucherScenario,
  signInAsMember,
} from '../support/api';
import { fillField, findText, openApp, press, scrollToText } from '../support/app';
import { LARGE_AMOUNT_CENTS, LONG_NAME, test } from '../support/capture';

const LIST_PATH = '/business/campaigns';

test('campaigns list and page', async ({ page, t, capture }) => {
  await openApp(page, LIST_PATH, await signInAsMember('helena@example.com'));
  await findText(page, 'Mimo de aniversário').waitFor();
  await capture('campaigns-filled');

  await press(page, /Mimo de aniversário/);
  await capture('campaign-active');
  await press(page, t('campaigns.actions.more'));
  await capture('campaign-menu');
  await press(page, new RegExp(t('campaigns.actions.close')));
  await capture('campaign-close-dialog');
  await press(page, t('common.cancel'));
  await press(page, t('campaigns.actions.edit'));
  await capture('campaign-editor-existing');
});

test('campaigns in every phase, with long names', async ({ page, t, capture }) => {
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
  await capture('campaigns-long');
  await press(page, new RegExp(LONG_NAME));
  await capture('campaign-long');
  await owner.patch(`/campaigns/${campaign.id}`, { status: 'closed' });
  await page.reload();
  await findText(page, t('campaigns.phaseNotes.closed')).waitFor();
  await scrollToText(page, t('campaigns.period'));
  await capture('campaign-closed');
  await page.goto(`${LIST_PATH}/${draft.id}`);
  await findText(page, t('campaigns.phaseNotes.draft')).waitFor();
  await capture('campaign-draft');
});

test('campaign editor', async ({ page, t, capture, captureQueryStates }) => {
  const user = await createOwner();
  await captureQueryStates('campaigns', { path: LIST_PATH, user, apiPath: '/campaigns' });
  await openApp(page, LIST_PATH, user);
  await findText(page, t('campaigns.empty.all')).waitFor();
  await capture('campaigns-empty');

  await press(page, t('campaigns.empty.action'));
  await press(page, t('campaigns.form.activate'));
  await capture('campaign-editor-errors');
  await fillField(page, t('campaigns.form.name'), 'Vale-presente');
  await fillField(page, t('campaigns.form.defaultValue'), '100');
  await press(page, t('campaigns.colors.magenta'), 'radio');
  await press(page, t('campaigns.form.expiryTypes.days'), 'radio');
  await page.getByRole('checkbox').first().click();
  await scrollToText(page, t('campaigns.rules'));
  await capture('campaign-editor-rules');
  await scrollToText(page, t('campaigns.period'));
  await capture('campaign-editor-period');
  await page.getByRole('img', { name: /Vale-presente/ }).scrollIntoViewIfNeeded();
  await capture('campaign-editor-filled');
  await press(page, new RegExp(`^${t('campaigns.form.category')}:`));
  await capture('campaign-editor-category');
});

test('leaving the editor with unsaved edits', async ({ page, t, capture }) => {
  await openApp(page, LIST_PATH, await createOwner());
  await press(page, t('campaigns.empty.action'));
  await fillField(page, t('campaigns.form.name'), 'Vale-presente');
  await press(page, t('common.close'));
  await capture('campaign-editor-discard');
});

test("a campaign's loading, error and offline states", async ({ captureQueryStates }) => {
  const user = await createOwner();
  const { id } = await createCampaign(user);
  await captureQueryStates('campaign', { path: `${LIST_PATH}/${id}`, user, apiPath: `/campaigns/${id}` });
});

test('issue voucher', async ({ page, context, t, capture, captureQueryStates }) => {
  const path = '/business/issue';
  const user = await createOwner();
  await captureQueryStates('issue', { path, user, apiPath: '/campaigns/issuable' });
  await openApp(page, path, user);
  await findText(page, t('campaigns.field.empty')).waitFor();
  await capture('issue-empty');

  const phone = `319${String(Date.now()).slice(-7).padStart(8, '8')}`;
  for (const name of ['Marina Souza', 'João Pires']) await (await createUser(name)).patch('/me', { phone });
  await createCampaign(user, { name: LONG_NAME, color: '#FABB5B', defaultValueCents: LARGE_AMOUNT_CENTS });
  await createCampaign(user, {
    name: 'Aniversário',
    validityDays: 30,
    rules: { minSpendCents: 2500, weekdays: [1, 2, 3, 4, 5] },
  });
  await page.reload();
  await press(page, t('issue.review'));
  await capture('issue-errors');
  await press(page, new RegExp(`^${t('campaigns.field.label')}:`));
  await capture('issue-campaigns');
  await press(page, /Aniversário/, 'radio');
  await fillField(page, t('issue.customer.label'), 'nova@example.com');
  await findText(page, t('issue.customer.noAccount')).scrollIntoViewIfNeeded();
  await capture('issue-new-address');
  await fillField(page, t('issue.customer.label'), phone);
  await press(page, /Marina S\./, 'radio');
  await capture('issue-phone-matches');
  await page.getByRole('switch', { name: t('issue.customize') }).check();
  await scrollToText(page, t('issue.customize'));
  await capture('issue-overrides');
  await press(page, t('issue.review'));
  await capture('issue-confirmation');
  await context.setOffline(true);
  await capture('issue-confirmation-offline');
});
