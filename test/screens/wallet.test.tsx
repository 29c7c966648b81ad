import { screen } from 'expo-router/testing-library';
import { FlatList } from 'react-native';
import { debitVoucher } from '@/dev/fake-api/records';
import { advanceTime, createScenario, pressControl } from '../support/app';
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

  await pressControl(/Expired/, 'radio');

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

  await pressControl('Try again');

  expect(screen.getByRole('button', { name: /Café Aurora/ })).toBeOnTheScreen();
});

test('money and texts follow a Portuguese phone', async () => {
  const { customer, issueVoucher, launchApp } = createScenario();
  issueVoucher({ valueCents: 123456 });

  await launchApp('/wallet', customer, { deviceLocale: 'pt-BR' });

  expect(screen.getByRole('button', { name: /R\$\s1\.234,56, Alimentação, Não vence/ })).toBeOnTheScreen();
});

test('another filter shows at once, with the same total and counts', async () => {
  const { customer, device, issueVoucher, launchApp } = createScenario();
  issueVoucher({ valueCents: 1000 });
  issueVoucher({ valueCents: 2000, rules: { expiryDate: '2027-03-09' } });
  await launchApp('/wallet', customer);
  device.intercept('GET /vouchers', neverRespond);

  await pressControl(/Expired/, 'radio');

  expect(screen.getByRole('button', { name: /R\$\s20.00, Expired/ })).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'R$ 10.00' })).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Active' })).toHaveTextContent('Active1');
});

describe('the offer to add a name', () => {
  test('opens the details form', async () => {
    const { customer, launchApp } = createScenario();
    customer.displayName = null;
    const app = await launchApp('/wallet', customer);

    await pressControl(/Add your name and phone/);

    expect(app.getPathname()).toBe('/personal-details');
  });

  test('stays dismissed after a restart', async () => {
    const { customer, launchApp } = createScenario();
    customer.displayName = null;
    const app = await launchApp('/wallet', customer);
    await pressControl('Not now');
    app.unmount();

    await launchApp('/wallet');

    expect(screen.getByText('Available to spend')).toBeOnTheScreen();
    expect(screen.queryByText('Add your name and phone')).toBeNull();
  });
});

describe('Voucher detail', () => {
  test('shows the rules, the terms and the history', async () => {
    const { state, customer, owner, issueVoucher, launchApp } = createScenario();
    const voucher = issueVoucher({ terms: 'Drinks only.', rules: { minSpendCents: 2500 } });
    debitVoucher(state, voucher, { amountCents: 2000, actorUserId: owner.userId });

    await launchApp(`/vouchers/${voucher.id}`, customer);

    for (const text of ['R$ 25.00', 'Drinks only.', '+R$ 50.00', /^[−-]R\$\s20.00/])
      expect(screen.getByText(text)).toBeOnTheScreen();
    expect(screen.queryByText('See the whole history')).toBeNull();
  });

  test('leads to the QR code in two taps from launch, without waiting for the detail', async () => {
    const { customer, device, issueVoucher, launchApp } = createScenario();
    const voucher = issueVoucher();
    device.intercept(`GET /vouchers/${voucher.id}`, neverRespond);
    const app = await launchApp('/', customer);

    await pressControl(/Café Aurora/);
    await pressControl('Use voucher');

    expect(app.getPathname()).toBe(`/present/${voucher.id}`);
  });

  test('opens with the newer balance when the wallet was refreshed since the last visit', async () => {
    const { state, customer, owner, device, issueVoucher, launchApp } = createScenario();
    const voucher = issueVoucher();
    await launchApp('/wallet', customer);
    await pressControl(/Café Aurora/);
    debitVoucher(state, voucher, { amountCents: 2000, actorUserId: owner.userId });
    await advanceTime(1000);
    await pressControl('Back');
    device.intercept(`GET /vouchers/${voucher.id}`, neverRespond);

    await pressControl(/Café Aurora/);

    expect(screen.getByLabelText(/R\$\s30.00 of R\$\s50.00/)).toBeOnTheScreen();
    expect(screen.getByText(/^[−-]R\$\s20.00/)).toBeOnTheScreen();
  });

  test.each([
    [{ presentationAllowed: false }, 0, 'The business has put this voucher on hold.'],
    [{ rules: { expiryDate: '2027-03-09' } }, 0, 'This voucher has expired.'],
    [{}, 5000, 'This voucher has no balance left.'],
  ])('with %j and %i cents spent, disables Use voucher: %s', async (fields, amountCents, expectedReason) => {
    const { state, customer, owner, issueVoucher, launchApp } = createScenario();
    const voucher = issueVoucher(fields);
    if (amountCents > 0) debitVoucher(state, voucher, { amountCents, actorUserId: owner.userId });

    await launchApp(`/vouchers/${voucher.id}`, customer);

    expect(screen.getByRole('button', { name: 'Use voucher' })).toBeDisabled();
    expect(screen.getByText(expectedReason)).toBeOnTheScreen();
  });

  test('says "Not valid today" beside an enabled button on another weekday', async () => {
    const { customer, issueVoucher, launchApp } = createScenario();

    await launchApp(`/vouchers/${issueVoucher({ rules: { weekdays: [0] } }).id}`, customer);

    expect(screen.getByText('Not valid today')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Use voucher' })).toBeEnabled();
  });

  test('links to the whole history past 20 transactions', async () => {
    const { state, customer, owner, issueVoucher, launchApp } = createScenario();
    const voucher = issueVoucher();
    for (let count = 0; count < 20; count += 1)
      debitVoucher(state, voucher, { amountCents: 100, actorUserId: owner.userId });
    issueVoucher();
    await launchApp(`/vouchers/${voucher.id}`, customer);

    await pressControl('See the whole history');

    expect(screen.UNSAFE_getAllByType(FlatList).at(-1).props.data).toHaveLength(21);
  });

  test('explains an unknown voucher', async () => {
    const { customer, launchApp } = createScenario();

    await launchApp('/vouchers/unknown', customer);

    expect(screen.getByText(/We could not find this/)).toBeOnTheScreen();
  });
});

describe('Activity', () => {
  test('lists credits and debits with their business and time, newest first', async () => {
    const { state, customer, owner, issueVoucher, launchApp } = createScenario();
    debitVoucher(state, issueVoucher(), { amountCents: 2000, actorUserId: owner.userId });

    await launchApp('/activity', customer);

    const [debitRow, creditRow] = screen.getAllByRole('button', { name: /Café Aurora/ });
    expect(debitRow).toHaveTextContent(/12:00.*[−-]R\$\s20.00/);
    expect(creditRow).toHaveTextContent(/12:00.*\+R\$\s50.00/);
  });

  test('has one heading for each day', async () => {
    const { state, customer, owner, issueVoucher, launchApp } = createScenario();
    const voucher = issueVoucher();
    state.transactions[0].createdAt = new Date(Date.now() - 86_400_000).toISOString();
    debitVoucher(state, voucher, { amountCents: 1000, actorUserId: owner.userId });
    debitVoucher(state, voucher, { amountCents: 2000, actorUserId: owner.userId });

    await launchApp('/activity', customer);

    const headings = screen.getAllByRole('heading', { name: /^(Today|Yesterday)$/ });
    expect(headings.map((heading) => heading.props.children)).toEqual(['Today', 'Yesterday']);
  });

  test('a row opens its voucher', async () => {
    const { customer, issueVoucher, launchApp } = createScenario();
    const voucher = issueVoucher();
    const app = await launchApp('/activity', customer);

    await pressControl(/Café Aurora/);

    expect(app.getPathname()).toBe(`/vouchers/${voucher.id}`);
  });

  test('says when there is nothing yet', async () => {
    const { customer, launchApp } = createScenario();

    await launchApp('/activity', customer);

    expect(screen.getByText('No activity yet')).toBeOnTheScreen();
  });
});
