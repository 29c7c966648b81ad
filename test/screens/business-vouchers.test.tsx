import { fireEvent, screen } from 'expo-router/testing-library';
import { addRepresentative, createCampaign, debitVoucher, findOrCreateUser } from '@/dev/fake-api/records';
import { advanceTime, createScenario, pressControl, setOnline, typeText } from '../support/app';
import { neverRespond, respondWithError } from '../support/services';

const LIST = '/business/vouchers';

describe('the Vouchers list', () => {
  /** Marina has an active birthday voucher, and João an expired gift card. */
  async function launchList() {
    const scenario = createScenario();
    const { state, owner, campaign, issueVoucher, launchApp } = scenario;
    const giftCard = createCampaign(state, owner, { ...campaign, id: state.generateId(), name: 'Gift card' });
    const joao = findOrCreateUser(state, 'joao@example.com', { displayName: 'João Pereira' });
    const voucher = issueVoucher();
    issueVoucher({ campaignId: giftCard.id, customerUserId: joao.id, rules: { expiryDate: '2027-03-09' } });
    await launchApp(LIST, owner);
    return { ...scenario, voucher };
  }

  async function searchFor(text) {
    await typeText('Search vouchers', text);
    await advanceTime(250);
  }

  const listNames = () => screen.queryAllByText(/^(Marina S|João P)\.$/).map((text) => text.props.children);

  test('without vouchers it says so and offers no filters', async () => {
    const { owner, launchApp } = createScenario();

    await launchApp(LIST, owner);

    expect(screen.getByText('No vouchers issued yet')).toBeOnTheScreen();
    expect(screen.queryByRole('radio')).toBeNull();
  });

  test("a row has the customer, balance, code's end, campaign and state", async () => {
    await launchList();

    expect(screen.getByRole('button', { name: 'Marina S.' })).toHaveTextContent(
      /R\$\s50.00.*••••2222 · Birthday treat.*Active/,
    );
  });

  test('typing sends one search after the last key', async () => {
    const { device } = await launchList();
    device.requests.length = 0;

    await typeText('Search vouchers', 'ma');
    await searchFor('mari');

    expect(device.requests).toEqual([`GET ${LIST}`]);
    expect(listNames()).toEqual(['Marina S.']);
  });

  test('filters by state', async () => {
    await launchList();

    await pressControl('Expired', 'radio');

    expect(listNames()).toEqual(['João P.']);
  });

  test('filters by campaign', async () => {
    await launchList();

    await pressControl('Filter by campaign: All campaigns');
    await pressControl('Gift card', 'radio');

    expect(listNames()).toEqual(['João P.']);
  });

  test('Show all vouchers clears the search and both filters', async () => {
    await launchList();
    await pressControl('Filter by campaign: All campaigns');
    await pressControl('Gift card', 'radio');
    await pressControl('Active', 'radio');
    await searchFor('nobody');

    await pressControl('Show all vouchers');
    await advanceTime(250);

    expect(listNames()).toEqual(['João P.', 'Marina S.']);
  });

  test('a mobile number without the ninth digit asks for it', async () => {
    const { device } = await launchList();
    device.intercept(
      `GET ${LIST}`,
      respondWithError('invalid_request', { field: 'query', reason: 'phone_missing_ninth_digit' }),
    );

    await searchFor('(31) 8888-0000');

    expect(screen.getByText(/Add the ninth digit/)).toBeOnTheScreen();
  });

  test("a voucher opens from the list's data before its request answers", async () => {
    const { device, voucher } = await launchList();
    device.intercept(`GET ${LIST}/${voucher.id}`, neverRespond);

    await pressControl(/Marina S\./);

    expect(screen.getByRole('img', { name: /Birthday treat, R\$\s50.00/ })).toBeOnTheScreen();
  });
});

describe('the voucher view', () => {
  function createVoucherScenario(fields) {
    const scenario = createScenario();
    const { state, owner, issueVoucher, launchApp } = scenario;
    const voucher = issueVoucher(fields);
    const user = findOrCreateUser(state, 'caio@example.com', { displayName: 'Caio Ribeiro' });
    const representative = addRepresentative(state, owner, user, { permissions: ['issue', 'validate'] });
    return {
      ...scenario,
      voucher,
      representative,
      addDebit: (amountCents) => debitVoucher(state, voucher, { amountCents, actorUserId: user.id }),
      openVoucher: (member = owner) => launchApp(`${LIST}/${voucher.id}`, member),
    };
  }

  async function turnPresentationOff() {
    fireEvent(screen.getByLabelText('Customer can present it'), 'valueChange', false);
    await advanceTime(0);
  }

  test('the history names who did each step', async () => {
    const { addDebit, openVoucher } = createVoucherScenario();
    addDebit(2000);

    await openVoucher();

    expect(screen.getByRole('button', { name: 'Used' })).toHaveTextContent(/Caio Ribeiro/);
    expect(screen.getByRole('button', { name: 'Issued' })).toHaveTextContent(/Helena Martins/);
  });

  test('Show older loads the history past 20 transactions', async () => {
    const { addDebit, openVoucher } = createVoucherScenario();
    for (let debitCount = 0; debitCount < 20; debitCount++) addDebit(100);
    await openVoucher();

    await pressControl('Show older');

    expect(screen.getByText('Issued')).toBeOnTheScreen();
    expect(screen.queryByText('Show older')).toBeNull();
  });

  test('the switch puts the voucher on hold', async () => {
    const { voucher, openVoucher } = createVoucherScenario();
    await openVoucher();

    await turnPresentationOff();

    expect(voucher.presentationAllowed).toBe(false);
    expect(screen.getByRole('img', { name: /On hold/ })).toBeOnTheScreen();
  });

  test('offline, the switch returns and says why', async () => {
    const { device, openVoucher } = createVoucherScenario();
    await openVoucher();
    await setOnline(device, false);

    await turnPresentationOff();

    expect(screen.getByText('Turn off to put this voucher on hold')).toBeOnTheScreen();
    expect(screen.getByText('You are offline.')).toBeOnTheScreen();
  });

  test('cancelling names the balance, and is final', async () => {
    const { addDebit, openVoucher } = createVoucherScenario();
    addDebit(2000);
    await openVoucher();

    await pressControl('Cancel voucher');
    await pressControl('Cancel voucher of R$ 30.00');

    expect(screen.getByRole('img', { name: /Cancelled/ })).toBeOnTheScreen();
    expect(screen.queryByText(/Cancel voucher|Customer can present it/)).toBeNull();
  });

  test('Keep voucher changes nothing', async () => {
    const { voucher, openVoucher } = createVoucherScenario();
    await openVoucher();

    await pressControl('Cancel voucher');
    await pressControl('Keep voucher');

    expect(voucher.status).toBe('active');
  });

  test('a representative is told that only the owner cancels a paid voucher', async () => {
    const { representative, openVoucher } = createVoucherScenario({ purchaseId: 'purchase-1' });

    await openVoucher(representative);

    expect(screen.getByRole('button', { name: 'Cancel voucher' })).toBeDisabled();
    expect(screen.getByText(/^Only the owner can cancel/)).toBeOnTheScreen();
  });

  test("undoing a single-use voucher's debit restores its whole balance", async () => {
    const { addDebit, openVoucher } = createVoucherScenario({ rules: { singleUse: true } });
    addDebit(2000);
    await openVoucher();
    await pressControl(/^Used/);
    await pressControl('Undo debit');

    await pressControl('Undo debit of R$ 20.00');

    expect(screen.getByRole('img', { name: /Birthday treat, R\$\s50.00, Food/ })).toBeOnTheScreen();
  });
});
