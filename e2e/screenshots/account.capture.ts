import { createUser, createVoucherScenario, signIn, signInAsMember } from '../support/api';
import { fillField, findText, openApp, pressControl } from '../support/app';
import { LARGE_AMOUNT_CENTS, LONG_NAME, test } from '../support/capture';

function createPrefixPattern(text) {
  return new RegExp(`^${text}`);
}

test('account of a customer', async ({ page, context, t, captureScreen }) => {
  await openApp(page, '/account', await signIn('marina@example.com'));
  await findText(page, 'Marina Souza').waitFor();
  await captureScreen('account-customer');

  await pressControl(page, createPrefixPattern(t('account.language')));
  await captureScreen('account-language');
  await pressControl(page, t('common.close'));

  await context.setOffline(true);
  await pressControl(page, createPrefixPattern(t('account.export')));
  await page.getByText(/^Valinho \d/).scrollIntoViewIfNeeded();
  await captureScreen('account-offline');

  await pressControl(page, t('account.signOut.here.title'));
  await captureScreen('account-sign-out');
});

test('details with a long name', async ({ page, t, captureScreen }) => {
  await openApp(page, '/account', await createUser(LONG_NAME));
  await findText(page, LONG_NAME).waitFor();
  await captureScreen('account-long');

  await pressControl(page, createPrefixPattern(LONG_NAME));
  await captureScreen('account-details');

  await fillField(page, t('account.details.phone'), '(31) 8888-0000');
  await pressControl(page, t('common.save'));
  await findText(page, t('errorReasons.phone_missing_ninth_digit')).waitFor();
  await captureScreen('account-details-error');
});

test('deletion', async ({ page, t, captureScreen, captureQueryStates }) => {
  const { customer } = await createVoucherScenario({ valueCents: LARGE_AMOUNT_CENTS });
  await captureQueryStates('deletion', {
    path: '/delete-account',
    user: customer,
    apiPath: '/me/deletion-preview',
  });
  await openApp(page, '/delete-account', customer);
  await findText(page, t('deletion.balanceLost')).waitFor();
  await captureScreen('deletion-filled');

  await pressControl(page, t('deletion.requestButton'));
  await captureScreen('deletion-dialog');

  await pressControl(page, /R\$/);
  await findText(page, t('deletion.pending.title')).waitFor();
  await captureScreen('deletion-pending');

  await pressControl(page, t('common.back'));
  await findText(page, 'Café Aurora').waitFor();
  await captureScreen('deletion-wallet-notice');
});

test('an owner with a team and pending purchases', async ({ page, t, captureScreen }) => {
  await openApp(page, '/business/account', await signInAsMember('helena@example.com'));
  await findText(page, 'Helena Martins').waitFor();
  await captureScreen('account-owner');

  await pressControl(page, t('deletion.request'));
  await findText(page, t('errorReasons.business_owned')).waitFor();
  await captureScreen('deletion-owner');

  await pressControl(page, /^Café Aurora/);
  await findText(page, 'Caio Ribeiro').waitFor();
  await captureScreen('ownership-filled');

  await pressControl(page, /^Caio Ribeiro/);
  await captureScreen('ownership-transfer-dialog');
});

test('closing a business with a long name', async ({ page, t, captureScreen, captureQueryStates }) => {
  const { owner } = await createVoucherScenario(
    { valueCents: LARGE_AMOUNT_CENTS },
    { businessName: LONG_NAME },
  );
  const path = `/ownership?businessId=${owner.businessId}`;
  await captureQueryStates('ownership', { path, user: owner, apiPath: '/business/ownership-options' });
  await openApp(page, path, owner);
  await findText(page, t('deletion.transfer.empty')).waitFor();
  await captureScreen('ownership-long');

  await pressControl(page, t('deletion.closing.button'));
  await captureScreen('ownership-closing-dialog');

  await pressControl(page, /R\$/);
  await findText(page, t('deletion.closing.done')).waitFor();
  await captureScreen('ownership-closed');
});
