import { screen } from 'expo-router/testing-library';
import { addRepresentative, completeRules, createCampaign, debitVoucher } from '@/dev/fake-api/records';
import { createScenario, pressControl, setOnline } from '../support/app';
import { neverRespond, respondWithError } from '../support/services';

const LIST_PATH = '/business/campaigns';
const DRAFT = { name: 'Winter', category: 'gift', color: '#4338CA', defaultValueCents: 2000 };

async function openCampaign(campaignFields = {}) {
  const scenario = createScenario();
  Object.assign(scenario.campaign, campaignFields);
  const app = await scenario.launchApp(LIST_PATH, scenario.owner);
  await pressControl(/Birthday treat/);
  return { ...scenario, ...app };
}

describe('the list', () => {
  test('shows the issued count and the redeemed and outstanding amounts', async () => {
    const { state, owner, issueVoucher, launchApp } = createScenario();
    issueVoucher();
    debitVoucher(state, issueVoucher(), { amountCents: 2000, actorUserId: owner.userId });

    await launchApp(LIST_PATH, owner);

    expect(screen.getByRole('button', { name: /Birthday treat/ })).toHaveTextContent(
      /Issued2RedeemedR\$\s20.00OutstandingR\$\s80.00/,
    );
  });

  test('filters by state', async () => {
    const { state, owner, launchApp } = createScenario();
    createCampaign(state, owner, DRAFT);
    await launchApp(LIST_PATH, owner);

    await pressControl('Drafts', 'radio');

    expect(screen.getByText('Winter')).toBeOnTheScreen();
    expect(screen.queryByText('Birthday treat')).toBeNull();
  });

  test('leads to the editor when it is empty', async () => {
    const { state, owner, launchApp } = createScenario();
    state.campaigns = [];
    const { getPathname } = await launchApp(LIST_PATH, owner);

    await pressControl('Create a campaign');

    expect(getPathname()).toBe('/business/campaign-editor');
  });

  test('loads on Try again after a failure', async () => {
    const { owner, device, launchApp } = createScenario();
    const removeInterceptor = device.intercept('GET /campaigns', respondWithError('internal_error'));
    await launchApp(LIST_PATH, owner);
    removeInterceptor();

    await pressControl('Try again');

    expect(screen.getByText('Birthday treat')).toBeOnTheScreen();
  });
});

describe("a campaign's page", () => {
  test('opens from the list data before its own response', async () => {
    const { owner, campaign, device, launchApp } = createScenario();
    device.intercept(`GET /campaigns/${campaign.id}`, neverRespond);
    await launchApp(LIST_PATH, owner);

    await pressControl(/Birthday treat/);

    expect(screen.getByText('Usage rules')).toBeOnTheScreen();
  });

  test('shows a validity in days', async () => {
    await openCampaign({ validityDays: 30 });

    expect(screen.getByText('After 30 days')).toBeOnTheScreen();
  });

  test.each([
    ['before its start', { startsAt: '2027-03-31' }, 'It starts issuing on 31 Mar 2027.'],
    ['after its end', { startsAt: '2027-03-01', endsAt: '2027-03-09' }, /Its dates have passed/],
    [
      'after its fixed expiry',
      { rules: completeRules({ expiryDate: '2027-03-09' }) },
      /Its dates have passed/,
    ],
  ])('says why it does not issue %s', async (_case, campaignFields, expectedText) => {
    await openCampaign(campaignFields);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Issue voucher' })).toBeNull();
  });

  test('offers no issuing to a member without that permission', async () => {
    const { state, owner, customer, campaign, launchApp } = createScenario();
    const member = addRepresentative(state, owner, customer, { permissions: ['campaigns'] });
    await launchApp(`${LIST_PATH}/${campaign.id}`, member);

    await pressControl('More actions');

    expect(screen.getByRole('button', { name: /Duplicate/ })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Issue (voucher|to many)/ })).toBeNull();
  });

  test('opens Issue voucher with the campaign selected', async () => {
    const { state, owner } = await openCampaign();
    createCampaign(state, owner, { ...DRAFT, status: 'active' });

    await pressControl('Issue voucher');

    expect(screen.getByRole('button', { name: 'Campaign: Birthday treat' })).toBeOnTheScreen();
  });

  test('leads to bulk issue', async () => {
    const { getPathname } = await openCampaign();

    await pressControl('More actions');
    await pressControl(/Issue to many customers/);

    expect(getPathname()).toBe('/business/bulk-issue');
  });

  test('activates a draft', async () => {
    await openCampaign({ status: 'draft' });

    await pressControl('Activate');

    expect(screen.getByRole('button', { name: 'Issue voucher' })).toBeOnTheScreen();
  });

  test('shows a refused activation', async () => {
    const { campaign, device } = await openCampaign({ status: 'draft' });
    device.intercept(`PATCH /campaigns/${campaign.id}`, respondWithError('invalid_state'));

    await pressControl('Activate');

    expect(screen.getByText(/This has changed in the meantime/)).toBeOnTheScreen();
  });

  test.each([
    ['Close campaign', 'closed'],
    ['Cancel', 'active'],
  ])('after "%s" in the closing dialog the campaign is %s', async (answer, expectedStatus) => {
    const { campaign } = await openCampaign();
    await pressControl('More actions');
    await pressControl(/Close campaign/);

    await pressControl(answer);

    expect(campaign.status).toBe(expectedStatus);
  });

  test('deletes a draft and returns to the list', async () => {
    await openCampaign({ status: 'draft' });
    await pressControl('More actions');
    await pressControl('Delete draft');

    await pressControl('Delete draft');

    expect(screen.getByText('No campaigns yet')).toBeOnTheScreen();
  });

  test('stays readable offline', async () => {
    const { device } = await openCampaign();

    await setOnline(device, false);

    expect(screen.getByText(/You are offline. Last updated/)).toBeOnTheScreen();
    expect(screen.getByText('Usage rules')).toBeOnTheScreen();
  });
});
