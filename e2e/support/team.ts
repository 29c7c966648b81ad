import { createUser, selectBusiness } from './api';

/** A user who has a pending invitation to `owner`'s business. */
export async function createInvitee(owner, permissions, displayName = 'Caio Ribeiro') {
  const user = await createUser(displayName);
  const { id } = await owner.post('/members', { email: user.email, permissions });
  return { ...user, membershipId: id };
}

export async function createRepresentative(owner, permissions, displayName) {
  const invitee = await createInvitee(owner, permissions, displayName);
  await invitee.post(`/invitations/${invitee.membershipId}/accept`);
  return selectBusiness(invitee, owner.businessId);
}
