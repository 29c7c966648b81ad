import { VOUCHER_COLORS } from '@/constants/tokens';
import {
  addRepresentative,
  createBusiness,
  createCampaign,
  debitVoucher,
  findOrCreateUser,
  issueVoucher,
} from './records';
import { FakeState } from './state';

/** A café with an owner, a cashier and one customer. */
export function createSampleState(): FakeState {
  const state = new FakeState();
  const customer = findOrCreateUser(state, 'marina@example.com', { displayName: 'Marina Souza' });
  const owner = createBusiness(
    state,
    findOrCreateUser(state, 'helena@example.com', { displayName: 'Helena Martins' }),
    'Café Aurora',
  );
  addRepresentative(
    state,
    owner,
    findOrCreateUser(state, 'caio@example.com', { displayName: 'Caio Ribeiro' }),
    { permissions: ['validate'] },
  );
  const campaign = createCampaign(state, owner, {
    name: 'Mimo de aniversário',
    category: 'food',
    color: VOUCHER_COLORS.teal,
    defaultValueCents: 5000,
    validityDays: 30,
    status: 'active',
  });
  const voucher = issueVoucher(state, owner, { campaignId: campaign.id, customerUserId: customer.id });
  debitVoucher(state, voucher, { amountCents: 2000, actorUserId: owner.userId });
  return state;
}
