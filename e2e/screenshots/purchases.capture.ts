import { createCampaign, createOwner, createUser, signInAsMember } from '../support/api';
import { fillField, findText, openApp, press } from '../support/app';
import { LARGE_AMOUNT_CENTS, LONG_NAME, test } from '../support/capture';

function approveLink(paymentUrl) {
  return fetch(paymentUrl, { method: 'POST', body: new URLSearchParams({ type: 'payment.approved' }) });
}

test('purchases in each status', async ({ page, context, t, capture }) => {
  await openApp(page, '/business/purchases', await signInAsMember('helena@example.com'));
  await findText(page, /150[.,]00/).waitFor();
  await capture('purchases-filled');

  const amounts = {
    pix: /60[.,]00/,
    link: /100[.,]00/,
    confirmed: /150[.,]00/,
    failed: /45[.,]00/,
    refunded: /80[.,]00/,
  };
  for (const [state, amount] of Object.entries(amounts)) {
    await press(page, amount);
    await capture(`purchase-${state}`);
    await press(page, t('common.back'));
  }

  await press(page, amounts.pix);
  await press(page, t('purchases.decisions.fail.action'));
  await capture('purchase-dialog');
  await press(page, t('common.cancel'));
  await context.setOffline(true);
  await capture('purchase-cached-offline');
});

test('the first purchase', async ({ page, t, capture, captureQueryStates }) => {
  const owner = await createOwner();
  await createCampaign(owner);
  await captureQueryStates('purchases', { path: '/business/purchases', user: owner, apiPath: '/purchases' });
  await openApp(page, '/business/purchases', owner);
  await findText(page, t('purchases.empty.title')).waitFor();
  await capture('purchases-empty');

  await press(page, t('purchases.new'));
  await findText(page, t('purchases.pix.setUp')).waitFor();
  await capture('new-purchase-empty');
  await press(page, t('purchases.form.record'));
  await capture('new-purchase-invalid');

  await fillField(page, t('purchases.form.amount'), '100,00');
  await press(page, new RegExp(t('purchases.form.link')), 'radio');
  await press(page, t('purchases.form.isGift'), 'switch');
  await fillField(page, t('purchases.form.recipient'), 'joao@example.com');
  await capture('new-purchase-gift');
});

test('purchases that need attention, with long names', async ({ page, t, capture, captureQueryStates }) => {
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
    await capture(`purchase-${state}-long`);
  }

  await openApp(page, '/business/purchases', owner);
  await findText(page, t('purchases.wrongAmount')).waitFor();
  await capture('purchases-long');

  await press(page, t('common.tabs.dashboard'), 'tab');
  await findText(page, t('purchases.dashboard.pending')).scrollIntoViewIfNeeded();
  await capture('purchases-dashboard');

  await openApp(page, '/business/issue', owner);
  await press(page, `${t('purchases.linkField.label')}: ${t('purchases.linkField.none')}`);
  await page.getByRole('radio').first().waitFor();
  await capture('purchases-picker');
  await page.getByRole('radio').first().click();
  await capture('purchases-picked');

  await page.goto(undelivered.paymentUrl);
  await press(page, 'Refund');
  await capture('purchases-fake-checkout');
});

test('Pix settings', async ({ page, t, capture, captureQueryStates }) => {
  const owner = await createOwner();
  await captureQueryStates('pix', { path: '/business/pix', user: owner, apiPath: '/business/pix' });
  await openApp(page, '/business/pix', owner);
  await findText(page, t('purchases.pix.heading')).waitFor();
  await capture('pix-empty');

  await fillField(page, t('purchases.pix.key'), '51998259765');
  await fillField(page, t('purchases.pix.city'), 'Belo Horizonte');
  await press(page, t('common.save'));
  await findText(page, t('purchases.errorReasons.ambiguous_pix_key')).waitFor();
  await capture('pix-invalid');

  await fillField(page, t('purchases.pix.key'), '71c7d9be-4b85-4e43-9f1c-1f3b8b4e9a2d');
  await press(page, t('common.save'));
  await findText(page, t('purchases.pix.saved')).waitFor();
  await capture('pix-saved');

  await press(page, t('purchases.pix.remove'));
  await capture('pix-remove-dialog');
});
