import { screen } from 'expo-router/testing-library';
import { addRepresentative, findOrCreateUser } from '@/dev/fake-api/records';
import { pressControl, setOnline, typeText } from '../support/app';
import { setSwitch } from '../support/forms';
import { respondWithError } from '../support/services';
import { createTeamScenario } from '../support/team';

async function openMembers(membershipFields) {
  const scenario = createTeamScenario(membershipFields);
  await scenario.launchApp('/business/members', scenario.owner);
  return scenario;
}

describe('list', () => {
  test("a row names the member's permissions", async () => {
    await openMembers({ permissions: ['issue', 'validate'] });

    expect(screen.getByRole('button', { name: /Caio Ribeiro/ })).toHaveTextContent(/Validate · Issue/);
  });

  test('a team of several pages is listed whole', async () => {
    const { state, owner, launchApp } = createTeamScenario();
    for (let index = 0; index < 100; index++) {
      addRepresentative(state, owner, findOrCreateUser(state, `${index}@example.com`), { permissions: [] });
    }

    await launchApp('/business/members', owner);

    expect(screen.getByText('Helena Martins')).toBeOnTheScreen();
  });

  test('Try again loads it after a server error', async () => {
    const { owner, device, launchApp } = createTeamScenario();
    const removeInterceptor = device.intercept('GET /members', respondWithError('internal_error'));
    await launchApp('/business/members', owner);
    removeInterceptor();

    await pressControl('Try again');

    expect(screen.getByText('Caio Ribeiro')).toBeOnTheScreen();
  });
});

describe('inviting', () => {
  async function typeInvitation(email) {
    const scenario = await openMembers();
    await pressControl('Invite someone');
    await typeText('E-mail', email);
    return scenario;
  }

  test('the invitation appears in the list with its permissions', async () => {
    await typeInvitation(' Bia@Example.com ');

    await setSwitch('Record purchases', true);
    await pressControl('Send invitation');

    expect(screen.getByRole('button', { name: /bia@example.com/ })).toHaveTextContent(/Validate · Purchases/);
  });

  test('an incomplete address is not sent', async () => {
    const { device } = await typeInvitation('bia@');

    await pressControl('Send invitation');

    expect(screen.getByText(/Enter a whole e-mail address/)).toBeOnTheScreen();
    expect(device.requests).not.toContain('POST /members');
  });

  test("a member's address is refused with the reason", async () => {
    await typeInvitation('caio@example.com');

    await pressControl('Send invitation');

    expect(screen.getByText('This person is already on the team.')).toBeOnTheScreen();
  });

  test('closing with a typed address asks first', async () => {
    await typeInvitation('bia@example.com');

    await pressControl('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('a revoked member is invited again', async () => {
    const { cashier } = await openMembers({ status: 'revoked' });

    await pressControl(/caio@example.com/);
    await pressControl('Invite again');

    expect(cashier.status).toBe('invited');
  });

  test('resending says that it was sent', async () => {
    await openMembers({ status: 'invited' });

    await pressControl(/caio@example.com/);
    await pressControl('Resend invitation');

    expect(screen.getByText('The invitation was sent again.')).toBeOnTheScreen();
  });

  test('resending too often shows the wait', async () => {
    const { cashier, device } = await openMembers({ status: 'invited' });
    device.intercept(
      `POST /members/${cashier.id}/resend`,
      respondWithError('rate_limited', { retryAfterSeconds: 7200 }),
    );

    await pressControl(/caio@example.com/);
    await pressControl('Resend invitation');

    expect(screen.getByText('Too many attempts. Try again in 2 hours.')).toBeOnTheScreen();
  });
});

describe('editing', () => {
  async function openMember() {
    const scenario = await openMembers();
    await pressControl(/Caio Ribeiro/);
    return scenario;
  }

  test('saved permissions show in the list', async () => {
    await openMember();

    await setSwitch('Validate vouchers', false);
    await pressControl('Save');

    expect(screen.getByRole('button', { name: /Caio Ribeiro/ })).toHaveTextContent(/Daily totals only/);
  });

  test('a failed save keeps the switches for a retry', async () => {
    const { device, cashier } = await openMember();
    const removeInterceptor = device.intercept(
      `PATCH /members/${cashier.id}`,
      respondWithError('internal_error'),
    );
    await setSwitch('Issue vouchers', true);
    await pressControl('Save');
    expect(screen.getByText(/Something went wrong on our side/)).toBeOnTheScreen();
    removeInterceptor();

    await pressControl('Save');

    expect(cashier.permissions).toEqual(['issue', 'validate']);
  });

  test('a confirmed removal moves the member out of the team', async () => {
    await openMember();

    await pressControl('Remove from team');
    await pressControl('Remove member');

    expect(screen.getByRole('button', { name: /caio@example.com/ })).toHaveTextContent(/No access/);
  });

  test('a cancelled removal changes nothing', async () => {
    const { cashier } = await openMember();

    await pressControl('Remove from team');
    await pressControl('Keep on team');

    expect(cashier.status).toBe('active');
  });
});

describe('invitation', () => {
  async function openInvitation(userFields = {}) {
    const scenario = createTeamScenario({ status: 'invited' });
    const app = await scenario.launchApp('/wallet', Object.assign(scenario.cashierUser, userFields));
    await pressControl(/Invited you to join the team/);
    return { ...scenario, ...app };
  }

  test('lists only the permissions that it grants', async () => {
    await openInvitation();

    expect(screen.getByText('Scan a customer’s voucher and debit it.')).toBeOnTheScreen();
    expect(screen.queryByText('Issue vouchers')).toBeNull();
  });

  test('accepting opens the business', async () => {
    const { getPathname } = await openInvitation();

    await pressControl('Accept');

    expect(getPathname()).toBe('/business/dashboard');
  });

  test('a user with no name cannot accept without one', async () => {
    const { cashier } = await openInvitation({ displayName: null });

    await pressControl('Accept');

    expect(screen.getByText('Fill this in.')).toBeOnTheScreen();
    expect(cashier.status).toBe('invited');
  });

  test('accepting saves the typed name', async () => {
    const { cashier, cashierUser } = await openInvitation({ displayName: null });

    await typeText('Your name', 'Caio Ribeiro');
    await pressControl('Accept');

    expect([cashierUser.displayName, cashier.status]).toEqual(['Caio Ribeiro', 'active']);
  });

  test('declining removes it from the Wallet', async () => {
    const { getPathname } = await openInvitation();

    await pressControl('Decline');
    await pressControl('Decline invitation');

    expect(getPathname()).toBe('/wallet');
    expect(screen.queryByText('Invited you to join the team')).toBeNull();
  });

  test('one that was withdrawn in the meantime says so', async () => {
    const { cashier } = await openInvitation();
    cashier.status = 'revoked';

    await pressControl('Accept');

    expect(screen.getByText('This invitation is no longer open')).toBeOnTheScreen();
  });

  test('offline it says so', async () => {
    const { device } = await openInvitation();

    await setOnline(device, false);

    expect(screen.getByText('You are offline.')).toBeOnTheScreen();
  });
});
