import { fireEvent, screen } from 'expo-router/testing-library';
import { createPresentToken } from '@/dev/fake-api/routes/redemptions';
import { advanceTime, createScenario, pressControl } from './app';

export async function scanContent(content) {
  fireEvent(await screen.findByTestId('scanner'), 'scan', content);
  await advanceTime(0);
}

export async function pressKeys(digits) {
  for (const digit of digits) await pressControl(digit);
}

/** Opens Validate as the owner and scans a fresh token of a voucher of 5000 cents. */
export async function scanVoucher(voucherFields) {
  const scenario = createScenario();
  const voucher = scenario.issueVoucher(voucherFields);
  const app = await scenario.launchApp('/business/validate', scenario.owner);
  const { token } = createPresentToken(scenario.state, voucher.id);
  await scanContent(token);
  return { ...scenario, ...app, voucher, token };
}

export async function debitTwentyReais() {
  await pressKeys('2000');
  await pressControl('Debit R$ 20.00');
}
