import { act, screen } from 'expo-router/testing-library';
import { TAB_ROLE } from '@/components/navigation/TabBar';
import { createSession, debitVoucher, findOrCreateUser } from '@/dev/fake-api/records';
import { serializeAccount } from '@/dev/fake-api/serializers';
import storedTables from '../fixtures/cache-format-1.json';
import { advanceTime, createScenario, pressControl, setAppState, setOnline } from '../support/app';
import { neverRespond, respondWithError } from '../support/services';

const OFFLINE_BANNER = 'You are offline. Last updated: Today, 12:00';

/** Opens the Wallet once with a connection, closes the app, and turns the connection off. */
async function fillCacheAndGoOffline({ customer, device, launchApp }) {
  (await launchApp('/wallet', customer)).unmount();
  device.setOnline(false);
}

function readStoredText(device) {
  return [...device.cacheItems.values(), ...device.secureItems.values()].join();
}

describe('a cold start', () => {
  test('offline shows the cached cards and when they were updated', async () => {
    const scenario = createScenario();
    scenario.issueVoucher();
    await fillCacheAndGoOffline(scenario);
    jest.setSystemTime(new Date('2027-03-10T18:00:00Z'));

    await scenario.launchApp('/');

    expect(screen.getByRole('button', { name: /Café Aurora.*R\$\s50.00/ })).toBeOnTheScreen();
    expect(screen.getByText(OFFLINE_BANNER)).toBeOnTheScreen();
  });

  test('online shows the cached cards before any answer, without the banner', async () => {
    const { customer, issueVoucher, launchApp } = createScenario();
    issueVoucher();
    (await launchApp('/wallet', customer)).unmount();

    await launchApp('/', undefined, { fetch: neverRespond });

    expect(screen.getByRole('button', { name: /Café Aurora/ })).toBeOnTheScreen();
    expect(screen.queryByText(/Last updated/)).toBeNull();
  });

  test('offline has the other filters, though they were never opened', async () => {
    const scenario = createScenario();
    scenario.issueVoucher({ rules: { expiryDate: '2027-03-09' } });
    await fillCacheAndGoOffline(scenario);
    await scenario.launchApp('/');

    await pressControl(/Expired/, 'radio');

    expect(screen.getByRole('button', { name: /R\$\s50.00, Expired/ })).toBeOnTheScreen();
  });

  test('offline has Activity, though it was never opened', async () => {
    const scenario = createScenario();
    scenario.issueVoucher();
    await fillCacheAndGoOffline(scenario);

    await scenario.launchApp('/activity');

    expect(screen.getByText('+R$ 50.00')).toBeOnTheScreen();
    expect(screen.getByText(OFFLINE_BANNER)).toBeOnTheScreen();
  });

  test("offline has a voucher's terms and history, though it was never opened", async () => {
    const scenario = createScenario();
    scenario.issueVoucher({ terms: 'Drinks only.' });
    await fillCacheAndGoOffline(scenario);
    await scenario.launchApp('/');

    await pressControl(/Café Aurora/);

    for (const text of ['Drinks only.', '+R$ 50.00', OFFLINE_BANNER])
      expect(screen.getByText(text)).toBeOnTheScreen();
  });

  test('keeps terms that look like an instant as text', async () => {
    const scenario = createScenario();
    const voucher = scenario.issueVoucher({ terms: '2027-01-01T00:00:00.000Z' });
    await fillCacheAndGoOffline(scenario);

    await scenario.launchApp(`/vouchers/${voucher.id}`);

    expect(screen.getByText('2027-01-01T00:00:00.000Z')).toBeOnTheScreen();
  });

  test('opens a cache of format 1', async () => {
    const { device, launchApp } = createScenario();
    device.secureItems.set('sessionToken', 'token');
    for (const [name, table] of Object.entries(storedTables))
      device.cacheItems.set(name, JSON.stringify(table));
    device.setOnline(false);
    await launchApp('/');

    await pressControl(/Café Aurora.*R\$\s30.00 of R\$\s50.00.*Expires in 5 days/);

    expect(screen.getByText('+R$ 50.00')).toBeOnTheScreen();
  });

  test('with a token left by an uninstalled copy starts signed out', async () => {
    const { device, launchApp } = createScenario();
    device.secureItems.set('sessionToken', 'token');

    await launchApp('/');

    expect(screen.getByRole('button', { name: 'Send code' })).toBeOnTheScreen();
    expect(device.secureItems.has('sessionToken')).toBe(false);
  });
});

describe('refreshing', () => {
  test.each([
    ['reconnecting', (device, isReachable) => setOnline(device, isReachable)],
    [
      'returning to the foreground',
      (_device, isReachable) => setAppState(isReachable ? 'active' : 'background'),
    ],
    [
      'returning to the tab',
      (_device, isReachable) => pressControl(isReachable ? 'Wallet' : 'Account', TAB_ROLE),
    ],
  ])('%s shows the current balance', async (_trigger, setReachable) => {
    const { state, customer, owner, device, issueVoucher, launchApp } = createScenario();
    const voucher = issueVoucher();
    await launchApp('/wallet', customer);
    await setReachable(device, false);
    debitVoucher(state, voucher, { amountCents: 2000, actorUserId: owner.userId });

    await setReachable(device, true);

    expect(screen.getByRole('heading', { name: 'R$ 30.00' })).toBeOnTheScreen();
    expect(screen.queryByText(/Last updated/)).toBeNull();
  });

  test.each([
    ['a server error', respondWithError('internal_error'), 'Could not refresh. Last updated: Today, 12:00'],
    ['a timeout', neverRespond, OFFLINE_BANNER],
  ])('after %s the cards stay, with the banner', async (_failure, handler, expectedBanner) => {
    const { customer, device, issueVoucher, launchApp } = createScenario();
    issueVoucher();
    (await launchApp('/wallet', customer)).unmount();
    device.intercept('GET /vouchers', handler);
    device.intercept('GET /me', handler);

    await launchApp('/');
    await advanceTime(10_000);

    expect(screen.getByText(expectedBanner)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /Café Aurora/ })).toBeOnTheScreen();
  });
});

describe('a voucher whose last day is 11 March', () => {
  const FIRST_EXPIRED_INSTANT = new Date('2027-03-12T03:00:00Z');
  const fields = { valueCents: 2000, rules: { expiryDate: '2027-03-11' } };

  test('moves to Expired and out of the total at midnight, while the offline Wallet is open', async () => {
    const scenario = createScenario();
    scenario.issueVoucher({ valueCents: 1000 });
    scenario.issueVoucher(fields);
    await fillCacheAndGoOffline(scenario);
    jest.setSystemTime(FIRST_EXPIRED_INSTANT.getTime() - 2000);
    await scenario.launchApp('/');
    expect(screen.getByRole('button', { name: /R\$\s20.00.*Expires today/ })).toBeOnTheScreen();

    await advanceTime(3000);
    await pressControl('Expired', 'radio');

    expect(screen.getByRole('heading', { name: 'R$ 10.00' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /R\$\s20.00, Expired/ })).toBeOnTheScreen();
  });

  test('cannot be used from its detail once it has expired offline', async () => {
    const scenario = createScenario();
    const voucher = scenario.issueVoucher(fields);
    await fillCacheAndGoOffline(scenario);
    jest.setSystemTime(FIRST_EXPIRED_INSTANT);

    await scenario.launchApp(`/vouchers/${voucher.id}`);

    expect(screen.getByText('This voucher has expired.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Use voucher' })).toBeDisabled();
  });

  test('stays active online on a phone whose clock is a year ahead', async () => {
    const { customer, issueVoucher, launchApp } = createScenario();
    issueVoucher(fields);
    await launchApp('/wallet', customer);

    // Set after the answers, since the fake API reads the same clock.
    jest.setSystemTime(new Date('2028-03-10T15:00:00Z'));
    await advanceTime(2000);

    expect(screen.getByRole('button', { name: /R\$\s20.00.*Expires tomorrow/ })).toBeOnTheScreen();
  });
});

describe("the user's data", () => {
  test('is stored without the voucher code', async () => {
    const { customer, device, issueVoucher, launchApp } = createScenario();
    const voucher = issueVoucher();
    await launchApp('/wallet', customer);

    await pressControl(/Café Aurora/);
    await pressControl('Use voucher');

    expect(readStoredText(device)).toContain(`voucher:${voucher.id}`);
    expect(readStoredText(device)).not.toContain(voucher.code);
  });

  test('is wiped on a 401, which leads to Sign-in', async () => {
    const { state, customer, device, issueVoucher, launchApp } = createScenario();
    issueVoucher();
    const app = await launchApp('/wallet', customer);
    state.userIdsByToken.clear();

    await pressControl('Activity', TAB_ROLE);

    expect(app.getPathname()).toBe('/sign-in');
    expect(readStoredText(device)).not.toMatch(/marina|Aurora/i);
  });

  describe('after sign-out and another sign-in, with slow responses in flight', () => {
    /** Holds the first user's requests, switches to the second user, then answers with `respond`. */
    async function switchUserDuringRequests(respond) {
      const { state, customer, device, issueVoucher, launchApp } = createScenario();
      issueVoucher();
      const app = await launchApp('/wallet', customer);
      const releases = [];
      const removeInterceptors = ['GET /vouchers', 'GET /activity', 'GET /me'].map((route) =>
        device.intercept(route, async (_request, forward) => {
          const response = await respond(forward);
          await new Promise((release) => releases.push(release));
          return response;
        }),
      );
      await setAppState('background');
      await setAppState('active');
      removeInterceptors.forEach((removeInterceptor) => removeInterceptor());
      expect(releases).toHaveLength(5);

      await pressControl('Account', TAB_ROLE);
      await pressControl('Sign out');
      await pressControl('Yes, sign out');
      const otherUser = findOrCreateUser(state, 'joao@example.com');
      act(() =>
        app.store.startSession({
          token: createSession(state, otherUser),
          ...serializeAccount(state, otherUser),
        }),
      );
      await advanceTime(0);
      releases.forEach((release) => release());
      await advanceTime(1000);
      return { app, device };
    }

    test('nothing of the first user is on screen, in memory or on disk', async () => {
      const { app, device } = await switchUserDuringRequests((forward) => forward());

      const { session$, persistedQueries$, memoryQueries$ } = app.store;
      const memoryText = JSON.stringify([session$.peek(), persistedQueries$.peek(), memoryQueries$.peek()]);
      expect(screen.getByText(/joao@example.com/)).toBeOnTheScreen();
      expect(screen.queryByText(/marina|Aurora|50\.00/i, { includeHiddenElements: true })).toBeNull();
      expect(memoryText + readStoredText(device)).not.toMatch(/marina|Aurora/i);
    });

    test("the first user's late 401 does not sign the second one out", async () => {
      const { app } = await switchUserDuringRequests(respondWithError('unauthenticated'));

      expect(app.getPathname()).toBe('/wallet');
    });
  });
});
