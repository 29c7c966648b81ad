import { createUser, createVoucherScenario, signIn, signInAsMember } from '../support/api';
import { fillField, findText, openApp, press } from '../support/app';
import { LARGE_AMOUNT_CENTS, LONG_NAME, test } from '../support/capture';

function createPrefixPattern(text) {
  return new RegExp(`^${text}`);
}

test('account of a customer', async ({ page, context, t, capture }) => {
  await openApp(page, '/account', await signIn('marina@example.com'));
  await findText(page, 'Marina Souza').waitFor();
  await capture('account-customer');

  await press(page, createPrefixPattern(t('account.language')));
  await capture('account-language');
  await press(page, t('common.close'));

  await context.setOffline(true);
  await press(page, createPrefixPattern(t('account.export')));
  await page.getByText(/^Valinho \d/).scrollIntoViewIfNeeded();
  await capture('account-offline');

  await press(page, t('account.signOut.here.title'));
  await capture('account-sign-out');
});

test('details with a long name', async ({ page, t, capture }) => {
  await openApp(page, '/account', await createUser(LONG_NAME));
  await findText(page, LONG_NAME).waitFor();
  await capture('account-long');

  await press(page, createPrefixPattern(LONG_NAME));
  await capture('account-details');

  await fillField(page, t('account.details.phone'), '(31) 8888-0000');
  await press(page, t('common.save'));
  await findText(page, t('errorReasons.phone_missing_ninth_digit')).waitFor();
  await capture('account-details-error');
});

test('deletion', async ({ page, t, capture, captureQueryStates }) => {
  const { customer } = await createVoucherScenario({ valueCents: LARGE_AMOUNT_CENTS });
  await captureQueryStates('deletion', {
    path: '/delete-account',
    user: customer,
    apiPath: '/me/deletion-preview',
  });
  await openApp(page, '/delete-account', customer);
  await findText(page, t('deletion.balanceLost')).waitFor();
  await capture('deletion-filled');

  await press(page, t('deletion.requestButton'));
  await capture('deletion-dialog');

  await press(page, /R\$/);
  await findText(page, t('deletion.pending.title')).waitFor();
  await capture('deletion-pending');

  await press(page, t('common.back'));
  await findText(page, 'Café Aurora').waitFor();
  await capture('deletion-wallet-notice');
});

test('an owner with a team and pending purchases', async ({ page, t, capture }) => {
  await openApp(page, '/business/account', await signInAsMember('helena@example.com'));
  await findText(page, 'Helena Martins').waitFor();
  await capture('account-owner');

  await press(page, t('deletion.request'));
  await findText(page, t('errorReasons.business_owned')).waitFor();
  await capture('deletion-owner');

  await press(page, /^Café Aurora/);
  await findText(page, 'Caio Ribeiro').waitFor();
  await capture('ownership-filled');

  await press(page, /^Caio Ribeiro/);
  await capture('ownership-transfer-dialog');
});

test('closing a business with a long name', async ({ page, t, capture, captureQueryStates }) => {
  const { owner } = await createVoucherScenario(
    { valueCents: LARGE_AMOUNT_CENTS },
    { businessName: LONG_NAME },
  );
  const path = `/ownership?businessId=${owner.businessId}`;
  await captureQueryStates('ownership', { path, user: owner, apiPath: '/business/ownership-options' });
  await openApp(page, path, owner);
  await findText(page, t('deletion.transfer.empty')).waitFor();
  await capture('ownership-long');

  await press(page, t('deletion.closing.button'));
  await capture('ownership-closing-dialog');

  await press(page, /R\$/);
  await findText(page, t('deletion.closing.done')).waitFor();
  await capture('ownership-closed');
});
