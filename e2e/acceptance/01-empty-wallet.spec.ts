import { expect, test } from '@playwright/test';
import { createEmail } from '../support/api';
import { findText, openApp, signInByCode } from '../support/app';

test('acceptance 1: empty wallet', async ({ page }) => {
  await openApp(page, '/');

  await signInByCode(page, createEmail());

  await expect(findText(page, 'No vouchers yet. Businesses send them to your account.')).toBeVisible();
  await expect(page.getByRole('button', { name: /R\$/ })).toHaveCount(0);
});
