import { createCampaign, createOwner, createUser, signInAsMember } from '../support/api';
import { fillField, findText, openApp, pressControl } from '../support/app';
import { LARGE_AMOUNT_CENTS, LONG_NAME, test } from '../support/capture';

function approveLink(paymentUrl) {
  return fetch(paymentUrl, { method: 'POST', body: new URLSearchParams({ type: 'payment.approved' }) });
}

test('purchases in each status', async ({ page, context, t, captureScreen }) => {
  await openApp(page, '/business/purchases', await signInAsMember('helena@example.com'));
  await findText(page, /150[.,]00/).waitFor();
  await captureScreen('purchases-filled');

  const amounts = {
    pix: /60[.,]00/,
    link: /100[.,]00/,
    confirmed: /150[.,]00/,
    failed: /45[.,]00/,
    refunded: /80[.,]00/,
  };
  for (const [state, amount] of Object.entries(amounts)) {
    await pressControl(page, amount);
    await captureScreen(`purchase-${state}`);
    await pressControl(page, t('common.back'));
  }

  await pressControl(page, amounts.pix);
  await pressControl(page, t('purchases.decisions.fail.action'));
  await captureScreen('purchase-dialog');
  await pressControl(page, t('common.cancel'));
  await context.setOffline(true);
  await captureScreen('purchase-cached-offline');
});

test('the first purchase', async ({ page, t, captureScreen, captureQueryStates }) => {
  const owner = await createOwner();
  await createCampaign(owner);
  await captureQueryStates('purchases', { path: '/business/purchases', user: owner, apiPath: '/purchases' });
  await openApp(page, '/business/purchases', owner);
  await findText(page, t('purchases.empty.title')).waitFor();
  await captureScreen('purchases-empty');

  await pressControl(page, t('purchases.new'));
  await findText(page, t('purchases.pix.setUp')).waitFor();
  await captureScreen('new-purchase-empty');
  await pressControl(page, t('purchases.form.record'));
  await captureScreen('new-purchase-invalid');

  await fillField(page, t('purchases.form.amount'), '100,00');
  await pressControl(page, new RegExp(t('purchases.form.link')), 'radio');
  await pressControl(page, t('purchases.form.isGift'), 'switch');
  await fillField(page, t('purchases.form.recipient'), 'joao@example.com');
  await captureScreen('new-purchase-gift');
});

test('purchases that need attention, with long names', async ({
  page,
  t,
  captureScreen,
  captureQueryStates,
}) => {
  const [owner, customer] = await Promise.all([createOwner(LONG_NAME), createUser(LONG_NAME)]);
  const campaign = await createCampaign(owner, { name: LONG_NAME });
  const sale = {
    amountCents: LARGE_AMOUNT_CENTS,
    customerEmail: customer.email,
    autoIssue: { campaignId: campaign.id },
  };
  const counterPayment = await owner.post('/purchases', { ...sale, method: 'manual', tenderType: 'pix' });
  const underpaid = await owner.post('/purchases', { ...sale, method: 'link' });
  const undelivered = await owner.post('/purchases', { ...sale, method: 'link' });
  await owner.patch(`/campaigns/${campaign.id}`, { status: 'closed' });
  await createCampaign(owner);
  await approveLink(underpaid.paymentUrl.replace(/\d+$/, '100'));
  await approveLink(undelivered.paymentUrl);

  const apiPath = `/purchases/${underpaid.id}`;
  await captureQueryStates('purchase', { path: `/business${apiPath}`, user: owner, apiPath });
  for (const [state, { id }] of Object.entries({
    counter: counterPayment,
    mismatch: underpaid,
    undelivered,
  })) {
    await openApp(page, `/business/purchases/${id}`, owner);
    await findText(page, t('purchases.detail.reference')).waitFor();
    await captureScreen(`purchase-${state}-long`);
  }

  await openApp(page, '/business/purchases', owner);
  await findText(page, t('purchases.wrongAmount')).waitFor();
  await captureScreen('purchases-long');

  await pressControl(page, t('common.tabs.dashboard'), 'tab');
  await findText(page, t('purchases.dashboard.pending')).scrollIntoViewIfNeeded();
  await captureScreen('purchases-dashboard');

  await openApp(page, '/business/issue', owner);
  await pressControl(page, `${t('purchases.linkField.label')}: ${t('purchases.linkField.none')}`);
  await page.getByRole('radio').first().waitFor();
  await captureScreen('purchases-picker');
  await page.getByRole('radio').first().click();
  await captureScreen('purchases-picked');

  await page.goto(undelivered.paymentUrl);
  await pressControl(page, 'Refund');
  await captureScreen('purchases-fake-checkout');
});

test('Pix settings', async ({ page, t, captureScreen, captureQueryStates }) => {
  const owner = await createOwner();
  await captureQueryStates('pix', { path: '/business/pix', user: owner, apiPath: '/business/pix' });
  await openApp(page, '/business/pix', owner);
  await findText(page, t('purchases.pix.heading')).waitFor();
  await captureScreen('pix-empty');

  await fillField(page, t('purchases.pix.key'), '51998259765');
  await fillField(page, t('purchases.pix.city'), 'Belo Horizonte');
  await pressControl(page, t('common.save'));
  await findText(page, t('purchases.errorReasons.ambiguous_pix_key')).waitFor();
  await captureScreen('pix-invalid');

  await fillField(page, t('purchases.pix.key'), '71c7d9be-4b85-4e43-9f1c-1f3b8b4e9a2d');
  await pressControl(page, t('common.save'));
  await findText(page, t('purchases.pix.saved')).waitFor();
  await captureScreen('pix-saved');

  await pressControl(page, t('purchases.pix.remove'));
  await captureScreen('pix-remove-dialog');
});
