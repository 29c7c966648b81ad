import { createEmail, createOwner, createVoucherScenario, signInAsMember } from '../support/api';
import { findText, openApp, press, scrollToText } from '../support/app';
import { LARGE_AMOUNT_CENTS, LONG_NAME, test } from '../support/capture';

test('reports', async ({ page, context, t, capture }) => {
  await openApp(page, '/business/reports', await signInAsMember('helena@example.com'));
  await findText(page, t('reports.outstanding')).waitFor();
  await capture('reports-filled');
  await scrollToText(page, t('reports.chart.title.day'));
  await capture('reports-chart');

  await press(page, t('reports.periods.last90Days'), 'radio');
  await scrollToText(page, t('reports.chart.title.week'));
  await press(page, t('reports.chart.showTable'));
  await capture('reports-figures');

  await page.route(/exports/, (route) => route.abort());
  await press(page, new RegExp(t('reports.exports.transactions.title')));
  await scrollToText(page, t('reports.exports.failed'));
  await capture('reports-export-failed');

  await press(page, t('reports.periods.custom'), 'radio');
  await context.setOffline(true);
  await capture('reports-custom-offline');
});

test('reports with long names and large amounts', async ({ page, t, capture }) => {
  const { owner, campaign, redeem } = await createVoucherScenario(
    { valueCents: LARGE_AMOUNT_CENTS, rules: { singleUse: true } },
    { campaignFields: { name: LONG_NAME, defaultValueCents: LARGE_AMOUNT_CENTS, validityDays: 10 } },
  );
  await redeem(1_234_567);
  for (let index = 0; index < 12; index += 1) {
    await owner.post('/vouchers', { campaignId: campaign.id, customerEmail: createEmail() });
  }
  await openApp(page, '/business/reports', owner);
  await findText(page, t('reports.outstanding')).waitFor();
  await capture('reports-long');

  await press(page, new RegExp(LONG_NAME));
  await capture('reports-campaign');
});

test('reports without data', async ({ page, t, capture, captureQueryStates }) => {
  const user = await createOwner();
  await captureQueryStates('reports', { path: '/business/reports', user, apiPath: '/business/report' });
  await openApp(page, '/business/reports', user);
  await findText(page, t('reports.empty.title')).waitFor();
  await capture('reports-empty');
});
