import { BottomSheetModal } from '@gorhom/bottom-sheet';
import { act, screen } from 'expo-router/testing-library';
import { AccessibilityInfo, BackHandler, Keyboard } from 'react-native';
import { TAB_ROLE } from '@/components/navigation/TabBar';
import { advanceTime, createScenario, pressControl, setOnline, typeText } from '../support/app';
import { respondWithError, respondWithJson } from '../support/services';
import { scanContent } from '../support/validate';

const VALUE_LABEL = 'Default value';

async function launchAsOwner(url) {
  const scenario = createScenario();
  return { ...scenario, ...(await scenario.launchApp(url, scenario.owner)) };
}

async function launchAsCustomer(url) {
  const scenario = createScenario();
  return { ...scenario, ...(await scenario.launchApp(url, scenario.customer)) };
}

function listAnnouncements(pattern) {
  return AccessibilityInfo.announceForAccessibility.mock.calls.flat().filter((text) => pattern.test(text));
}

beforeEach(() => jest.clearAllMocks());

describe('a money field', () => {
  test('keys that arrive before the text is formatted still fill from the right', async () => {
    await launchAsOwner('/business/campaign-editor');

    for (const nativeText of ['2', '20', '200', '2000']) await typeText(VALUE_LABEL, nativeText);

    expect(screen.getByLabelText(VALUE_LABEL)).toHaveDisplayValue('R$ 20.00');
  });

  test('it stops selecting its text once the user types', async () => {
    await launchAsOwner('/business/campaign-editor');
    expect(screen.getByLabelText(VALUE_LABEL)).toHaveProp('selectTextOnFocus', true);

    await typeText(VALUE_LABEL, '2');

    expect(screen.getByLabelText(VALUE_LABEL)).toHaveProp('selectTextOnFocus', false);
  });
});

describe('screen readers', () => {
  test('only the focused tab announces that the phone is offline', async () => {
    const { device } = await launchAsCustomer('/wallet');
    await pressControl('Activity', TAB_ROLE);

    await setOnline(device, false);

    expect(listAnnouncements(/offline/i)).toHaveLength(1);
  });

  test('a wait that counts down is announced once', async () => {
    const { device, launchApp } = createScenario();
    device.intercept('POST /auth/verify', respondWithError('rate_limited', { retryAfterSeconds: 30 }));
    await launchApp('/verify-code?email=marina@example.com');
    await typeText('6-digit code', '000000');

    await advanceTime(5000);

    expect(listAnnouncements(/Too many attempts/)).toEqual(['Too many attempts. Try again in 30 seconds.']);
  });

  test('a switch has a native label', async () => {
    await launchAsCustomer('/account');

    expect(screen.getByLabelText('E-mail notifications')).toHaveProp('accessibilityLabel');
  });
});

test('a dialog closes the keyboard', async () => {
  await launchAsCustomer('/account');
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await pressControl('Sign out');

  expect(dismissKeyboard).toHaveBeenCalled();
});

test("a closed sheet's late dismissal leaves the reopened one open", async () => {
  await launchAsCustomer('/wallet');
  await pressControl('Switch profile');
  const { onDismiss } = screen.UNSAFE_getByType(BottomSheetModal).props;
  await pressControl('Close');
  await pressControl('Switch profile');

  act(() => onDismiss());

  expect(screen.getByRole('heading', { name: 'Switch profile' })).toBeOnTheScreen();
});

test('a refused scan gives one error haptic', async () => {
  const { services } = await launchAsOwner('/business/validate');

  await scanContent('A'.repeat(32));

  expect(services.haptics.signalError).toHaveBeenCalledTimes(1);
});

test("Android's back button returns from a list's problems to the list", async () => {
  const { device, campaign } = await launchAsOwner('/business/bulk-issue');
  const errors = [{ rowNumber: 1, code: 'invalid_email', cellText: 'davi@' }];
  device.intercept(`POST /campaigns/${campaign.id}/imports`, respondWithJson({ errors }));
  const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
  await pressControl('Paste addresses', 'radio');
  await typeText('E-mail addresses', 'davi@');
  await pressControl('Review list');

  act(() => void addBackListener.mock.lastCall[1]());

  expect(screen.getByLabelText('E-mail addresses')).toHaveDisplayValue('davi@');
});
