import { screen } from 'expo-router/testing-library';
import { Switch } from 'react-native';
import { addRepresentative } from '@/dev/fake-api/records';
import { advanceTime, createScenario, pressControl, setOnline, typeText } from '../support/app';
import { setSwitch } from '../support/forms';
import { neverRespond, respondWithError, respondWithJson } from '../support/services';

jest.mock('expo-constants', () => {
  const constants = jest.requireActual('expo-constants');
  return {
    ...constants,
    __esModule: true,
    default: { ...constants.default, expoConfig: { version: '1.2.3', scheme: 'valinho' } },
  };
});

test('Account shows the name, the address, the phone and the version', async () => {
  const { customer, launchApp } = createScenario();
  customer.phone = '+5531988880000';

  await launchApp('/account', customer);

  for (const text of ['Marina Souza', 'marina@example.com', '(31) 98888-0000', 'Valinho 1.2.3'])
    expect(screen.getByText(text)).toBeOnTheScreen();
});

test('Switch profile opens the chosen business', async () => {
  const { owner, launchApp } = createScenario();
  const app = await launchApp('/account', { id: owner.userId });

  await pressControl(/Switch profile/);
  await pressControl(/Café Aurora/, 'radio');

  expect(app.getPathname()).toBe('/business/dashboard');
});

test.each([
  [/^Members/, '/business/members'],
  [/^Business settings/, '/business/settings'],
  [/^Pix key/, '/business/pix'],
  [/^Transfer or close/, '/ownership'],
])("an owner's row %s opens %s", async (name, expectedPathname) => {
  const { owner, launchApp } = createScenario();
  const app = await launchApp('/business/account', owner);

  await pressControl(name);

  expect(app.getPathname()).toBe(expectedPathname);
});

test("a representative has none of the owner's rows", async () => {
  const { state, customer, owner, launchApp } = createScenario();

  await launchApp(
    '/business/account',
    addRepresentative(state, owner, customer, { permissions: owner.permissions }),
  );

  expect(screen.getByText('Marina Souza')).toBeOnTheScreen();
  expect(screen.queryByText('Members')).toBeNull();
});

describe('details', () => {
  async function openDetails() {
    const scenario = createScenario();
    scenario.customer.phone = '+5531988880000';
    const app = await scenario.launchApp('/account', scenario.customer);
    await pressControl(/Marina Souza/);
    return { ...scenario, app };
  }

  test('a saved name shows on Account', async () => {
    const { app } = await openDetails();
    await typeText('Name', 'Marina Lima');

    await pressControl('Save');

    expect(app.getPathname()).toBe('/account');
    expect(screen.getByText('Marina Lima')).toBeOnTheScreen();
  });

  test('an emptied phone is removed', async () => {
    const { customer } = await openDetails();
    await typeText('Phone (optional)', ' ');

    await pressControl('Save');

    expect(customer.phone).toBeNull();
  });

  test('an empty name is not sent', async () => {
    const { device } = await openDetails();
    await typeText('Name', ' ');

    await pressControl('Save');

    expect(screen.getByText('Fill this in.')).toBeOnTheScreen();
    expect(device.requests).not.toContain('PATCH /me');
  });

  test('a refused phone is explained once, in place of its hint', async () => {
    const { device } = await openDetails();
    device.intercept(
      'PATCH /me',
      respondWithError('invalid_request', { field: 'phone', reason: 'phone_missing_ninth_digit' }),
    );
    await typeText('Phone (optional)', '(31) 8888-0000');

    await pressControl('Save');

    expect(screen.getByText(/Add the ninth digit/)).toBeOnTheScreen();
    expect(screen.queryByText(/Businesses can find you/)).toBeNull();
  });

  test('what was typed stays when saving offline', async () => {
    const { device } = await openDetails();
    await typeText('Name', 'Marina Lima');
    await setOnline(device, false);

    await pressControl('Save');

    expect(screen.getByText('You are offline.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Marina Lima');
  });

  test('leaving with edits asks first', async () => {
    await openDetails();
    await typeText('Name', 'Marina Lima');

    await pressControl('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('preferences', () => {
  test('a language is saved and changes the texts', async () => {
    const { customer, launchApp } = createScenario();
    await launchApp('/account', customer);

    await pressControl(/Language/);
    await pressControl('Português (Brasil)', 'radio');

    expect(screen.getByText('Exportar meus dados')).toBeOnTheScreen();
    expect(customer.locale).toBe('pt-BR');
  });

  test('turning notifications off is saved', async () => {
    const { customer, launchApp } = createScenario();
    await launchApp('/account', customer);

    await setSwitch('E-mail notifications', false);

    expect(customer.emailNotificationsEnabled).toBe(false);
  });

  test('the switch moves at once, and moves back with a message when saving fails', async () => {
    const { customer, device, launchApp } = createScenario();
    device.intercept('PATCH /me', neverRespond);
    await launchApp('/account', customer);

    await setSwitch('E-mail notifications', false);
    expect(screen.UNSAFE_getByType(Switch).props.value).toBe(false);
    await advanceTime(10_000);

    expect(screen.UNSAFE_getByType(Switch).props.value).toBe(true);
    expect(screen.getByText('You are offline.')).toBeOnTheScreen();
  });
});

describe('export', () => {
  test('shares the JSON as a dated file', async () => {
    const { customer, device, launchApp } = createScenario();
    const dataExport = { exportedAt: '2027-03-10T15:00:00.000Z', user: customer };
    device.intercept('GET /me/export', respondWithJson(dataExport));
    const app = await launchApp('/account', customer);

    await pressControl(/Export my data/);

    const [{ name, content }] = app.services.files.shareFile.mock.lastCall;
    expect([name, JSON.parse(content)]).toEqual(['valinho-2027-03-10.json', dataExport]);
  });

  test('says when the phone is offline', async () => {
    const { customer, device, launchApp } = createScenario();
    await launchApp('/account', customer);
    await setOnline(device, false);

    await pressControl(/Export my data/);

    expect(screen.getByText('You are offline.')).toBeOnTheScreen();
  });
});

describe('sign-out', () => {
  test('ends the session on the server', async () => {
    const { state, customer, launchApp } = createScenario();
    const app = await launchApp('/account', customer);

    await pressControl('Sign out');
    await pressControl('Yes, sign out');

    expect(app.getPathname()).toBe('/sign-in');
    expect(state.userIdsByToken.size).toBe(0);
  });

  test('works offline', async () => {
    const { customer, device, launchApp } = createScenario();
    const app = await launchApp('/account', customer);
    await setOnline(device, false);

    await pressControl('Sign out');
    await pressControl('Yes, sign out');

    expect(app.getPathname()).toBe('/sign-in');
    expect(device.secureItems.has('sessionToken')).toBe(false);
  });

  test('warns of a debit whose result is unknown', async () => {
    const { owner, launchApp } = createScenario();
    const { store } = await launchApp('/account', { id: owner.userId });
    store.pendingDebit.save(owner.businessId, {
      idempotencyKey: 'key',
      request: { code: 'K7MP2222', amountCents: 100 },
      sentAt: 0,
    });

    await pressControl('Sign out');

    expect(screen.getByText(/A debit has no confirmed result yet/)).toBeOnTheScreen();
  });

  test('everywhere includes this phone', async () => {
    const { customer, device, launchApp } = createScenario();
    device.intercept('POST /auth/sign-out-everywhere', () => new Response(null, { status: 204 }));
    const app = await launchApp('/account', customer);

    await pressControl(/Sign out everywhere/);
    await pressControl('Sign out of all');

    expect(app.getPathname()).toBe('/sign-in');
  });

  test('everywhere keeps the session when the server was not reached', async () => {
    const { customer, device, launchApp } = createScenario();
    const app = await launchApp('/account', customer);
    await setOnline(device, false);

    await pressControl(/Sign out everywhere/);
    await pressControl('Sign out of all');

    expect(app.getPathname()).toBe('/account');
    expect(screen.getByText('You are offline.')).toBeOnTheScreen();
  });
});
