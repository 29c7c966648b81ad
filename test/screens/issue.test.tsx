import { screen } from 'expo-router/testing-library';
import { LOOKUP_DEBOUNCE_MS } from '@/components/customers/useCustomerLookup';
import { addRepresentative, createCampaign, findOrCreateUser } from '@/dev/fake-api/records';
import { advanceTime, createScenario, press, setOnline, typeText } from '../support/app';
import { dropNextResponse, pickDate, setSwitch } from '../support/forms';
import { respondWithError, respondWithJson } from '../support/services';

const PHONE = '+5531988880000';
const OTHER_CAMPAIGN = {
  name: 'Winter',
  category: 'gift',
  color: '#4338CA',
  defaultValueCents: 2000,
  status: 'active',
};

async function openIssue(prepareScenario = () => undefined) {
  const scenario = createScenario();
  scenario.customer.phone = PHONE;
  prepareScenario(scenario);
  return { ...scenario, ...(await scenario.launchApp('/business/issue', scenario.owner)) };
}

async function enterCustomer(text = 'marina@example.com') {
  await typeText('Customer', text);
  await advanceTime(LOOKUP_DEBOUNCE_MS);
}

const confirmIssue = () => press(/^Issue R\$/);

async function reviewAndConfirm() {
  await press('Review');
  await confirmIssue();
}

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

    await press('Review');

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

  test('is not offered offline', async () => {
    const { device } = await openIssue();
    await enterCustomer();
    await setOnline(device, false);

    await press('Review');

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

    await press('Review');

    expect(screen.getByText('Enter an e-mail address, or a phone with its area code.')).toBeOnTheScreen();
  });
});

describe('the campaign', () => {
  const openWithTwoCampaigns = () =>
    openIssue(({ state, owner }) => createCampaign(state, owner, OTHER_CAMPAIGN));

  async function selectCampaign(name) {
    await press(/^Campaign:/);
    await press(new RegExp(name), 'radio');
  }

  test('must be chosen when there are several', async () => {
    await openWithTwoCampaigns();

    await press('Review');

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

    await press('Create a campaign');

    expect(getPathname()).toBe('/business/campaign-editor');
  });

  test('is left to the owner for a member who cannot create one', async () => {
    const { state, owner, customer, campaign, launchApp } = createScenario();
    campaign.status = 'draft';

    await launchApp('/business/issue', addRepresentative(state, owner, customer, { permissions: ['issue'] }));

    expect(screen.getByText('Ask the owner to activate a campaign.')).toBeOnTheScreen();
  });
});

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
    await press(/João P\./, 'radio');

    await reviewAndConfirm();

    expect(state.vouchers).toMatchObject([{ customerUserId: otherCustomer.id }]);
  });

  test('is never identified by a phone alone', async () => {
    await openIssue();
    await enterCustomer('31988880000');

    await press('Review');

    expect(screen.getByText(/Pick the customer who has this phone/)).toBeOnTheScreen();
  });

  test('is deselected when the phone changes', async () => {
    await openIssue();
    await enterCustomer('31988880000');
    await press(/Marina S\./, 'radio');
    await enterCustomer('31988880001');

    await press('Review');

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
    await press('Indigo', 'radio');
    await press('On a date', 'radio');
    await pickDate('Last valid day', '2027-03-31');

    await reviewAndConfirm();

    expect(state.vouchers).toMatchObject([{ color: '#4338CA', rules: { expiryDate: '2027-03-31' } }]);
  });

  test('are dropped when customizing is turned off', async () => {
    const { state, campaign } = await openCustomizedIssue();
    await press('Indigo', 'radio');
    await setSwitch('Customize this voucher', false);

    await reviewAndConfirm();

    expect(state.vouchers).toMatchObject([{ color: campaign.color }]);
  });
});
