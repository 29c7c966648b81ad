import { expect, test } from '@playwright/test';
import { createUser, createVoucherScenario } from './support/api';
import { fillField, findText, openApp, press } from './support/app';
import { pressKeys } from './support/camera';

test("the owner finds a customer's voucher by name and cancels it", async ({ page }) => {
  const { owner, campaign, readVoucher } = await createVoucherScenario(
    {},
    { customerName: 'João Conceição' },
  );
  await owner.post('/vouchers', { campaignId: campaign.id, customerUserId: (await createUser()).id });
  await openApp(page, '/business/vouchers', owner);
  await expect(findText(page, 'Marina S.')).toBeVisible();

  await page.getByRole('searchbox').fill('CONCEICAO');
  await expect(findText(page, 'Marina S.')).toBeHidden();
  await press(page, /João C\./);
  await press(page, 'Cancel voucher');
  await press(page, 'Cancel voucher of R$ 50.00');
  await expect(page.getByRole('img', { name: /Cancelled/ })).toBeVisible();
  await press(page, 'Back');

  await expect(page.getByRole('button', { name: /João C\..*Cancelled/ })).toBeVisible();
  expect((await readVoucher()).status).toBe('cancelled');
});

test("a debit undone from the day's transactions leaves the dashboard's total", async ({ page }) => {
  const { owner, redeem, readVoucher } = await createVoucherScenario();
  await redeem(500);
  await redeem(2000);
  await openApp(page, '/business/dashboard', owner);

  await press(page, 'Validated today, R$ 25.00, 2 uses');
  await press(page, /Marina S\..*R\$\s20.00/);
  await press(page, 'Undo debit');
  await press(page, 'Undo debit of R$ 20.00');
  await expect(page.getByText(/Used, then undone/)).toBeVisible();
  await press(page, 'Back');

  await expect(page.getByRole('button', { name: 'Validated today, R$ 5.00, 1 use' })).toBeVisible();
  expect((await readVoucher()).balanceCents).toBe(4500);
});

test('a mistyped debit is undone from its receipt', async ({ page }) => {
  const { owner, code, readVoucher } = await createVoucherScenario({ valueCents: 30000 });
  await openApp(page, '/business/validate', owner);
  await press(page, 'Enter code instead');
  await fillField(page, 'Voucher code', code);
  await press(page, 'Find voucher');
  await pressKeys(page, '20000');
  await press(page, 'Debit R$ 200.00');

  await press(page, 'Undo debit');
  await press(page, 'Undo debit of R$ 200.00');

  await expect(findText(page, 'Debit undone')).toBeVisible();
  expect((await readVoucher()).balanceCents).toBe(30000);
});
