import { act, fireEvent, screen } from 'expo-router/testing-library';
import { createPresentToken } from '@/dev/fake-api/routes/redemptions';
import { advanceTime, createScenario, pressControl, setAppState, setOnline, typeText } from '../support/app';
import { debitTwentyReais, pressKeys, scanContent, scanVoucher } from '../support/validate';

describe('the amount', () => {
  test('a scan shows the customer, the balance and the rules', async () => {
    await scanVoucher({ rules: { maxPerUseCents: 2000, weekdays: [1, 2, 3, 4, 5] } });

    for (const text of ['Marina S.', 'R$ 50.00', 'Up to R$ 20.00 per use', 'Mon–Fri']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test('the amount and one tap give the receipt', async () => {
    const { voucher } = await scanVoucher();

    await debitTwentyReais();

    expect(screen.getByText('Voucher validated')).toBeOnTheScreen();
    expect(voucher.balanceCents).toBe(3000);
  });

  test('one tap fills in the largest allowed debit', async () => {
    await scanVoucher({ rules: { maxPerUseCents: 1500 } });

    await pressControl('Use R$ 15.00');

    expect(screen.getByRole('button', { name: 'Debit R$ 15.00' })).toBeEnabled();
  });

  test('an amount above the balance is corrected without a new scan', async () => {
    const { voucher } = await scanVoucher();
    await pressKeys('20000');
    await pressControl('Debit R$ 200.00');
    expect(screen.getByText('Amount exceeds balance')).toBeOnTheScreen();

    await pressControl('Delete digit');
    await pressControl('Debit R$ 20.00');

    expect(voucher.balanceCents).toBe(3000);
  });

  test('a minimum spend asks for the bill first', async () => {
    await scanVoucher({ rules: { minSpendCents: 2500 } });

    expect(screen.getByRole('button', { name: 'Enter the bill total' })).toBeDisabled();
  });

  test('the amount follows the bill up to the maximum per use', async () => {
    await scanVoucher({ rules: { minSpendCents: 2500, maxPerUseCents: 2000 } });

    await pressKeys('3490');

    expect(screen.getByText('Customer pays R$ 14.90 · Keeps R$ 30.00')).toBeOnTheScreen();
  });

  test('a single-use voucher shows the remainder that will be lost', async () => {
    await scanVoucher({ rules: { singleUse: true } });

    await pressKeys('2000');

    expect(screen.getByText('Single use: R$ 30.00 is lost')).toBeOnTheScreen();
  });

  test('a double tap sends one debit', async () => {
    const { device } = await scanVoucher();
    await pressKeys('2000');
    const button = screen.getByRole('button', { name: 'Debit R$ 20.00' });

    fireEvent.press(button);
    fireEvent.press(button);
    await advanceTime(0);

    expect(device.requests.filter((route) => route === 'POST /redeem')).toHaveLength(1);
  });

  test('offline, the debit is not sent', async () => {
    const { device } = await scanVoucher();
    await pressKeys('2000');

    await setOnline(device, false);

    expect(screen.getByText('You are offline.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Debit R$ 20.00' })).toBeDisabled();
  });

  test('the receipt can undo the debit', async () => {
    const { voucher } = await scanVoucher();
    await debitTwentyReais();

    await pressControl('Undo debit');
    await pressControl(/Wrong amount/, 'radio');
    await pressControl(/Undo.*R\$\s20\.00/);

    expect(screen.getByText('Debit undone')).toBeOnTheScreen();
    expect(voucher.balanceCents).toBe(5000);
  });
});

describe('the scanner', () => {
  test('five callbacks for one token cause one preview', async () => {
    const { state, owner, device, issueVoucher, launchApp } = createScenario();
    const { token } = createPresentToken(state, issueVoucher().id);
    await launchApp('/business/validate', owner);
    const { onScan } = screen.getByTestId('scanner').props;

    for (let callbackIndex = 0; callbackIndex < 5; callbackIndex += 1) {
      act(() => onScan(token));
      await advanceTime(20);
    }

    expect(device.requests.filter((route) => route === 'POST /redeem/preview')).toHaveLength(1);
  });

  test('one tap on the receipt scans the next voucher', async () => {
    const { state, issueVoucher } = await scanVoucher();
    await debitTwentyReais();

    await pressControl('Scan next');
    await scanContent(createPresentToken(state, issueVoucher({ valueCents: 700 }).id).token);

    expect(screen.getByText('R$ 7.00')).toBeOnTheScreen();
  });

  test('a refusal says that nothing was debited', async () => {
    await scanVoucher({ rules: { weekdays: [0] } });

    expect(screen.getByText('Not valid today')).toBeOnTheScreen();
    expect(screen.getByText('Nothing was debited.')).toBeOnTheScreen();
  });

  test('scanning the QR code that was just debited says that its debit stands', async () => {
    const { token } = await scanVoucher();
    await debitTwentyReais();
    await pressControl('Scan next');

    await scanContent(token);

    expect(screen.getByText(/that debit stands/)).toBeOnTheScreen();
  });

  test('another kind of QR code is named and not sent', async () => {
    const { owner, device, launchApp } = createScenario();
    await launchApp('/business/validate', owner);

    await scanContent('https://example.com/menu');

    expect(screen.getByText('That QR code is not a Valinho voucher.')).toBeOnTheScreen();
    expect(device.requests).not.toContain('POST /redeem/preview');
  });

  test('the torch turns on', async () => {
    const { owner, launchApp } = createScenario();
    await launchApp('/business/validate', owner);

    await pressControl('Flashlight', 'switch');

    expect(screen.getByTestId('scanner')).toHaveProp('isTorchOn', true);
  });

  test('the camera stops in the background', async () => {
    const { owner, launchApp } = createScenario();
    await launchApp('/business/validate', owner);

    await setAppState('background');

    expect(screen.queryByTestId('scanner')).toBeNull();
  });
});

describe('the camera permission', () => {
  async function openWithoutPermission(isCameraPromptAccepted) {
    const scenario = createScenario();
    Object.assign(scenario.device, { hasCameraPermission: false, isCameraPromptAccepted });
    return { ...scenario, ...(await scenario.launchApp('/business/validate', scenario.owner)) };
  }

  test('accepting the prompt starts the camera', async () => {
    await openWithoutPermission(true);

    expect(screen.getByTestId('scanner')).toBeOnTheScreen();
  });

  test('a denial shows the explanation and manual entry', async () => {
    await openWithoutPermission(false);

    expect(screen.getByText('The camera is off for Valinho')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Enter code instead' })).toBeOnTheScreen();
  });

  test('a denial links to Settings', async () => {
    const { services } = await openWithoutPermission(false);

    await pressControl('Open Settings');

    expect(services.camera.openSettings).toHaveBeenCalled();
  });

  test('the camera starts on the return from Settings', async () => {
    const { device } = await openWithoutPermission(false);

    await setAppState('background');
    device.hasCameraPermission = true;
    await setAppState('active');

    expect(screen.getByTestId('scanner')).toBeOnTheScreen();
  });
});

describe('manual entry', () => {
  async function enterCode(text) {
    const { owner, issueVoucher, launchApp } = createScenario();
    issueVoucher().code = 'K7MP3XQ9';
    await launchApp('/business/validate', owner);
    await pressControl('Enter code instead');
    await typeText('Voucher code', text);
    await pressControl('Find voucher');
  }

  test.each([' k7mp-3xq9 ', 'K7MP 3XQ9'])('"%s" finds the voucher', async (text) => {
    await enterCode(text);

    expect(screen.getByText('Marina S.')).toBeOnTheScreen();
  });

  test('a short code is explained', async () => {
    await enterCode('K7MP');

    expect(screen.getByText('The code has 8 letters and digits.')).toBeOnTheScreen();
  });

  test('an unknown code stays in the field', async () => {
    await enterCode('AAAA AAAA');

    expect(screen.getByText(/No voucher has this code/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Voucher code')).toHaveDisplayValue('AAAA AAAA');
  });
});
