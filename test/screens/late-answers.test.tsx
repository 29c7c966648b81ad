import { fireEvent, screen } from 'expo-router/testing-library';
import { FlatList } from 'react-native';
import { debitVoucher } from '@/dev/fake-api/records';
import { createPresentToken } from '@/dev/fake-api/routes/redemptions';
import { advanceTime, createScenario, pressControl, setAppState, typeText } from '../support/app';
import { enterCustomer, reviewAndConfirm } from '../support/issue';
import { delayNextResponse, dropNextResponse } from '../support/responses';
import { respondWithError } from '../support/services';
import { scanContent } from '../support/validate';

describe('Validate', () => {
  test("a late answer to a typed code does not replace the next customer's voucher", async () => {
    const { state, owner, device, issueVoucher, launchApp } = createScenario();
    const typedVoucher = issueVoucher({ valueCents: 7000 });
    const scannedVoucher = issueVoucher({ valueCents: 3000 });
    await launchApp('/business/validate', owner);
    await pressControl(/code/);
    await typeText('Voucher code', typedVoucher.code);
    const releaseResponse = delayNextResponse(device, 'POST /redeem/preview');
    await pressControl('Find voucher');
    await pressControl('Back');
    await scanContent(createPresentToken(state, scannedVoucher.id).token);

    await releaseResponse();

    expect(screen.getByText('R$ 30.00')).toBeOnTheScreen();
  });
});

describe('Issue voucher', () => {
  async function fillIssueForm() {
    const scenario = createScenario();
    const app = await scenario.launchApp('/business/dashboard', scenario.owner);
    await pressControl('Issue voucher');
    await enterCustomer();
    return { ...scenario, ...app };
  }

  async function closeSheetAndForm() {
    fireEvent.press(screen.getAllByRole('button', { name: 'Close' }).at(-1));
    await pressControl('Close');
  }

  test('warns, on leaving after a lost answer, that the voucher may exist', async () => {
    const { device } = await fillIssueForm();
    dropNextResponse(device, 'POST /vouchers');
    await reviewAndConfirm();

    await closeSheetAndForm();

    expect(screen.getByText(/Check Vouchers before you issue it again/)).toBeOnTheScreen();
  });

  test('does not navigate when the answer arrives after the user has left', async () => {
    const { device, getPathname } = await fillIssueForm();
    const releaseResponse = delayNextResponse(device, 'POST /vouchers');
    await reviewAndConfirm();
    await closeSheetAndForm();
    await pressControl('Leave');

    await releaseResponse();

    expect(getPathname()).toBe('/business/dashboard');
  });
});

describe('New purchase', () => {
  async function submitAndDropResponse() {
    const { owner, device, launchApp } = createScenario();
    await launchApp('/business/new-purchase', owner);
    await typeText('Amount', '100,00');
    await enterCustomer();
    dropNextResponse(device, 'POST /purchases');
    await pressControl('Record purchase');
  }

  test('says after a lost answer that the purchase may exist', async () => {
    await submitAndDropResponse();

    expect(screen.getByText(/The purchase may have been recorded/)).toBeOnTheScreen();
  });

  test('warns again on leaving', async () => {
    await submitAndDropResponse();

    await pressControl('Close');

    expect(screen.getByText(/Check Purchases before you record it again/)).toBeOnTheScreen();
  });
});

describe('a list of two pages', () => {
  const VOUCHER_COUNT = 60;
  const getItems = () => screen.UNSAFE_getByType(FlatList).props.data;

  /** Opens the list, then debits its first voucher on another phone. */
  async function openOutdatedList() {
    const scenario = createScenario();
    const { state, owner, issueVoucher, launchApp } = scenario;
    const vouchers = Array.from({ length: VOUCHER_COUNT }, () => issueVoucher());
    await launchApp('/business/vouchers', owner);
    debitVoucher(state, vouchers.at(-1), { amountCents: 2000, actorUserId: owner.userId });
    return scenario;
  }

  async function startRefresh() {
    await setAppState('background');
    await setAppState('active');
  }

  async function scrollToEnd() {
    fireEvent(screen.UNSAFE_getByType(FlatList), 'endReached');
    await advanceTime(0);
  }

  function expectBothPagesCurrent() {
    expect(getItems()).toHaveLength(VOUCHER_COUNT);
    expect(getItems()[0].balanceCents).toBe(3000);
  }

  test('keeps a refresh that answers after the user scrolled to the end', async () => {
    const { device } = await openOutdatedList();
    const releaseRefresh = delayNextResponse(device, 'GET /business/vouchers');
    await startRefresh();
    await scrollToEnd();

    await releaseRefresh();

    expectBothPagesCurrent();
  });

  test('keeps a next page that answers after a refresh', async () => {
    const { device } = await openOutdatedList();
    const releaseNextPage = delayNextResponse(device, 'GET /business/vouchers');
    await scrollToEnd();
    await startRefresh();

    await releaseNextPage();

    expectBothPagesCurrent();
  });

  test('reloads its first page with the next one after a failed refresh', async () => {
    const { device } = await openOutdatedList();
    const removeInterceptor = device.intercept(
      'GET /business/vouchers',
      respondWithError('service_unavailable'),
    );
    await startRefresh();
    removeInterceptor();

    await scrollToEnd();

    expectBothPagesCurrent();
  });
});
