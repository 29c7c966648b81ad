import { createCampaign, createOwner, createVoucherScenario, signInAsMember } from '../support/api';
import { findText, openApp, pressControl } from '../support/app';
import { LARGE_AMOUNT_CENTS, LONG_NAME, test } from '../support/capture';

const DASHBOARD = '/business/dashboard';
const LIST = '/business/vouchers';
const TRANSACTIONS = '/business/transactions';

test('dashboard and till', async ({ page, t, captureScreen }) => {
  await openApp(page, DASHBOARD, await signInAsMember('helena@example.com'));
  await findText(page, t('dashboard.validatedToday')).waitFor();
  await captureScreen('dashboard-filled');

  await page.getByRole('radio').nth(4).click();
  await captureScreen('dashboard-day');

  await pressControl(page, new RegExp(`^${t('transactions.day.total')}`));
  await findText(page, t('transactions.day.byMember')).waitFor();
  await captureScreen('till-filled');

  await pressControl(page, t('common.back'));
  await findText(page, t('dashboard.reports')).scrollIntoViewIfNeeded();
  await captureScreen('dashboard-bottom');
});

test("a cashier's dashboard and debits", async ({ page, t, captureScreen }) => {
  await openApp(page, DASHBOARD, await signInAsMember('caio@example.com'));
  await findText(page, t('dashboard.validatedToday')).waitFor();
  await captureScreen('dashboard-cashier');

  await findText(page, t('dashboard.ownDebits')).click();
  await findText(page, t('transactions.day.ownTotal')).waitFor();
  await captureScreen('till-cashier');
});

test('a new business', async ({ page, t, captureScreen }) => {
  const user = await createOwner();
  await openApp(page, DASHBOARD, user);
  await findText(page, t('dashboard.firstRun.createCampaign')).waitFor();
  await captureScreen('dashboard-first-run');

  await createCampaign(user);
  await pressControl(page, t('common.tabs.vouchers'), 'tab');
  await findText(page, t('businessVouchers.empty')).waitFor();
  await captureScreen('voucher-list-empty');

  await pressControl(page, t('common.tabs.dashboard'), 'tab');
  await findText(page, t('dashboard.openCampaigns')).waitFor();
  await captureScreen('dashboard-first-voucher');

  await openApp(page, TRANSACTIONS, user);
  await findText(page, t('transactions.day.empty')).waitFor();
  await captureScreen('till-empty');
});

test('vouchers list', async ({ page, t, captureScreen }) => {
  await openApp(page, LIST, await signInAsMember('helena@example.com'));
  await page.getByText(/••••/).first().waitFor();
  await captureScreen('voucher-list-filled');

  await pressControl(page, new RegExp(t('businessVouchers.filterByCampaign')));
  await captureScreen('voucher-list-campaigns');

  await pressControl(page, /Mimo de aniversário/, 'radio');
  await page.getByRole('searchbox').fill('(31) 8888-0000');
  await findText(page, t('errors.errorReasons.phone_missing_ninth_digit')).waitFor();
  await captureScreen('voucher-list-no-match');
});

test('voucher view, undo and cancel', async ({ page, t, captureScreen }) => {
  const { owner, voucher, redeem } = await createVoucherScenario();
  await redeem(2000, { billCents: 3490 });
  await openApp(page, `${LIST}/${voucher.id}?isNew=true`, owner);
  await findText(page, t('businessVouchers.detail.history')).waitFor();
  await captureScreen('voucher-view-filled');

  await findText(page, t('transactions.kinds.redeem')).click();
  await captureScreen('voucher-view-transaction');

  await pressControl(page, t('transactions.reversal.action'));
  await captureScreen('voucher-view-undo');

  await pressControl(page, new RegExp(t('transactions.reversal.confirm', { amount: '' })));
  await findText(page, t('transactions.kinds.reversal')).waitFor();
  await pressControl(page, t('businessVouchers.cancel.action'));
  await captureScreen('voucher-view-cancel');

  await pressControl(page, new RegExp(t('businessVouchers.cancel.confirm', { amount: '' })));
  await page.getByRole('switch').waitFor({ state: 'detached' });
  await captureScreen('voucher-view-cancelled');
});

test('long names and large amounts', async ({ page, t, captureScreen }) => {
  const names = { businessName: LONG_NAME, customerName: null, campaignFields: { name: LONG_NAME } };
  const { owner, voucher, redeem } = await createVoucherScenario({ valueCents: LARGE_AMOUNT_CENTS }, names);
  await owner.patch('/me', { displayName: LONG_NAME });
  await redeem(LARGE_AMOUNT_CENTS - 1_000_000);
  await owner.patch(`${LIST}/${voucher.id}`, { presentationAllowed: false });

  await openApp(page, DASHBOARD, owner);
  await findText(page, t('dashboard.validatedToday')).waitFor();
  await captureScreen('dashboard-long');

  await findText(page, t('dashboard.validatedToday')).click();
  await findText(page, t('transactions.day.byMember')).waitFor();
  await captureScreen('till-long');

  await pressControl(page, t('common.back'));
  await pressControl(page, t('common.tabs.vouchers'), 'tab');
  await findText(page, t('vouchers.status.restricted')).waitFor();
  await captureScreen('voucher-list-long');

  await findText(page, t('vouchers.status.restricted')).click();
  await findText(page, t('businessVouchers.detail.history')).waitFor();
  await captureScreen('voucher-view-long');
});

test('loading, error and offline states', async ({ captureQueryStates }) => {
  const { owner: user, voucher } = await createVoucherScenario();
  const voucherPath = `${LIST}/${voucher.id}`;
  await captureQueryStates('dashboard', { path: DASHBOARD, user, apiPath: '/dashboard' });
  await captureQueryStates('till', { path: TRANSACTIONS, user, apiPath: `${TRANSACTIONS}/summary` });
  await captureQueryStates('voucher-list', { path: LIST, user, apiPath: LIST });
  await captureQueryStates('voucher-view', { path: voucherPath, user, apiPath: voucherPath });
});
