import { screen } from 'expo-router/testing-library';
import { addRepresentative, debitVoucher, findOrCreateUser } from '@/dev/fake-api/records';
import { advanceTime, createScenario, pressControl, setOnline } from '../support/app';
import { respondWithError } from '../support/services';

const DASHBOARD = '/business/dashboard';
const TRANSACTIONS = '/business/transactions';

/** Today the cashier debited 20.00 and the owner 5.00. On Monday the owner debited 7.00. */
function createTillScenario() {
  const scenario = createScenario();
  const { state, owner, issueVoucher } = scenario;
  const addMember = (permissions) =>
    addRepresentative(
      state,
      owner,
      findOrCreateUser(state, `${permissions}@example.com`, { displayName: 'Caio Ribeiro' }),
      { permissions },
    );
  const cashier = addMember(['validate']);
  const voucher = issueVoucher();
  const addDebit = (member, amountCents, fields = {}) =>
    debitVoucher(state, voucher, { amountCents, actorUserId: member.userId, ...fields });
  addDebit(owner, 700, { localDate: '2027-03-08' });
  addDebit(cashier, 2000);
  addDebit(owner, 500);
  return { ...scenario, cashier, addMember, addDebit };
}

describe('Dashboard', () => {
  test("shows today's total and count", async () => {
    const { owner, launchApp } = createTillScenario();

    await launchApp(DASHBOARD, owner);

    expect(screen.getByRole('button', { name: 'Validated today, R$ 25.00, 2 uses' })).toBeOnTheScreen();
  });

  test("a bar reads its values, and a tap shows its day's total", async () => {
    const { owner, launchApp } = createTillScenario();
    await launchApp(DASHBOARD, owner);

    await pressControl('Monday, R$ 7.00, 1 use', 'radio');

    expect(screen.getByRole('button', { name: 'Validated on 8 Mar 2027, R$ 7.00, 1 use' })).toBeOnTheScreen();
  });

  test("tapping the total opens that day's transactions", async () => {
    const { owner, launchApp } = createTillScenario();
    await launchApp(DASHBOARD, owner);
    await pressControl(/^Monday/, 'radio');

    await pressControl(/^Validated on/);

    expect(screen.getByText('Mon, 8 Mar 2027')).toBeOnTheScreen();
  });

  test("another member's debit appears while the screen stays open", async () => {
    const { owner, cashier, addDebit, launchApp } = createTillScenario();
    await launchApp(DASHBOARD, owner);

    addDebit(cashier, 100);
    await advanceTime(30_000);

    expect(screen.getByRole('button', { name: /^Validated today, R\$\s26.00/ })).toBeOnTheScreen();
  });

  test('lists the open campaigns with their totals', async () => {
    const { owner, launchApp } = createTillScenario();

    await launchApp(DASHBOARD, owner);

    expect(screen.getByRole('button', { name: /Birthday treat/ })).toHaveTextContent(
      /R\$\s18.00 outstanding/,
    );
  });

  test('a cashier is offered only what their permission allows', async () => {
    const { cashier, launchApp } = createTillScenario();

    await launchApp(DASHBOARD, cashier);

    expect(screen.getByRole('button', { name: 'Validate a voucher' })).toBeOnTheScreen();
    expect(screen.queryByText(/Issue voucher|New purchase|Open campaigns|Reports/)).toBeNull();
  });

  test('a member without validate sees the total and cannot open it', async () => {
    const { addMember, launchApp } = createTillScenario();

    await launchApp(DASHBOARD, addMember(['issue']));

    expect(screen.getByText('R$ 25.00')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Validated today/ })).toBeNull();
  });

  test('offline, the last totals stay with their time', async () => {
    const { owner, device, launchApp } = createTillScenario();
    await launchApp(DASHBOARD, owner);

    await setOnline(device, false);

    expect(screen.getByText(/^You are offline. Last updated/)).toBeOnTheScreen();
    expect(screen.getByText('R$ 25.00')).toBeOnTheScreen();
  });

  test.each([
    ['no campaign', [], 'Create campaign', '/business/campaign-editor'],
    ['a draft', ['draft'], 'Activate a campaign', '/business/campaigns'],
    ['an active campaign', ['active'], 'Issue voucher', '/business/issue'],
  ])('a new owner with %s is led to the next step', async (_, statuses, label, expectedPath) => {
    const { state, owner, campaign, launchApp } = createScenario();
    state.campaigns = statuses.map((status) => ({ ...campaign, status }));
    const { getPathname } = await launchApp(DASHBOARD, owner);

    await pressControl(label);

    expect(getPathname()).toBe(expectedPath);
  });
});

describe("the day's transactions", () => {
  const listRows = () => screen.queryAllByRole('button', { name: /Marina S\./ });

  test("the owner sees each member's totals", async () => {
    const { owner, launchApp } = createTillScenario();

    await launchApp(TRANSACTIONS, owner);

    expect(screen.getByRole('button', { name: 'Caio Ribeiro' })).toHaveTextContent(/1 use.*R\$\s20.00/);
    expect(screen.getByRole('button', { name: 'Helena Martins' })).toHaveTextContent(
      /R\$\s5.00.*Issued \(1\).*R\$\s50.00/,
    );
  });

  test('tapping a member limits the list to them', async () => {
    const { owner, launchApp } = createTillScenario();
    await launchApp(TRANSACTIONS, owner);

    await pressControl('Caio Ribeiro');

    expect(listRows()).toHaveLength(1);
    expect(listRows()[0]).toHaveTextContent(/Caio Ribeiro/);
  });

  test('a chip limits the list to one type', async () => {
    const { owner, launchApp } = createTillScenario();
    await launchApp(TRANSACTIONS, owner);

    await pressControl('Issued', 'radio');

    expect(listRows()).toHaveLength(1);
    expect(listRows()[0]).toHaveTextContent(/\+R\$\s50.00/);
  });

  test('the owner steps back to a day without transactions', async () => {
    const { owner, launchApp } = createTillScenario();
    await launchApp(TRANSACTIONS, owner);

    await pressControl('Previous day');

    expect(screen.getByText('Tue, 9 Mar 2027')).toBeOnTheScreen();
    expect(screen.getByText('No transactions on this day')).toBeOnTheScreen();
  });

  test('a link with an invalid date shows today, which has no next day', async () => {
    const { owner, launchApp } = createTillScenario();

    await launchApp(`${TRANSACTIONS}?date=2027-02-31`, owner);

    expect(screen.getByText('Today, 10 Mar 2027')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Next day' })).toBeNull();
  });

  test('a cashier sees only their own debits of today', async () => {
    const { cashier, launchApp } = createTillScenario();

    await launchApp(`${TRANSACTIONS}?date=2027-03-08`, cashier);

    expect(listRows()).toHaveLength(1);
    expect(screen.getByText('R$ 20.00')).toBeOnTheScreen();
  });

  test('undoing a debit sends the reason and lowers the total', async () => {
    const { state, cashier, launchApp } = createTillScenario();
    await launchApp(TRANSACTIONS, cashier);
    await pressControl(/Marina S\./);
    await pressControl('Undo debit');
    await pressControl('Sale cancelled', 'radio');

    await pressControl('Undo debit of R$ 20.00');

    expect(state.transactions.at(-1)).toMatchObject({ type: 'reversal', reason: 'sale_cancelled' });
    expect(screen.getByText('R$ 0.00')).toBeOnTheScreen();
  });

  test('a refused reversal says why', async () => {
    const { cashier, device, addDebit, launchApp } = createTillScenario();
    const { id } = addDebit(cashier, 100);
    device.intercept(
      `POST ${TRANSACTIONS}/${id}/reverse`,
      respondWithError('permission_denied', { reason: 'reversal_window_ended' }),
    );
    await launchApp(TRANSACTIONS, cashier);
    await pressControl('−R$ 1.00');
    await pressControl('Undo debit');

    await pressControl('Undo debit of R$ 1.00');

    expect(screen.getByText('After 15 minutes only the owner can undo a debit.')).toBeOnTheScreen();
  });

  test("a past day's debit explains why it cannot be undone", async () => {
    const { owner, launchApp } = createTillScenario();
    await launchApp(`${TRANSACTIONS}?date=2027-03-08`, owner);

    await pressControl(/Marina S\./);

    expect(screen.getByText(/^A debit can be undone on the same day/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Undo debit' })).toBeNull();
  });
});
