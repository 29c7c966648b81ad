import { addRepresentative, findOrCreateUser } from '@/dev/fake-api/records';
import { createScenario } from './app';

/** The usual scenario, with Caio as a representative who can validate unless `membershipFields` differ. */
export function createTeamScenario(membershipFields = {}) {
  const scenario = createScenario();
  const cashierUser = findOrCreateUser(scenario.state, 'caio@example.com', { displayName: 'Caio Ribeiro' });
  const cashier = addRepresentative(scenario.state, scenario.owner, cashierUser, {
    permissions: ['validate'],
    ...membershipFields,
  });
  return { ...scenario, cashier, cashierUser };
}
