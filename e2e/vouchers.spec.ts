import { expect, test } from '@playwright/test';
import { createUser, createVoucherScenario } from './support/api';
import { fillField, findText, openApp, pressControl } from './support/app';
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
  await pressControl(page, /João C\./);
  await pressControl(page, 'Cancel voucher');
  await pressControl(page, 'Cancel voucher of R$ 50.00');
  await expect(page.getByRole('img', { name: /Cancelled/ })).toBeVisible();
  await pressControl(page, 'Back');

  await expect(page.getByRole('button', { name: /João C\..*Cancelled/ })).toBeVisible();
  expect((await readVoucher()).status).toBe('cancelled');
});

test("a debit undone from the day's transactions leaves the dashboard's total", async ({ page }) => {
  const { owner, redeem, readVoucher } = await createVoucherScenario();
  await redeem(500);
  await redeem(2000);
  await openApp(page, '/business/dashboard', owner);

  await pressControl(page, 'Validated today, R$ 25.00, 2 uses');
  await pressControl(page, /Marina S\..*R\$\s20.00/);
  await pressControl(page, 'Undo debit');
  await pressControl(page, 'Undo debit of R$ 20.00');
  await expect(page.getByText(/Used, then undone/)).toBeVisible();
  await pressControl(page, 'Back');

  await expect(page.getByRole('button', { name: 'Validated today, R$ 5.00, 1 use' })).toBeVisible();
  expect((await readVoucher()).balanceCents).toBe(4500);
});

test('a mistyped debit is undone from its receipt', async ({ page }) => {
  const { owner, code, readVoucher } = await createVoucherScenario({ valueCents: 30000 });
  await openApp(page, '/business/validate', owner);
  await pressControl(page, 'Enter code instead');
  await fillField(page, 'Voucher code', code);
  await pressControl(page, 'Find voucher');
  await pressKeys(page, '20000');
  await pressControl(page, 'Debit R$ 200.00');

  await pressControl(page, 'Undo debit');
  await pressControl(page, 'Undo debit of R$ 200.00');

  await expect(findText(page, 'Debit undone')).toBeVisible();
  expect((await readVoucher()).balanceCents).toBe(30000);
});
