import { screen } from 'expo-router/testing-library';
import { findOrCreateUser } from '@/dev/fake-api/records';
import { pressControl, typeText } from '../support/app';
import { enterCustomer, openIssue, PHONE, reviewAndConfirm } from '../support/issue';
import { respondWithError } from '../support/services';

describe('the customer', () => {
  test('is found by an address in any case and with spaces around it', async () => {
    const { state, customer } = await openIssue();
    await enterCustomer(' MARINA@EXAMPLE.COM ');
    expect(screen.getByText('Marina S. is on Valinho')).toBeOnTheScreen();

    await reviewAndConfirm();

    expect(state.vouchers).toMatchObject([{ customerUserId: customer.id }]);
  });

  test('without an account is pointed out', async () => {
    await openIssue();

    await enterCustomer('new@example.com');

    expect(screen.getByText(/No account has this e-mail yet/)).toBeOnTheScreen();
  });

  test('gets the voucher by address when the lookup fails', async () => {
    const { state } = await openIssue(({ device }) =>
      device.intercept('POST /customers/lookup', respondWithError('rate_limited')),
    );
    await enterCustomer();

    await reviewAndConfirm();

    expect(state.vouchers).toHaveLength(1);
  });

  test.each(['(31) 98888-0000', '5531988880000', '031988880000'])(
    'is found by the phone %s',
    async (phone) => {
      await openIssue();

      await enterCustomer(phone);

      expect(screen.getByRole('radio', { name: /Marina S\./ })).toBeOnTheScreen();
    },
  );

  test('is asked for the ninth digit', async () => {
    await openIssue();

    await enterCustomer('(31) 8888-0000');

    expect(screen.getByText(/Add the ninth digit/)).toBeOnTheScreen();
  });

  test('is picked among those who share a phone', async () => {
    const { state } = await openIssue();
    const otherCustomer = findOrCreateUser(state, 'joao@example.com', {
      displayName: 'João Pires',
      phone: PHONE,
    });
    await enterCustomer('31988880000');
    await pressControl(/João P\./, 'radio');

    await reviewAndConfirm();

    expect(state.vouchers).toMatchObject([{ customerUserId: otherCustomer.id }]);
  });

  test('is never identified by a phone alone', async () => {
    await openIssue();
    await enterCustomer('31988880000');

    await pressControl('Review');

    expect(screen.getByText(/Pick the customer who has this phone/)).toBeOnTheScreen();
  });

  test('is deselected when the phone changes', async () => {
    await openIssue();
    await enterCustomer('31988880000');
    await pressControl(/Marina S\./, 'radio');
    await enterCustomer('31988880001');

    await pressControl('Review');

    expect(screen.queryByText('Issue this voucher?')).toBeNull();
  });

  test('is looked up once for a run of keystrokes', async () => {
    const { device } = await openIssue();
    await typeText('Customer', 'marina@example.c');
    await typeText('Customer', 'marina@example.co');

    await enterCustomer('marina@example.com');

    expect(device.requests.filter((route) => route === 'POST /customers/lookup')).toHaveLength(1);
  });
});
