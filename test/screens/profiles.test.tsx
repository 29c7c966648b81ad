import { act, screen, within } from 'expo-router/testing-library';
import { router } from 'expo-router';
import { TAB_ROLE } from '@/components/navigation/TabBar';
import { createBusiness, findOrCreateUser } from '@/dev/fake-api/records';
import { FAKE_SIGN_IN_CODE } from '@/dev/fake-api/routes/auth';
import { advanceTime, pressControl, setAppState, typeText } from '../support/app';
import { delayNextResponse } from '../support/responses';
import { createTeamScenario } from '../support/team';

const REVOKED_NOTICE = 'You are no longer on the team at Café Aurora.';

function listTabs() {
  const tabBar = screen.UNSAFE_getByProps({ role: 'tablist' });
  return within(tabBar)
    .getAllByRole(TAB_ROLE)
    .map((tab) => tab.props.accessibilityLabel);
}

async function returnToForeground() {
  await setAppState('background');
  await setAppState('active');
}

async function switchProfile(name) {
  await pressControl(/^Switch profile/);
  await pressControl(name, 'radio');
}

describe('picker', () => {
  async function signIn(email) {
    const app = await createTeamScenario().launchApp('/sign-in');
    await typeText('E-mail', email);
    await pressControl('Send code');
    await typeText('6-digit code', FAKE_SIGN_IN_CODE);
    return app;
  }

  test('a member is offered Customer and each business with their role', async () => {
    await signIn('caio@example.com');

    expect(screen.getByRole('button', { name: /Customer/ })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /Café Aurora/ })).toHaveTextContent(/Representative/);
  });

  test('a user with no business goes straight to the Wallet', async () => {
    const { getPathname } = await signIn('marina@example.com');

    expect(getPathname()).toBe('/wallet');
  });

  test('picking a business opens its Dashboard with nothing behind it', async () => {
    const { getPathname } = await signIn('caio@example.com');

    await pressControl(/Café Aurora/);

    expect(getPathname()).toBe('/business/dashboard');
    expect(router.canGoBack()).toBe(false);
  });
});

describe('switcher', () => {
  function createTwoBusinessScenario() {
    const scenario = createTeamScenario();
    createBusiness(scenario.state, findOrCreateUser(scenario.state, 'helena@example.com'), 'Livraria Farol');
    return scenario;
  }

  test('the choice is kept for the next launch, also offline', async () => {
    const { cashierUser, device, launchApp } = createTeamScenario();
    const firstLaunch = await launchApp('/wallet', cashierUser);
    await switchProfile(/Café Aurora/);
    firstLaunch.unmount();
    device.isOnline = false;

    await launchApp('/');

    expect(screen.getByRole(TAB_ROLE, { name: 'Dashboard' })).toBeSelected();
  });

  test('a business switches to the customer profile', async () => {
    const { owner, launchApp } = createTeamScenario();
    const { getPathname } = await launchApp('/business/dashboard', owner);

    await switchProfile(/Customer/);

    expect(getPathname()).toBe('/wallet');
  });

  test("a late answer for one business does not show in another's screens", async () => {
    const { owner, device, launchApp } = createTwoBusinessScenario();
    const deliverResponse = delayNextResponse(device, 'GET /members');
    await launchApp('/business/members', owner);
    await pressControl('Back');
    await switchProfile(/Livraria Farol/);
    act(() => router.push('/business/members'));
    await advanceTime(0);

    await deliverResponse();

    expect(screen.getByText('It is only you so far')).toBeOnTheScreen();
    expect(screen.queryByText('Caio Ribeiro')).toBeNull();
  });

  test('a late account answer does not undo a business that was just created', async () => {
    const { customer, device, launchApp } = createTeamScenario();
    const deliverResponse = delayNextResponse(device, 'GET /me');
    const { getPathname } = await launchApp('/create-business', customer);
    await typeText('Business name', 'Studio Onda');
    await pressControl('Create business');

    await deliverResponse();

    expect(getPathname()).toBe('/business/dashboard');
  });
});

describe('gating', () => {
  test.each([
    [[], ['Dashboard']],
    [['validate'], ['Dashboard', 'Validate']],
    [
      ['issue', 'validate', 'purchases'],
      ['Dashboard', 'Vouchers', 'Validate', 'Purchases'],
    ],
    [['campaigns'], ['Dashboard', 'Campaigns']],
  ])('the permissions %j show the tabs %j', async (permissions, expectedTabs) => {
    const { cashier, launchApp } = createTeamScenario({ permissions });

    await launchApp('/business/dashboard', cashier);

    expect(listTabs()).toEqual(expectedTabs);
  });

  test.each([
    ...['campaigns', 'campaigns/1', 'campaign-editor', 'vouchers', 'vouchers/1', 'issue', 'bulk-issue'],
    ...['purchases', 'purchases/1', 'new-purchase', 'validate', 'transactions'],
    ...['members', 'member-editor', 'settings', 'pix', 'reports'],
  ])('a link to /business/%s leads to the Dashboard without the permission', async (path) => {
    const { cashier, launchApp } = createTeamScenario({ permissions: [] });

    await launchApp(`/business/${path}`, cashier);

    expect(screen.getByRole(TAB_ROLE, { name: 'Dashboard' })).toBeSelected();
    expect(router.canGoBack()).toBe(false);
  });

  test('a business link in the customer profile leads to the Wallet', async () => {
    const { customer, launchApp } = createTeamScenario();

    const { getPathname } = await launchApp('/business/members', customer);

    expect(getPathname()).toBe('/wallet');
  });

  test('a granted permission adds its tab within a minute', async () => {
    const { cashier, launchApp } = createTeamScenario();
    await launchApp('/business/dashboard', cashier);
    cashier.permissions = ['validate', 'campaigns'];

    await advanceTime(60_000);

    expect(listTabs()).toContain('Campaigns');
  });

  test('a refused request closes the screen whose permission was taken away', async () => {
    const { owner, launchApp } = createTeamScenario();
    const { getPathname } = await launchApp('/business/settings', owner);
    owner.role = 'representative';

    await pressControl('Save');

    expect(getPathname()).toBe('/business/dashboard');
  });
});

describe('losing a membership', () => {
  test('a revoked member lands in the Wallet with the reason', async () => {
    const { cashier, launchApp } = createTeamScenario();
    const { getPathname } = await launchApp('/business/dashboard', cashier);
    cashier.status = 'revoked';

    await returnToForeground();

    expect(getPathname()).toBe('/wallet');
    expect(screen.getByText(REVOKED_NOTICE)).toBeOnTheScreen();
  });

  test('unsaved edits do not keep a revoked member on a business screen', async () => {
    const { owner, launchApp } = createTeamScenario();
    const { getPathname } = await launchApp('/business/settings', owner);
    await typeText('Business name', 'Padaria Aurora');
    owner.status = 'revoked';

    await pressControl('Save');

    expect(getPathname()).toBe('/wallet');
  });

  test("the business's open dialog closes", async () => {
    const { owner, cashier, launchApp } = createTeamScenario();
    await launchApp(`/business/member-editor?id=${cashier.id}`, owner);
    await pressControl('Remove from team');
    owner.status = 'revoked';

    await returnToForeground();

    expect(screen.queryByText('Remove this member?')).toBeNull();
  });

  test('the notice can be dismissed', async () => {
    const { cashier, launchApp } = createTeamScenario();
    await launchApp('/business/dashboard', cashier);
    cashier.status = 'revoked';
    await returnToForeground();

    await pressControl('Dismiss');

    expect(screen.queryByText(REVOKED_NOTICE)).toBeNull();
  });

  test('a member who leaves lands in the Wallet without the notice', async () => {
    const { cashier, launchApp } = createTeamScenario();
    const { getPathname } = await launchApp('/business/dashboard', cashier);
    await pressControl(/^Switch profile/);

    await pressControl('Leave this team');
    await pressControl('Leave team');

    expect([cashier.status, getPathname()]).toEqual(['revoked', '/wallet']);
    expect(screen.queryByText(REVOKED_NOTICE)).toBeNull();
  });
});
