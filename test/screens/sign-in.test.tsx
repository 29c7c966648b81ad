import { screen } from 'expo-router/testing-library';
import { FAKE_SIGN_IN_CODE } from '@/dev/fake-api/routes/auth';
import { advanceTime, createScenario, pressControl, typeText } from '../support/app';
import { respondWithError } from '../support/services';

async function requestCode(email, scenario = createScenario()) {
  const app = await scenario.launchApp('/');
  await typeText('E-mail', email);
  await pressControl('Send code');
  return { ...scenario, ...app };
}

test('a customer goes straight to the wallet', async () => {
  const { getPathname } = await requestCode(' Marina@Example.com ');

  await typeText('6-digit code', FAKE_SIGN_IN_CODE);

  expect(getPathname()).toBe('/wallet');
});

test('a member goes to the profile picker', async () => {
  const { getPathname } = await requestCode('helena@example.com');

  await typeText('6-digit code', FAKE_SIGN_IN_CODE);

  expect(getPathname()).toBe('/profiles');
});

test('an incomplete address is explained and not sent', async () => {
  const { device } = await requestCode('marina@');

  expect(screen.getByText(/Enter a whole e-mail address/)).toBeOnTheScreen();
  expect(device.requests).toEqual([]);
});

test('a failed e-mail keeps the address', async () => {
  const scenario = createScenario();
  scenario.device.intercept(
    'POST /auth/request-code',
    respondWithError('service_unavailable', { reason: 'email_not_sent' }),
  );

  await requestCode('marina@example.com', scenario);

  expect(screen.getByText(/We could not send the e-mail/)).toBeOnTheScreen();
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('marina@example.com');
});

test('a wrong code is explained and the boxes are cleared', async () => {
  await requestCode('marina@example.com');

  await typeText('6-digit code', '000000');

  expect(screen.getByText('That code is wrong or has expired.')).toBeOnTheScreen();
  expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
});

test('a code pasted with a space signs in', async () => {
  const { getPathname } = await requestCode('marina@example.com');

  await typeText('6-digit code', '123 456');

  expect(getPathname()).toBe('/wallet');
});

test('the wait time of a 429 counts down', async () => {
  const { device } = await requestCode('marina@example.com');
  device.intercept('POST /auth/verify', respondWithError('rate_limited', { retryAfterSeconds: 70 }));
  await typeText('6-digit code', '000000');
  expect(screen.getByText('Too many attempts. Try again in 2 minutes.')).toBeOnTheScreen();

  await advanceTime(30_000);

  expect(screen.getByText('Too many attempts. Try again in 40 seconds.')).toBeOnTheScreen();
});

test('a new code can be requested after 30 s', async () => {
  const { device } = await requestCode('marina@example.com');
  await advanceTime(30_000);

  await pressControl('Send a new code');

  expect(device.requests).toEqual(['POST /auth/request-code', 'POST /auth/request-code']);
});

test('a link opened while signed out leads to Sign-in', async () => {
  await createScenario().launchApp('/business/dashboard');

  expect(screen.getByRole('button', { name: 'Send code' })).toBeOnTheScreen();
});

test('a 401 returns to Sign-in and deletes the token', async () => {
  const { customer, device, launchApp } = createScenario();
  device.intercept('GET /vouchers', respondWithError('unauthenticated'));

  const { getPathname } = await launchApp('/wallet', customer);

  expect(getPathname()).toBe('/sign-in');
  expect(device.secureItems.has('sessionToken')).toBe(false);
});

test('a token left in the keychain by an earlier install is discarded', async () => {
  const { device, launchApp } = createScenario();
  device.secureItems.set('sessionToken', 'token-of-an-earlier-install');

  await launchApp('/');

  expect(device.secureItems.has('sessionToken')).toBe(false);
});

test('an unknown link offers the way to the start', async () => {
  const { getPathname } = await createScenario().launchApp('/no-such-screen');

  await pressControl('Go to the start');

  expect(getPathname()).toBe('/sign-in');
});
