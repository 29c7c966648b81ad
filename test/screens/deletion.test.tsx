import { screen } from 'expo-router/testing-library';
import { serializeAccount } from '@/dev/fake-api/serializers';
import { createScenario, pressControl } from '../support/app';
import { respondWithError, respondWithJson } from '../support/services';

describe('the deletion request', () => {
  async function openDialog() {
    const scenario = createScenario();
    scenario.issueVoucher();
    const app = await scenario.launchApp('/account', scenario.customer);
    await pressControl('Request deletion of my data');
    await pressControl('Request deletion');
    return { ...scenario, app };
  }

  test('the dialog states the balance and the date', async () => {
    await openDialog();

    expect(screen.getByText(/You have R\$\s50.00 in vouchers. From 24 Mar 2027/)).toBeOnTheScreen();
  });

  test('cancelling the dialog requests nothing', async () => {
    const { customer } = await openDialog();

    await pressControl('Cancel');

    expect(customer.deletionRequestedAt).toBeNull();
  });

  test('confirming shows the pending notice with its date', async () => {
    await openDialog();

    await pressControl('Delete and lose R$ 50.00');

    expect(screen.getByRole('heading', { name: 'Deletion requested' })).toBeOnTheScreen();
    expect(screen.getByText(/You can keep your account before 24 Mar 2027/)).toBeOnTheScreen();
  });

  test('a failure is shown', async () => {
    const { device } = await openDialog();
    device.intercept('POST /me/deletion-request', respondWithError('service_unavailable'));

    await pressControl('Delete and lose R$ 50.00');

    expect(screen.getByText(/Valinho is unavailable/)).toBeOnTheScreen();
  });

  test.each(['/wallet', '/account', '/delete-account'])('can be withdrawn on %s', async (url) => {
    const { customer, launchApp } = createScenario();
    Object.assign(customer, {
      deletionRequestedAt: '2027-03-01T15:00:00.000Z',
      erasureDueAt: '2027-03-15T15:00:00.000Z',
    });
    await launchApp(url, customer);

    await pressControl('Keep my account');

    expect(customer.deletionRequestedAt).toBeNull();
    expect(screen.queryByText('Deletion requested')).toBeNull();
  });

  test('is disabled for an owner, with the reason', async () => {
    const { owner, launchApp } = createScenario();

    await launchApp('/delete-account', owner);

    expect(screen.getByRole('button', { name: 'Request deletion' })).toBeDisabled();
    expect(screen.getByText('Transfer or close each business first.')).toBeOnTheScreen();
  });
});

describe('an owned business', () => {
  const candidate = { membershipId: 'membership-1', displayName: 'Caio Ribeiro', email: 'caio@example.com' };

  /** Opens Transfer or close from the deletion screen of the business profile. */
  async function openOwnership(options = {}) {
    const scenario = createScenario();
    const { state, owner, device, launchApp } = scenario;
    const defaults = {
      voucherCount: 12,
      balanceCents: 48_000,
      pendingPurchaseCount: 0,
      transferCandidates: [candidate],
    };
    const changeMembership = (fields) => {
      Object.assign(owner, fields);
      return respondWithJson(
        serializeAccount(
          state,
          state.users.find(({ id }) => id === owner.userId),
        ),
      )();
    };
    device.intercept('GET /business/ownership-options', respondWithJson({ ...defaults, ...options }));
    device.intercept('POST /business/transfer', () => changeMembership({ role: 'representative' }));
    device.intercept('POST /business/close', () => changeMembership({ status: 'revoked' }));
    const app = await launchApp('/business/account', owner);
    await pressControl('Request deletion of my data');
    await pressControl(/Café Aurora/);
    return { ...scenario, app };
  }

  test('once transferred, no longer blocks the request', async () => {
    await openOwnership();

    await pressControl(/Caio Ribeiro/);
    await pressControl('Transfer business');
    await pressControl('Done');

    expect(screen.getByRole('button', { name: 'Request deletion' })).toBeEnabled();
  });

  test('explains a refused transfer', async () => {
    const { device } = await openOwnership();
    device.intercept(
      'POST /business/transfer',
      respondWithError('invalid_state', { reason: 'deletion_pending' }),
    );

    await pressControl(/Caio Ribeiro/);
    await pressControl('Transfer business');

    expect(screen.getByText(/being deleted/)).toBeOnTheScreen();
  });

  test('says how to get someone to transfer it to', async () => {
    await openOwnership({ transferCandidates: [] });

    expect(screen.getByText(/Invite someone in Members/)).toBeOnTheScreen();
  });

  test('states the count and the total of its vouchers before closing', async () => {
    await openOwnership();

    await pressControl('Close business');

    expect(screen.getByText(/12 vouchers worth R\$\s480.00 will be cancelled/)).toBeOnTheScreen();
  });

  test('once closed, no longer blocks the request', async () => {
    await openOwnership();

    await pressControl('Close business');
    await pressControl('Close and cancel R$ 480.00');
    await pressControl('Done');

    expect(screen.getByRole('button', { name: 'Request deletion' })).toBeEnabled();
  });

  test('once closed, leaves its owner in the Wallet, with no notice of a removal', async () => {
    const { app } = await openOwnership();

    await pressControl('Close business');
    await pressControl('Close and cancel R$ 480.00');
    await pressControl('Done');
    await pressControl('Back');

    expect(app.getPathname()).toBe('/wallet');
    expect(screen.queryByText(/Café Aurora/)).toBeNull();
  });

  test('cannot be closed while purchases are pending', async () => {
    await openOwnership({ pendingPurchaseCount: 2 });

    expect(screen.getByRole('button', { name: 'Close business' })).toBeDisabled();
    expect(screen.getByText(/2 purchases are pending/)).toBeOnTheScreen();
  });
});
