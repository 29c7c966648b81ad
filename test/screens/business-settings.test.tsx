import { screen } from 'expo-router/testing-library';
import { pressControl, setAppState, typeText } from '../support/app';
import { dropNextResponse } from '../support/responses';
import { neverRespond, respondWithError } from '../support/services';
import { createTeamScenario } from '../support/team';

describe('creating a business', () => {
  async function fillForm() {
    const scenario = createTeamScenario();
    const app = await scenario.launchApp('/create-business', scenario.customer);
    await typeText('Business name', 'Studio Onda');
    const listMemberships = () =>
      scenario.state.memberships.filter(({ userId }) => userId === scenario.customer.id);
    return { ...scenario, ...app, listMemberships };
  }

  test("opens the new business's Dashboard", async () => {
    await fillForm();

    await pressControl('Create business');

    expect(screen.getByRole('button', { name: 'Switch profile: Studio Onda' })).toBeOnTheScreen();
  });

  test('sends the picked time zone', async () => {
    const { listMemberships } = await fillForm();

    await pressControl(/^Time zone/);
    await pressControl(/Acre time/, 'radio');
    await pressControl('Create business');

    expect(listMemberships()).toMatchObject([{ timezone: 'America/Rio_Branco' }]);
  });

  test('a refused tax id is explained once, and the typed name stays', async () => {
    const { device } = await fillForm();
    device.intercept(
      'POST /businesses',
      respondWithError('invalid_request', { field: 'taxId', reason: 'invalid_tax_id' }),
    );

    await pressControl('Create business');

    expect(screen.getByText(/not a valid CPF or CNPJ/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Business name')).toHaveDisplayValue('Studio Onda');
  });

  test('a retry after a lost answer creates no second business', async () => {
    const { device, listMemberships, getPathname } = await fillForm();
    dropNextResponse(device, 'POST /businesses');
    await pressControl('Create business');

    await pressControl('Create business');

    expect(listMemberships()).toHaveLength(1);
    expect(getPathname()).toBe('/business/dashboard');
  });
});

describe('settings', () => {
  async function openSettings(scenario = createTeamScenario()) {
    await scenario.launchApp('/business/settings', scenario.owner);
    return scenario;
  }

  test('a skeleton shows until the first answer', async () => {
    const scenario = createTeamScenario();
    scenario.device.intercept('GET /business', neverRespond);

    await openSettings(scenario);

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  test('saving says so', async () => {
    await openSettings();

    await typeText('Business name', 'Padaria Aurora');
    await pressControl('Save');

    expect(screen.getByText('Changes saved.')).toBeOnTheScreen();
  });

  test("a new name shows in the Dashboard's header", async () => {
    await openSettings();
    await typeText('Business name', 'Padaria Aurora');
    await pressControl('Save');

    await pressControl('Back');

    expect(screen.getByRole('button', { name: 'Switch profile: Padaria Aurora' })).toBeOnTheScreen();
  });

  test('a refresh keeps what was typed', async () => {
    const { owner } = await openSettings();
    await typeText('Business name', 'Padaria Aurora');
    owner.timezone = 'America/Manaus';

    await setAppState('background');
    await setAppState('active');

    expect(screen.getByText('Amazon time (UTC−4)')).toBeOnTheScreen();
    expect(screen.getByLabelText('Business name')).toHaveDisplayValue('Padaria Aurora');
  });

  test('the time zone cannot be picked once a voucher is issued', async () => {
    const scenario = createTeamScenario();
    scenario.issueVoucher();

    await openSettings(scenario);

    expect(screen.getByText(/Fixed since the first voucher/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Time zone/ })).toBeNull();
  });
});
