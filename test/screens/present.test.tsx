import { screen } from 'expo-router/testing-library';
import { debitVoucher } from '@/dev/fake-api/records';
import { advanceTime, createScenario, pressControl, setAppState, setOnline } from '../support/app';
import { neverRespond } from '../support/services';

const QR_CODE = { name: 'QR code of your voucher' };

async function presentVoucher(voucherFields) {
  const scenario = createScenario();
  const voucher = scenario.issueVoucher(voucherFields);
  const app = await scenario.launchApp(`/present/${voucher.id}`, scenario.customer);
  const debit = (amountCents) =>
    debitVoucher(scenario.state, voucher, { amountCents, actorUserId: scenario.owner.userId });
  return { ...scenario, ...app, voucher, debit };
}

test('the countdown starts at the lifetime that the server gave', async () => {
  await presentVoucher();

  await advanceTime(18_000);

  expect(screen.getByText('New code in 42 s')).toBeOnTheScreen();
});

test('a second presentation does not show the balance that the first one saw', async () => {
  const { device, debit } = await presentVoucher();
  await pressControl('Close');
  debit(2000);
  await setAppState('background');
  await setAppState('active');
  await pressControl(/^Café Aurora/);
  await setOnline(device, false);

  await pressControl('Use voucher');

  expect(screen.getByText('R$ 30.00')).toBeOnTheScreen();
});

test('a tick of the countdown re-renders nothing else', async () => {
  await presentVoucher();
  const titleProps = screen.getByText('Café Aurora').props;

  await advanceTime(1000);

  expect(screen.getByText('New code in 59 s')).toBeOnTheScreen();
  expect(screen.getByText('Café Aurora').props).toBe(titleProps);
});

test('a phone clock that is an hour fast does not change the countdown', async () => {
  const { customer, device, issueVoucher, launchApp } = createScenario();
  const expiresAt = new Date(Date.now() - 3_540_000).toISOString();
  device.intercept(
    'POST /present-token',
    () => new Response(JSON.stringify({ token: 'token', expiresAt, expiresInSeconds: 60 })),
  );

  await launchApp(`/present/${issueVoucher().id}`, customer);

  expect(screen.getByText('New code in 60 s')).toBeOnTheScreen();
});

test('the QR code refreshes itself before the token ends', async () => {
  const { state } = await presentVoucher();

  await advanceTime(59_000);

  expect(state.presentTokens.size).toBe(2);
});

test('an expired token is not left on screen when the refresh stalls', async () => {
  const { device } = await presentVoucher();
  device.intercept('POST /present-token', neverRespond);

  await advanceTime(61_000);

  expect(screen.queryByRole('img', QR_CODE)).toBeNull();
});

test('a tap on the countdown gets a new token', async () => {
  const { state } = await presentVoucher();

  await pressControl('Get a new code');

  expect(state.presentTokens.size).toBe(2);
});

test('the code shows only after a tap', async () => {
  await presentVoucher();
  expect(screen.queryByText('K7MP 2222')).toBeNull();

  await pressControl('Show code');

  expect(screen.getByText('K7MP 2222')).toBeOnTheScreen();
});

test('the code never reaches the disk', async () => {
  const { device, voucher } = await presentVoucher();

  await advanceTime(3000);

  const storedText = [...device.cacheItems.values()].join();
  expect(storedText).toContain(voucher.id);
  expect(storedText).not.toContain(voucher.code);
});

test('it turns into a receipt when the debit lands', async () => {
  const { debit } = await presentVoucher();

  debit(2000);
  await advanceTime(2000);

  expect(screen.getByText('Paid with your voucher')).toBeOnTheScreen();
  expect(screen.getByText('R$ 30.00')).toBeOnTheScreen();
});

test('the receipt of a single-use voucher names the unused remainder', async () => {
  const { debit } = await presentVoucher({ rules: { singleUse: true } });

  debit(2000);
  await advanceTime(2000);

  expect(screen.getByText('Unused remainder')).toBeOnTheScreen();
  expect(screen.getByText('R$ 0.00')).toBeOnTheScreen();
});

test('an earlier debit is not shown as a receipt', async () => {
  const { state, customer, owner, issueVoucher, launchApp } = createScenario();
  const voucher = issueVoucher();
  debitVoucher(state, voucher, { amountCents: 2000, actorUserId: owner.userId });
  jest.advanceTimersByTime(5000);

  await launchApp(`/present/${voucher.id}`, customer);

  expect(screen.getByRole('img', QR_CODE)).toBeOnTheScreen();
});

test('the QR code gives way to the reason when the business restricts the voucher', async () => {
  const { voucher } = await presentVoucher();

  voucher.presentationAllowed = false;
  await advanceTime(2000);

  expect(screen.getByText('The business has put this voucher on hold.')).toBeOnTheScreen();
  expect(screen.queryByRole('img', QR_CODE)).toBeNull();
});

test('offline, it asks for a connection', async () => {
  const { device } = await presentVoucher();

  await setOnline(device, false);

  expect(screen.getByText('You are offline.')).toBeOnTheScreen();
  expect(screen.getByText('Connect to show your code.')).toBeOnTheScreen();
});

test('the QR code returns with the connection', async () => {
  const { device } = await presentVoucher();
  await setOnline(device, false);

  await setOnline(device, true);

  expect(screen.getByRole('img', QR_CODE)).toBeOnTheScreen();
});

test('brightness is raised only while the screen is focused and the app is active', async () => {
  const { device } = await presentVoucher();
  const levels = [];

  await advanceTime(60_000);
  levels.push(device.isBrightnessRaised);
  await setAppState('background');
  levels.push(device.isBrightnessRaised);
  await setAppState('active');
  levels.push(device.isBrightnessRaised);
  await pressControl('Close');
  levels.push(device.isBrightnessRaised);

  expect(levels).toEqual([true, false, true, false]);
});
