import { createEmail, createOwner, createVoucherScenario, signInAsMember } from '../support/api';
import { findText, openApp, pressControl, scrollToText } from '../support/app';
import { LARGE_AMOUNT_CENTS, LONG_NAME, test } from '../support/capture';

test('reports', async ({ page, context, t, captureScreen }) => {
  await openApp(page, '/business/reports', await signInAsMember('helena@example.com'));
  await findText(page, t('reports.outstanding')).waitFor();
  await captureScreen('reports-filled');
  await scrollToText(page, t('reports.chart.title.day'));
  await captureScreen('reports-chart');

  await pressControl(page, t('reports.periods.last90Days'), 'radio');
  await scrollToText(page, t('reports.chart.title.week'));
  await pressControl(page, t('reports.chart.showTable'));
  await captureScreen('reports-figures');

  await page.route(/exports/, (route) => route.abort());
  await pressControl(page, new RegExp(t('reports.exports.transactions.title')));
  await scrollToText(page, t('reports.exports.failed'));
  await captureScreen('reports-export-failed');

  await pressControl(page, t('reports.periods.custom'), 'radio');
  await context.setOffline(true);
  await captureScreen('reports-custom-offline');
});

test('reports with long names and large amounts', async ({ page, t, captureScreen }) => {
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
  await captureScreen('reports-long');

  await pressControl(page, new RegExp(LONG_NAME));
  await captureScreen('reports-campaign');
});

test('reports without data', async ({ page, t, captureScreen, captureQueryStates }) => {
  const user = await createOwner();
  await captureQueryStates('reports', { path: '/business/reports', user, apiPath: '/business/report' });
  await openApp(page, '/business/reports', user);
  await findText(page, t('reports.empty.title')).waitFor();
  await captureScreen('reports-empty');
});
