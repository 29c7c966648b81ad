import { createEmail } from '../support/api';
import { fillField, findText, openApp, pressControl } from '../support/app';
import { test } from '../support/capture';

test('sign-in', async ({ page, t, captureScreen }) => {
  await openApp(page, '/');
  await findText(page, t('signIn.title')).waitFor();
  await captureScreen('sign-in-empty');

  await fillField(page, t('signIn.email'), 'marina@');
  await pressControl(page, t('signIn.sendCode'));
  await captureScreen('sign-in-invalid');

  await fillField(page, t('signIn.email'), createEmail('marina'));
  await pressControl(page, t('signIn.sendCode'));
  await fillField(page, t('signIn.code.label'), '481');
  await captureScreen('sign-in-code');

  for (let attemptIndex = 0; attemptIndex < 5; attemptIndex += 1) {
    await Promise.all([
      page.waitForResponse('**/auth/verify'),
      fillField(page, t('signIn.code.label'), '000000'),
    ]);
    await findText(page, t('errors.codes.invalid_sign_in_code')).waitFor();
  }
  await captureScreen('sign-in-code-wrong');
  await fillField(page, t('signIn.code.label'), '000000');
  await page.getByText('15').waitFor();
  await captureScreen('sign-in-code-rate-limited');
});

test('unknown link', async ({ page, t, captureScreen }) => {
  await openApp(page, '/no-such-screen');
  await findText(page, t('common.notFound.title')).waitFor();
  await captureScreen('not-found');
});
