import { screen } from 'expo-router/testing-library';
import { addRepresentative, createCampaign } from '@/dev/fake-api/records';
import { createScenario, pressControl, setOnline, typeText } from '../support/app';
import { pickDate, setSwitch } from '../support/forms';
import { confirmIssue, enterCustomer, openIssue, reviewAndConfirm } from '../support/issue';
import { dropNextResponse } from '../support/responses';
import { respondWithError, respondWithJson } from '../support/services';

const OTHER_CAMPAIGN = {
  name: 'Winter',
  category: 'gift',
  color: '#4338CA',
  defaultValueCents: 2000,
  status: 'active',
};

describe('issuing', () => {
  test("uses the campaign's value and leads to the voucher", async () => {
    const { state, customer, getPathname } = await openIssue();
    await enterCustomer();

    await reviewAndConfirm();

    expect(state.vouchers).toMatchObject([{ customerUserId: customer.id, valueCents: 5000 }]);
    expect(getPathname()).toBe(`/business/vouchers/${state.vouchers[0].id}`);
  });

  test('shows the customer and the amount before anything is issued', async () => {
    const { state } = await openIssue();
    await enterCustomer();
    await typeText('Value', '4,35');

    await pressControl('Review');

    expect(screen.getByText('for marina@example.com')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Issue R$ 4.35' })).toBeOnTheScreen();
    expect(state.vouchers).toEqual([]);
  });

  test('happens once when the retry follows a lost response', async () => {
    const { state, device, getPathname } = await openIssue();
    await enterCustomer();
    dropNextResponse(device, 'POST /vouchers');
    await reviewAndConfirm();
    expect(screen.getByText(/The voucher may have been issued/)).toBeOnTheScreen();

    await confirmIssue();

    expect(state.vouchers).toHaveLength(1);
    expect(getPathname()).toBe(`/business/vouchers/${state.vouchers[0].id}`);
  });

  test('returns to the filled form when the campaign was closed meanwhile', async () => {
    const { campaign, device } = await openIssue();
    await enterCustomer();
    campaign.status = 'closed';
    device.intercept('POST /vouchers', respondWithError('campaign_not_issuing'));

    await reviewAndConfirm();

    expect(screen.getByText('This campaign is not issuing vouchers today.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Customer')).toHaveDisplayValue('marina@example.com');
  });

  test('to many customers is one tap away', async () => {
    const { getPathname } = await openIssue();

    await pressControl('Issue to many customers');

    expect(getPathname()).toBe('/business/bulk-issue');
  });

  test('is not offered offline', async () => {
    const { device } = await openIssue();
    await enterCustomer();
    await setOnline(device, false);

    await pressControl('Review');

    expect(screen.getByText('You are offline.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Issue R\$/ })).toBeDisabled();
  });
});

describe('a purchase', () => {
  async function openIssueForPurchase(purchaseFields) {
    const scenario = createScenario();
    const { state, owner, customer, device } = scenario;
    const purchase = {
      id: state.generateId(),
      method: 'link',
      status: 'confirmed',
      amountCents: 12000,
      spentCents: 0,
      autoIssue: null,
      voucherId: null,
      customer: { id: customer.id, displayName: 'Marina S.', email: 'ma•••@example.com' },
      ...purchaseFields,
    };
    device.intercept(`GET /purchases/${purchase.id}`, respondWithJson(purchase));
    await scenario.launchApp(`/business/issue?purchaseId=${purchase.id}`, owner);
    return { ...scenario, purchase };
  }

  test('gives the voucher its customer, amount and link', async () => {
    const { state, customer, purchase } = await openIssueForPurchase();

    await reviewAndConfirm();

    expect(state.vouchers).toMatchObject([
      { customerUserId: customer.id, valueCents: 12000, purchaseId: purchase.id },
    ]);
  });

  test('suggests only the part that its cancelled voucher did not spend', async () => {
    await openIssueForPurchase({ voucherId: 'cancelled-voucher', spentCents: 3000 });

    expect(screen.getByLabelText('Value')).toHaveDisplayValue(/90.00/);
  });

  test('suggests no recipient for a replacement', async () => {
    await openIssueForPurchase({ voucherId: 'cancelled-voucher' });

    await pressControl('Review');

    expect(screen.getByText('Enter an e-mail address, or a phone with its area code.')).toBeOnTheScreen();
  });
});

describe('the campaign', () => {
  const openWithTwoCampaigns = () =>
    openIssue(({ state, owner }) => createCampaign(state, owner, OTHER_CAMPAIGN));

  async function selectCampaign(name) {
    await pressControl(/^Campaign:/);
    await pressControl(new RegExp(name), 'radio');
  }

  test('must be chosen when there are several', async () => {
    await openWithTwoCampaigns();

    await pressControl('Review');

    expect(screen.getByText('Choose a campaign.')).toBeOnTheScreen();
  });

  test('fills an untouched value', async () => {
    await openWithTwoCampaigns();
    await selectCampaign('Birthday treat');

    await selectCampaign('Winter');

    expect(screen.getByLabelText('Value')).toHaveDisplayValue(/20.00/);
  });

  test('leaves a typed value', async () => {
    await openWithTwoCampaigns();
    await typeText('Value', '75');

    await selectCampaign('Winter');

    expect(screen.getByLabelText('Value')).toHaveDisplayValue(/75.00/);
  });

  test('can be created from here when none is issuing', async () => {
    const { getPathname } = await openIssue(({ campaign }) => (campaign.status = 'draft'));

    await pressControl('Create a campaign');

    expect(getPathname()).toBe('/business/campaign-editor');
  });

  test('is left to the owner for a member who cannot create one', async () => {
    const { state, owner, customer, campaign, launchApp } = createScenario();
    campaign.status = 'draft';

    await launchApp('/business/issue', addRepresentative(state, owner, customer, { permissions: ['issue'] }));

    expect(screen.getByText('Ask the owner to activate a campaign.')).toBeOnTheScreen();
  });
});

describe('overrides', () => {
  async function openCustomizedIssue() {
    const scenario = await openIssue(({ campaign }) => {
      Object.assign(campaign, { validityDays: 30, terms: 'In store only.' });
      campaign.rules.minSpendCents = 1000;
    });
    await enterCustomer();
    await setSwitch('Customize this voucher', true);
    return scenario;
  }

  test("keep the campaign's validity and untouched settings", async () => {
    const { state } = await openCustomizedIssue();
    await typeText('Maximum per use', '20');

    await reviewAndConfirm();

    const rules = { maxPerUseCents: 2000, minSpendCents: 1000, expiryDate: '2027-04-09' };
    expect(state.vouchers).toMatchObject([{ terms: 'In store only.', rules }]);
  });

  test('change the color and the expiry', async () => {
    const { state } = await openCustomizedIssue();
    await pressControl('Indigo', 'radio');
    await pressControl('On a date', 'radio');
    await pickDate('Last valid day', '2027-03-31');

    await reviewAndConfirm();

    expect(state.vouchers).toMatchObject([{ color: '#4338CA', rules: { expiryDate: '2027-03-31' } }]);
  });

  test('are dropped when customizing is turned off', async () => {
    const { state, campaign } = await openCustomizedIssue();
    await pressControl('Indigo', 'radio');
    await setSwitch('Customize this voucher', false);

    await reviewAndConfirm();

    expect(state.vouchers).toMatchObject([{ color: campaign.color }]);
  });
});
