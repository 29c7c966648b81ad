import { createVoucherScenario } from '../support/api';
import { fillField, findText, openApp, pressControl } from '../support/app';
import { installCamera, pressKeys } from '../support/camera';
import { LARGE_AMOUNT_CENTS, LONG_NAME, test } from '../support/capture';

const RULES = { minSpendCents: 2500, maxPerUseCents: 2000 };
const LONG_NAMES = {
  businessName: LONG_NAME,
  customerName: LONG_NAME,
  campaignFields: { name: LONG_NAME, color: '#F7A8B8' },
};

async function enterCode(page, t, code) {
  await pressControl(page, t('validate.scanner.enterCode'));
  await fillField(page, t('validate.code.label'), code);
  await pressControl(page, t('validate.code.submit'));
}

function pressDebit(page, t) {
  return pressControl(page, new RegExp(`^${t('validate.amount.submit', { amount: '' })}R`));
}

test('present', async ({ page, context, t, captureScreen }) => {
  const { customer, voucher, redeem } = await createVoucherScenario({ rules: RULES });
  await openApp(page, `/present/${voucher.id}`, customer);
  await page.getByRole('img', { name: t('present.qrLabel') }).waitFor();
  await pressControl(page, t('present.revealCode'));
  await captureScreen('present-code');

  await context.setOffline(true);
  await findText(page, t('present.connect')).waitFor();
  await captureScreen('present-offline');

  await context.setOffline(false);
  await redeem(2000, { billCents: 3490 });
  await findText(page, t('present.receipt.title')).waitFor();
  await captureScreen('present-receipt');
});

test('present with long names', async ({ page, t, captureScreen }) => {
  const { customer, voucher } = await createVoucherScenario(
    { valueCents: LARGE_AMOUNT_CENTS, rules: { singleUse: true } },
    LONG_NAMES,
  );
  const pendingRoute = new Promise((resolve) => page.route('**/present-token', resolve, { times: 1 }));
  await openApp(page, `/present/${voucher.id}`, customer);
  await findText(page, LONG_NAME).waitFor();
  await captureScreen('present-loading');

  await (await pendingRoute).continue();
  await page.getByRole('img', { name: t('present.qrLabel') }).waitFor();
  await captureScreen('present-long');
});

test('present a voucher on hold', async ({ page, t, captureScreen }) => {
  const { customer, voucher } = await createVoucherScenario({ presentationAllowed: false });
  await openApp(page, `/present/${voucher.id}`, customer);
  await findText(page, t('errors.codes.presentation_restricted')).waitFor();
  await captureScreen('present-refused');
});

test('a debit without an answer, after a restart', async ({ page, t, captureScreen }) => {
  const { owner, code } = await createVoucherScenario();
  await page.route(/\/redeem(\/(?!preview).*)?$/, (route) => route.abort());
  await openApp(page, '/business/validate', owner);
  await enterCode(page, t, code);
  await pressKeys(page, '2000');
  await captureScreen('validate-amount-no-rules');

  await pressDebit(page, t);
  await findText(page, t('common.offline')).waitFor();
  await page.goto('/business/dashboard');
  await findText(page, t('validate.notice.open')).waitFor();
  await captureScreen('dashboard-pending-debit');
});

test('validate', async ({ page, t, captureScreen }) => {
  const { owner, code } = await createVoucherScenario({
    rules: RULES,
    terms: 'Válido para consumo no salão.',
  });
  await installCamera(page);
  await openApp(page, '/business/validate', owner);
  await findText(page, t('validate.scanner.hint')).waitFor();
  await captureScreen('validate-scanner');

  await enterCode(page, t, 'AAAA BBBB');
  await findText(page, t('errors.codes.voucher_code_not_found')).waitFor();
  await captureScreen('validate-code-unknown');

  await fillField(page, t('validate.code.label'), code);
  await pressControl(page, t('validate.code.submit'));
  await findText(page, t('validate.amount.bill')).waitFor();
  await captureScreen('validate-amount-empty');

  await pressKeys(page, '3490');
  await captureScreen('validate-amount');

  await pressDebit(page, t);
  await findText(page, t('validate.receipt.title')).waitFor();
  await captureScreen('validate-receipt');

  await pressControl(page, t('validate.receipt.undo'));
  await pressControl(page, new RegExp(t('transactions.reversal.confirm', { amount: '' })));
  await findText(page, t('validate.receipt.reversedTitle')).waitFor();
  await captureScreen('validate-undone');
});

test('validate with long names and failures', async ({ page, t, captureScreen }) => {
  const { owner, voucher, code } = await createVoucherScenario(
    { valueCents: LARGE_AMOUNT_CENTS, rules: { singleUse: true } },
    LONG_NAMES,
  );
  await openApp(page, '/business/validate', owner);
  await findText(page, t('validate.scanner.deniedTitle')).waitFor();
  await captureScreen('validate-denied');

  await enterCode(page, t, code);
  await pressKeys(page, '10000000');
  await pressDebit(page, t);
  await findText(page, t('errors.codes.amount_exceeds_balance')).waitFor();
  await captureScreen('validate-amount-refused-long');

  await pressControl(page, t('validate.amount.deleteDigit'));
  await page.route('**/redeem', (route) => route.abort(), { times: 1 });
  await page.route('**/redeem/*', (route) => route.abort());
  await pressDebit(page, t);
  await findText(page, t('common.offline')).waitFor();
  await captureScreen('validate-unknown');

  await page.unrouteAll();
  await findText(page, t('validate.unknown.notDebitedTitle')).waitFor();
  await captureScreen('validate-not-debited');

  await owner.post(`/business/vouchers/${voucher.id}/cancel`);
  await pressDebit(page, t);
  await findText(page, t('errors.codes.voucher_cancelled')).waitFor();
  await captureScreen('validate-refusal');
});
