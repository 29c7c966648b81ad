import { addRepresentative, findOrCreateUser } from '@/dev/fake-api/records';
import { createPurchase } from '@/dev/fake-api/routes/purchases';
import { createScenario } from './app';

/** The usual scenario, with a factory for a pending cash purchase of 10000 cents that auto-issues. */
export function createPurchaseScenario() {
  const scenario = createScenario();
  const { state, owner, customer, campaign, launchApp } = scenario;
  return {
    ...scenario,
    addPurchase: (fields = {}) =>
      createPurchase(state, owner, {
        amountCents: 10_000,
        method: 'manual',
        tenderType: 'cash',
        customerEmail: customer.email,
        autoIssue: { campaignId: campaign.id },
        ...fields,
      }),
    addMember: (permissions) =>
      addRepresentative(state, owner, findOrCreateUser(state, 'caio@example.com'), { permissions }),
    openPurchase: (purchase, member = owner) => launchApp(`/business/purchases/${purchase.id}`, member),
  };
}
