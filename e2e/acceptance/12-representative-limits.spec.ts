import { expect, test } from '@playwright/test';
import { createOwner } from '../support/api';
import { openApp } from '../support/app';
import { createRepresentative } from '../support/team';

test('acceptance 12: representative limits', async ({ page }) => {
  const representative = await createRepresentative(await createOwner(), ['issue', 'validate', 'purchases']);

  await openApp(page, '/business/campaigns', representative);

  await expect(page.getByRole('tab', { name: 'Dashboard', selected: true })).toBeVisible();
  await expect(page.getByRole('tablist').getByRole('tab')).toHaveText([
    /Dashboard/,
    /Vouchers/,
    /Validate/,
    /Purchases/,
  ]);
  await expect(representative.get('/campaigns')).rejects.toThrow(/answered 403.*permission_denied/);
});
