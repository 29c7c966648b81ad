import { screen } from 'expo-router/testing-library';
import { completeRules } from '@/dev/fake-api/records';
import { createScenario, pressControl, setOnline, typeText } from '../support/app';
import { pickDate, setSwitch } from '../support/forms';
import { dropNextResponse } from '../support/responses';
import { respondWithError } from '../support/services';

const SETTINGS = {
  category: 'Pet shop',
  color: '#123ABC',
  terms: 'In store only.',
  presentationAllowed: false,
  validityDays: 45,
  rules: completeRules({
    minSpendCents: 2500,
    maxPerUseCents: 2000,
    weekdays: [1, 2, 3, 4, 5],
    singleUse: true,
  }),
};

/** A business without campaigns, and the editor with its required fields filled. */
async function openNewCampaign() {
  const scenario = createScenario();
  scenario.state.campaigns = [];
  const app = await scenario.launchApp('/business/campaigns', scenario.owner);
  await pressControl('New campaign');
  await typeText('Name', ' Gift card ');
  await typeText('Default value', '100');
  return { ...scenario, ...app };
}

async function openCampaignPage(campaignFields) {
  const scenario = createScenario();
  Object.assign(scenario.campaign, campaignFields);
  await scenario.launchApp(`/business/campaigns/${scenario.campaign.id}`, scenario.owner);
  return scenario;
}

describe('a new campaign', () => {
  test.each([
    ['Save draft', 'draft'],
    ['Activate', 'active'],
  ])('"%s" creates it as %s and opens its page', async (label, status) => {
    const { state, getPathname } = await openNewCampaign();

    await pressControl(label);

    expect(state.campaigns).toMatchObject([{ name: 'Gift card', defaultValueCents: 10000, status }]);
    expect(getPathname()).toBe(`/business/campaigns/${state.campaigns[0].id}`);
  });

  test('saves every field', async () => {
    const { state } = await openNewCampaign();
    await pressControl('Use another color');
    await typeText('Color code', '123abc');
    await pressControl(/^Category:/);
    await pressControl('Other', 'radio');
    await typeText('Category name', 'Pet shop');
    await pressControl('After some days', 'radio');
    await typeText('Days of validity', '45');
    await pressControl('Sunday', 'checkbox');
    await pressControl('Saturday', 'checkbox');
    await typeText('Minimum spend', '25,00');
    await typeText('Maximum per use', '20.00');
    await setSwitch('Single use', true);
    await setSwitch('Customers can present it', false);
    await typeText('Terms', 'In store only.');
    await pickDate('Starts', '2027-03-15');
    await pickDate('Ends', '2027-03-31');

    await pressControl('Activate');

    expect(state.campaigns).toMatchObject([{ ...SETTINGS, startsAt: '2027-03-15', endsAt: '2027-03-31' }]);
  });

  test('is previewed as a ticket while it is typed', async () => {
    await openNewCampaign();

    await pressControl('After some days', 'radio');

    const name = 'Café Aurora, Gift card, R$ 100.00, Gift, Valid for 90 days';
    expect(screen.getByRole('img', { name })).toBeOnTheScreen();
  });

  test('keeps only the selected kind of expiry', async () => {
    const { state } = await openNewCampaign();
    await pressControl('On a date', 'radio');
    await pickDate('Last valid day', '2027-03-31');
    await pressControl('After some days', 'radio');

    await pressControl('Activate');

    expect(state.campaigns).toMatchObject([{ validityDays: 90, rules: { expiryDate: null } }]);
  });

  test('is created once when the retry follows a lost response', async () => {
    const { state, device, getPathname } = await openNewCampaign();
    dropNextResponse(device, 'POST /campaigns');
    await pressControl('Activate');

    await pressControl('Activate');

    expect(state.campaigns).toHaveLength(1);
    expect(getPathname()).toBe(`/business/campaigns/${state.campaigns[0].id}`);
  });

  test('is created once when a refusal comes between the lost response and the retry', async () => {
    const { state, device } = await openNewCampaign();
    dropNextResponse(device, 'POST /campaigns');
    await pressControl('Activate');
    const removeInterceptor = device.intercept('POST /campaigns', respondWithError('rate_limited'));
    await pressControl('Activate');
    removeInterceptor();

    await pressControl('Activate');

    expect(state.campaigns).toHaveLength(1);
  });

  test('keeps its input when saving fails offline', async () => {
    const { device } = await openNewCampaign();
    await setOnline(device, false);

    await pressControl('Activate');

    expect(screen.getByText('You are offline.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue(' Gift card ');
  });

  test('asks before it is discarded', async () => {
    await openNewCampaign();

    await pressControl('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('validation', () => {
  test.each([
    ['Give the campaign a name.', () => typeText('Name', '  ')],
    ['Enter a value above zero.', () => typeText('Default value', '')],
    ['Pick the last valid day.', () => pressControl('On a date', 'radio')],
    [
      'Enter a hex code, like #1A2B3C.',
      () => pressControl('Use another color').then(() => typeText('Color code', '#12')),
    ],
    [
      'Enter a whole number of days from 1 to 3650.',
      () => pressControl('After some days', 'radio').then(() => typeText('Days of validity', '1,5')),
    ],
    [
      'The campaign cannot end before it starts.',
      () => pickDate('Ends', '2027-03-15').then(() => pickDate('Starts', '2027-03-16')),
    ],
  ])('refuses to save with "%s"', async (expectedMessage, enterInvalidValue) => {
    const { state } = await openNewCampaign();
    await enterInvalidValue();

    await pressControl('Activate');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(state.campaigns).toEqual([]);
  });

  test('ignores the error of a field that is no longer shown', async () => {
    const { state } = await openNewCampaign();
    await pressControl('On a date', 'radio');
    await pressControl('Activate');
    await pressControl('Never', 'radio');

    await pressControl('Activate');

    expect(state.campaigns).toHaveLength(1);
  });

  test('names the ambiguity of a pasted 1.000', async () => {
    await openNewCampaign();

    await typeText('Default value', '1.000');

    expect(screen.getByText(/could mean thousands or cents/)).toBeOnTheScreen();
  });

  test("shows the server's refusal of a date beside its field and in the footer", async () => {
    const { device } = await openNewCampaign();
    await pickDate('Ends', '2027-03-01');
    const details = { field: 'endsAt', reason: 'ends_before_start' };
    device.intercept('POST /campaigns', respondWithError('invalid_request', details));

    await pressControl('Activate');

    expect(screen.getAllByText('The campaign cannot end before it starts.')).toHaveLength(2);
  });
});

describe('an existing campaign', () => {
  test('keeps its other settings when the name changes', async () => {
    const { campaign } = await openCampaignPage(SETTINGS);
    await pressControl('Edit');
    await typeText('Name', 'Anniversary');

    await pressControl('Save changes');

    expect(campaign).toMatchObject({ ...SETTINGS, name: 'Anniversary', status: 'active' });
    expect(screen.getByRole('heading', { name: 'Anniversary' })).toBeOnTheScreen();
  });

  test('can lose its end date', async () => {
    const { campaign } = await openCampaignPage({ endsAt: '2027-03-31' });
    await pressControl('Edit');
    await pressControl('Clear: Ends');

    await pressControl('Save changes');

    expect(campaign.endsAt).toBeNull();
  });

  test('is duplicated with its settings and a new period', async () => {
    const { state } = await openCampaignPage({
      ...SETTINGS,
      status: 'closed',
      startsAt: '2027-01-01',
      endsAt: '2027-01-31',
    });
    await pressControl('Duplicate');

    await pressControl('Save draft');

    expect(state.campaigns[1]).toMatchObject({
      ...SETTINGS,
      name: 'Birthday treat (copy)',
      status: 'draft',
      startsAt: '2027-03-10',
      endsAt: null,
    });
  });
});
