import { screen } from 'expo-router/testing-library';
import { advanceTime, pressControl, setOnline } from '../support/app';
import { neverRespond, respondWithError } from '../support/services';
import { debitTwentyReais, scanVoucher } from '../support/validate';

/** The connection drops during the debit, before or after it reaches the server. */
async function loseConnectionDuringDebit({ isDebited }) {
  const scenario = await scanVoucher();
  const sentKeys = [];
  scenario.device.intercept('POST /redeem', async (request, forward) => {
    sentKeys.push(request.headers.get('idempotency-key'));
    if (sentKeys.length > 1) return forward();
    if (isDebited) await forward();
    scenario.device.setOnline(false);
    throw new TypeError('Network request failed');
  });
  await debitTwentyReais();
  return { ...scenario, sentKeys };
}

test('the key is stored before the debit is sent', async () => {
  const { device } = await scanVoucher();
  let isKeyStored;
  device.intercept('POST /redeem', (request, forward) => {
    isKeyStored = [...device.secureItems.values()].join().includes(request.headers.get('idempotency-key'));
    return forward();
  });

  await debitTwentyReais();

  expect(isKeyStored).toBe(true);
});

test('a lost answer says that the phone is offline and that the debit may have gone through', async () => {
  await loseConnectionDuringDebit({ isDebited: true });

  expect(screen.getByText('You are offline.')).toBeOnTheScreen();
  expect(screen.getByText(/R\$\s20.00 may have gone through/)).toBeOnTheScreen();
});

test.each([
  ['a timeout of 10 s', neverRespond],
  ['a 503', respondWithError('service_unavailable')],
])('%s leaves the outcome unknown', async (_cause, handler) => {
  const { device } = await scanVoucher();
  device.intercept('POST /redeem', handler);

  await debitTwentyReais();
  await advanceTime(10_000);

  expect(screen.getByText('Checking the debit')).toBeOnTheScreen();
});

test('the receipt shows when the connection returns, without a second debit', async () => {
  const { device, sentKeys } = await loseConnectionDuringDebit({ isDebited: true });

  await setOnline(device, true);

  expect(screen.getByText('Voucher validated')).toBeOnTheScreen();
  expect(sentKeys).toHaveLength(1);
});

test('a 404 is not trusted while the server may still be working on the debit', async () => {
  const { device } = await loseConnectionDuringDebit({ isDebited: false });

  await setOnline(device, true);
  await advanceTime(10_000);

  expect(screen.getByText('Checking the debit')).toBeOnTheScreen();
});

test('a debit that never arrived is reported and not sent by itself', async () => {
  const { device, sentKeys } = await loseConnectionDuringDebit({ isDebited: false });

  await setOnline(device, true);
  await advanceTime(20_000);

  expect(screen.getByText('Nothing was debited')).toBeOnTheScreen();
  expect(sentKeys).toHaveLength(1);
});

test("the cashier's tap sends it again with the same key", async () => {
  const { device, voucher, sentKeys } = await loseConnectionDuringDebit({ isDebited: false });
  await setOnline(device, true);
  await advanceTime(20_000);

  await pressControl('Debit R$ 20.00 now');

  expect(sentKeys).toEqual([sentKeys[0], sentKeys[0]]);
  expect(voucher.balanceCents).toBe(3000);
});

test('declining to send it again returns to the scanner', async () => {
  const { device, voucher } = await loseConnectionDuringDebit({ isDebited: false });
  await setOnline(device, true);
  await advanceTime(20_000);

  await pressControl('Do not debit');

  expect(screen.getByTestId('scanner')).toBeOnTheScreen();
  expect(voucher.balanceCents).toBe(5000);
});

test('after a restart the dashboard leads to the receipt', async () => {
  const { device, launchApp, unmount } = await loseConnectionDuringDebit({ isDebited: true });
  unmount();
  device.isOnline = true;

  await launchApp('/');
  expect(await screen.findByText('The debit of R$ 20.00 went through.')).toBeOnTheScreen();
  await pressControl('View');

  expect(screen.getByText('Voucher validated')).toBeOnTheScreen();
});

test('a receipt that was seen does not return', async () => {
  const { launchApp, unmount } = await scanVoucher();
  await debitTwentyReais();
  unmount();

  await launchApp('/business/validate');

  expect(screen.getByTestId('scanner')).toBeOnTheScreen();
});
