import { createCampaign, createOwner, createVoucherScenario, signInAsMember } from '../support/api';
import { findText, openApp, press } from '../support/app';
import { LARGE_AMOUNT_CENTS, LONG_NAME, test } from '../support/capture';

const DASHBOARD = '/business/dashboard';
const LIST = '/business/vouchers';
const TRANSACTIONS = '/business/transactions';

test('dashboard and till', async ({ page, t, capture }) => {
  await openApp(page, DASHBOARD, await signInAsMember('helena@example.com'));
  await findText(page, t('dashboard.validatedToday')).waitFor();
  await capture('dashboard-filled');

  await page.getByRole('radio').nth(4).click();
  await capture('dashboard-day');

  await press(page, new RegExp(`^${t('transactions.day.total')}`));
  await findText(page, t('transactions.day.byMember')).waitFor();
  await capture('till-filled');

  await press(page, t('common.back'));
  await findText(page, t('dashboard.reports')).scrollIntoViewIfNeeded();
  await capture('dashboard-bottom');
});

test("a cashier's dashboard and debits", async ({ page, t, capture }) => {
  await openApp(page, DASHBOARD, await signInAsMember('caio@example.com'));
  await findText(page, t('dashboard.validatedToday')).waitFor();
  await capture('dashboard-cashier');

  await findText(page, t('dashboard.ownDebits')).click();
  await findText(page, t('transactions.day.ownTotal')).waitFor();
  await capture('till-cashier');
});

test('a new business', async ({ page, t, capture }) => {
  const user = await createOwner();
  await openApp(page, DASHBOARD, user);
  await findText(page, t('dashboard.firstRun.createCampaign')).waitFor();
  await capture('dashboard-first-run');

  await createCampaign(user);
  await press(page, t('common.tabs.vouchers'), 'tab');
  await findText(page, t('businessVouchers.empty')).waitFor();
  await capture('voucher-list-empty');

  await press(page, t('common.tabs.dashboard'), 'tab');
  await findText(page, t('dashboard.openCampaigns')).waitFor();
  await capture('dashboard-first-voucher');

  await openApp(page, TRANSACTIONS, user);
  await findText(page, t('transactions.day.empty')).waitFor();
  await capture('till-empty');
});

test('vouchers list', async ({ page, t, capture }) => {
  await openApp(page, LIST, await signInAsMember('helena@example.com'));
  await page.getByText(/••••/).first().waitFor();
  await capture('voucher-list-filled');

  await press(page, new RegExp(t('businessVouchers.filterByCampaign')));
  await capture('voucher-list-campaigns');

  await press(page, /Mimo de aniversário/, 'radio');
  await page.getByRole('searchbox').fill('(31) 8888-0000');
  await findText(page, t('errors.errorReasons.phone_missing_ninth_digit')).waitFor();
  await capture('voucher-list-no-match');
});

test('voucher view, undo and cancel', async ({ page, t, capture }) => {
  const { owner, voucher, redeem } = await createVoucherScenario();
  await redeem(2000, { billCents: 3490 });
  await openApp(page, `${LIST}/${voucher.id}?isNew=true`, owner);
  await findText(page, t('businessVouchers.detail.history')).waitFor();
  await capture('voucher-view-filled');

  await findText(page, t('transactions.kinds.redeem')).click();
  await capture('voucher-view-transaction');

  await press(page, t('transactions.reversal.action'));
  await capture('voucher-view-undo');

  await press(page, new RegExp(t('transactions.reversal.confirm', { amount: '' })));
  await findText(page, t('transactions.kinds.reversal')).waitFor();
  await press(page, t('businessVouchers.cancel.action'));
  await capture('voucher-view-cancel');

  await press(page, new RegExp(t('businessVouchers.cancel.confirm', { amount: '' })));
  await page.getByRole('switch').waitFor({ state: 'detached' });
  await capture('voucher-view-cancelled');
});

test('long names and large amounts', async ({ page, t, capture }) => {
  const names = { businessName: LONG_NAME, customerName: null, campaignFields: { name: LONG_NAME } };
  const { owner, voucher, redeem } = await createVoucherScenario({ valueCents: LARGE_AMOUNT_CENTS }, names);
  await owner.patch('/me', { displayName: LONG_NAME });
  await redeem(LARGE_AMOUNT_CENTS - 1_000_000);
  await owner.patch(`${LIST}/${voucher.id}`, { presentationAllowed: false });

  await openApp(page, DASHBOARD, owner);
  await findText(page, t('dashboard.validatedToday')).waitFor();
  await capture('dashboard-long');

  await findText(page, t('dashboard.validatedToday')).click();
  await findText(page, t('transactions.day.byMember')).waitFor();
  await capture('till-long');

  await press(page, t('common.back'));
  await press(page, t('common.tabs.vouchers'), 'tab');
  await findText(page, t('vouchers.status.restricted')).waitFor();
  await capture('voucher-list-long');

  await findText(page, t('vouchers.status.restricted')).click();
  await findText(page, t('businessVouchers.detail.history')).waitFor();
  await capture('voucher-view-long');
});

test('loading, error and offline states', async ({ captureQueryStates }) => {
  const { owner: user, voucher } = await createVoucherScenario();
  const voucherPath = `${LIST}/${voucher.id}`;
  await captureQueryStates('dashboard', { path: DASHBOARD, user, apiPath: '/dashboard' });
  await captureQueryStates('till', { path: TRANSACTIONS, user, apiPath: `${TRANSACTIONS}/summary` });
  await captureQueryStates('voucher-list', { path: LIST, user, apiPath: LIST });
  await captureQueryStates('voucher-view', { path: voucherPath, user, apiPath: voucherPath });
});
