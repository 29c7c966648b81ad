import { createUser, createVoucherScenario, signIn } from '../support/api';
import { findText, openApp, pressControl } from '../support/app';
import { LARGE_AMOUNT_CENTS, LONG_NAME, test } from '../support/capture';

test('wallet', async ({ page, context, t, captureScreen }) => {
  await openApp(page, '/wallet', await signIn('marina@example.com'));
  await findText(page, 'Café Aurora').waitFor();
  await captureScreen('wallet-filled');

  await pressControl(page, new RegExp(t('wallet.filters.used')), 'radio');
  await findText(page, t('vouchers.status.cancelled')).waitFor();
  await captureScreen('wallet-used');

  await pressControl(page, new RegExp(t('wallet.filters.expired')), 'radio');
  await captureScreen('wallet-expired');

  await pressControl(page, new RegExp(t('wallet.filters.active')), 'radio');
  await pressControl(page, /Mimo de aniversário/);
  await findText(page, t('wallet.detail.history')).waitFor();
  await captureScreen('voucher-filled');

  await pressControl(page, t('common.back'));
  await pressControl(page, t('common.tabs.activity'), 'tab');
  await page.getByText(t('transactions.kinds.issue')).first().waitFor();
  await captureScreen('activity-filled');

  await context.setOffline(true);
  await pressControl(page, t('common.tabs.wallet'), 'tab');
  await captureScreen('wallet-cached-offline');
});

test('empty wallet and activity', async ({ page, t, captureScreen, captureQueryStates }) => {
  const user = await createUser(null);
  await captureQueryStates('wallet', { path: '/wallet', user, apiPath: '/vouchers' });
  await openApp(page, '/wallet', user);
  await findText(page, t('wallet.empty.wallet')).waitFor();
  await captureScreen('wallet-empty');

  await pressControl(page, t('common.tabs.activity'), 'tab');
  await findText(page, t('wallet.activity.empty')).waitFor();
  await captureScreen('activity-empty');
});

test('a restricted voucher with long names', async ({ page, t, captureScreen }) => {
  const rules = { weekdays: [1, 3, 5], minSpendCents: LARGE_AMOUNT_CENTS, singleUse: true };
  const names = { businessName: LONG_NAME, campaignFields: { name: LONG_NAME } };
  const { customer, voucher } = await createVoucherScenario(
    { valueCents: LARGE_AMOUNT_CENTS, presentationAllowed: false, rules },
    names,
  );
  await openApp(page, `/vouchers/${voucher.id}`, customer);
  await findText(page, t('errors.codes.presentation_restricted')).waitFor();
  await captureScreen('voucher-restricted-long');

  await page.goto('/activity');
  await findText(page, LONG_NAME).waitFor();
  await captureScreen('activity-long');
});

test('loading, error and offline states', async ({ captureQueryStates }) => {
  const { customer: user, voucher } = await createVoucherScenario();
  const voucherPath = `/vouchers/${voucher.id}`;
  const historyPath = `/voucher-history?voucherId=${voucher.id}`;
  await captureQueryStates('activity', { path: '/activity', user, apiPath: '/activity' });
  await captureQueryStates('voucher-history', { path: historyPath, user, apiPath: '/activity' });
  await captureQueryStates('voucher', { path: voucherPath, user: await createUser(), apiPath: voucherPath });
});

test('a long history', async ({ page, t, captureScreen }) => {
  const { customer, voucher, redeem } = await createVoucherScenario();
  for (let count = 0; count < 21; count += 1) await redeem(150);
  await openApp(page, `/vouchers/${voucher.id}`, customer);
  await findText(page, t('wallet.detail.wholeHistory')).scrollIntoViewIfNeeded();
  await captureScreen('voucher-history-link');

  await pressControl(page, t('wallet.detail.wholeHistory'));
  await captureScreen('voucher-history');
});
