import { LOOKUP_DEBOUNCE_MS } from '@/hooks/customers/useCustomerLookup';
import { advanceTime, createScenario, pressControl, typeText } from './app';

export const PHONE = '+5531988880000';

export async function openIssue(prepareScenario = () => undefined) {
  const scenario = createScenario();
  scenario.customer.phone = PHONE;
  prepareScenario(scenario);
  return { ...scenario, ...(await scenario.launchApp('/business/issue', scenario.owner)) };
}

export async function enterCustomer(text = 'marina@example.com') {
  await typeText('Customer', text);
  await advanceTime(LOOKUP_DEBOUNCE_MS);
}

export function confirmIssue() {
  return pressControl(/^Issue R\$/);
}

export async function reviewAndConfirm() {
  await pressControl('Review');
  await confirmIssue();
}
