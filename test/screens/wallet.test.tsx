import { screen } from 'expo-router/testing-library';
import { debitVoucher } from '@/dev/fake-api/records';
import { createScenario, press } from '../support/app';
import { neverRespond, respondWithError } from '../support/services';

test('a new customer sees the empty text, their address and no cards', async () => {
  const { customer, launchApp } = createScenario();

  await launchApp('/', customer);

  expect(screen.getByText('No vouchers yet. Businesses send them to your account.')).toBeOnTheScreen();
  expect(screen.getByText(/marina@example.com/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Café Aurora/ })).toBeNull();
});

test('a ticket is read as one sentence', async () => {
  const { state, customer, owner, issueVoucher, launchApp } = createScenario();
  const voucher = issueVoucher({ rules: { expiryDate: '2027-03-15' } });
  debitVoucher(state, voucher, { amountCents: 2000, actorUserId: owner.userId });

  await launchApp('/wallet', customer);

  const name = 'Café Aurora, Birthday treat, R$ 30.00 of R$ 50.00, Food and drink, Expires in 5 days';
  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
});

test('the Expired filter shows only expired vouchers', async () => {
  const { customer, issueVoucher, launchApp } = createScenario();
  issueVoucher({ valueCents: 1000 });
  issueVoucher({ valueCents: 2000, rules: { expiryDate: '2027-03-09' } });
  await launchApp('/wallet', customer);

  await press(/Expired/, 'radio');

  expect(screen.getByRole('button', { name: /R\$\s20.00, Expired/ })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /R\$\s10.00/ })).toBeNull();
});

test('a skeleton shows until the first answer', async () => {
  const { customer, device, launchApp } = createScenario();
  device.intercept('GET /vouchers', neverRespond);

  await launchApp('/wallet', customer);

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test('Try again loads the wallet after a server error', async () => {
  const { customer, device, issueVoucher, launchApp } = createScenario();
  issueVoucher();
  const removeInterceptor = device.intercept('GET /vouchers', respondWithError('internal_error'));
  await launchApp('/wallet', customer);
  removeInterceptor();

  await press('Try again');

  expect(screen.getByRole('button', { name: /Café Aurora/ })).toBeOnTheScreen();
});

test('money and texts follow a Portuguese phone', async () => {
  const { customer, issueVoucher, launchApp } = createScenario();
  issueVoucher({ valueCents: 123456 });

  await launchApp('/wallet', customer, { deviceLocale: 'pt-BR' });

  expect(screen.getByRole('button', { name: /R\$\s1\.234,56, Alimentação, Não vence/ })).toBeOnTheScreen();
});
