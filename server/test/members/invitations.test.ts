import { describe, expect, test } from 'vitest';
import { findSignInCode } from '../../dev/memory-mailer.ts';
import {
  createEmail,
  createOwner,
  createUser,
  getSuccessBody,
  selectBusiness,
} from '../support/scenarios.ts';
import { startTestServer } from '../support/server.ts';

const server = await startTestServer();

function sendInvitation(owner, email, permissions = ['validate']) {
  return owner.post('/members', { email, permissions });
}

async function createInvitation({ business = {}, user = {} } = {}) {
  const owner = await createOwner(server, business);
  const account = await createUser(server, { displayName: 'Caio Ribeiro', ...user });
  const { id } = getSuccessBody(await sendInvitation(owner, account.email));
  return { owner, invitee: selectBusiness(server, account, owner.businessId), id };
}

async function deliverMails({ email }) {
  await server.runJobs();
  return server.mailer.messages.filter(({ to }) => to === email);
}

describe('inviting', () => {
  test("the invitation is in the invited person's account", async () => {
    const { invitee, id } = await createInvitation();

    const { body } = await invitee.get('/me');

    expect(body.memberships).toMatchObject([
      { id, businessName: 'Café Aurora', status: 'invited', permissions: ['validate'] },
    ]);
  });

  test('an address with no account finds the invitation at its first sign-in', async () => {
    const email = createEmail();
    await sendInvitation(await createOwner(server), ` ${email.toUpperCase()} `);

    await server.anonymous.post('/auth/request-code', { email });
    const { body } = await server.anonymous.post('/auth/verify', {
      email,
      code: findSignInCode(server.mailer, email),
    });

    expect(body.memberships).toMatchObject([{ status: 'invited' }]);
  });

  test('the owner sees no name before acceptance', async () => {
    const { owner, id } = await createInvitation();

    expect((await owner.get(`/members/${id}`)).body.displayName).toBeNull();
  });

  test('the owner sees no name after a decline', async () => {
    const { owner, invitee, id } = await createInvitation();
    await invitee.post(`/invitations/${id}/decline`);

    expect((await owner.get(`/members/${id}`)).body).toMatchObject({ status: 'revoked', displayName: null });
  });

  test("the owner's own address is refused", async () => {
    const owner = await createOwner(server);

    const { body } = await sendInvitation(owner, owner.email);

    expect(body.details).toEqual({ field: 'email', reason: 'already_member' });
  });

  test('parallel invitations to one address send one e-mail', async () => {
    const owner = await createOwner(server);
    const email = createEmail();

    const responses = await Promise.all([1, 2, 3].map(() => sendInvitation(owner, email)));

    expect(responses.map(({ status }) => status).sort()).toEqual([201, 409, 409]);
    expect(await deliverMails({ email })).toHaveLength(1);
  });

  test('a revoked member is invited again with the new permissions', async () => {
    const { owner, invitee, id } = await createInvitation();
    await invitee.post(`/invitations/${id}/accept`);
    await owner.post(`/members/${id}/revoke`);

    const { body } = await sendInvitation(owner, invitee.email, ['issue']);

    expect(body).toMatchObject({ id, status: 'invited', permissions: ['issue'] });
  });

  test.each([
    ['email', { email: 'caio@', permissions: [] }],
    ['permissions.0', { email: 'caio@example.com', permissions: ['members'] }],
  ])('an invalid %s is named', async (field, body) => {
    const owner = await createOwner(server);

    expect((await owner.post('/members', body)).body).toMatchObject({
      code: 'invalid_request',
      details: { field },
    });
  });
});

describe('answering', () => {
  test('accepting grants access and shows the name to the owner', async () => {
    const { owner, invitee, id } = await createInvitation();

    await invitee.post(`/invitations/${id}/accept`);

    expect((await invitee.get('/dashboard')).status).toBe(200);
    expect((await owner.get(`/members/${id}`)).body.displayName).toBe('Caio Ribeiro');
  });

  test.each(['accept', 'decline'])('a repeated %s returns the same result', async (action) => {
    const { invitee, id } = await createInvitation();
    const firstBody = getSuccessBody(await invitee.post(`/invitations/${id}/${action}`));

    expect((await invitee.post(`/invitations/${id}/${action}`)).body).toEqual(firstBody);
  });

  test('a revoked invitation cannot be accepted', async () => {
    const { owner, invitee, id } = await createInvitation();
    await owner.post(`/members/${id}/revoke`);

    const { body } = await invitee.post(`/invitations/${id}/accept`);

    expect(body.details.reason).toBe('invitation_not_pending');
  });

  test('a revocation in parallel with the acceptance leaves no access', async () => {
    const { owner, invitee, id } = await createInvitation();

    await Promise.all([owner.post(`/members/${id}/revoke`), invitee.post(`/invitations/${id}/accept`)]);

    expect((await invitee.get('/dashboard')).body.code).toBe('membership_inactive');
  });
});

describe('e-mail', () => {
  test.each([
    ['en', 'Café Aurora invited you to its team on Valinho', 'validate vouchers and see the daily totals'],
    ['pt-BR', 'Café Aurora convidou você para a equipe no Valinho', 'validar vales e ver os totais do dia'],
  ])('in %s names the business and the permissions', async (locale, subject, abilities) => {
    const { invitee } = await createInvitation({ user: { locale } });

    expect(await deliverMails(invitee)).toMatchObject([
      { subject, text: expect.stringContaining(abilities) },
    ]);
  });

  test("escapes the business's name", async () => {
    const { invitee } = await createInvitation({ business: { name: '<b>Bar</b> & Cia' } });

    const [{ html }] = await deliverMails(invitee);

    expect(html).toContain('&lt;b&gt;Bar&lt;/b&gt; &amp; Cia');
    expect(html).not.toContain('<b>');
  });

  test('is not sent for an invitation that was revoked in the meantime', async () => {
    const { owner, invitee, id } = await createInvitation();
    await owner.post(`/members/${id}/revoke`);

    expect(await deliverMails(invitee)).toEqual([]);
  });

  test('is not sent to an address that unsubscribed', async () => {
    const { invitee } = await createInvitation({ user: { emailNotificationsEnabled: false } });

    expect(await deliverMails(invitee)).toEqual([]);
  });

  test('has an unsubscribe link for its recipient', async () => {
    const { invitee } = await createInvitation();

    const [{ headers }] = await deliverMails(invitee);

    expect(headers['List-Unsubscribe']).toContain(`/unsubscribe?user=${invitee.id}`);
  });

  test('can be resent', async () => {
    const { owner, invitee, id } = await createInvitation();

    await owner.post(`/members/${id}/resend`);

    expect(await deliverMails(invitee)).toHaveLength(2);
  });

  test('is not resent to an active member', async () => {
    const { owner, invitee, id } = await createInvitation();
    await invitee.post(`/invitations/${id}/accept`);

    expect((await owner.post(`/members/${id}/resend`)).body.details.reason).toBe('invitation_not_pending');
  });
});

describe('limits', () => {
  test('resending and inviting again share 3 e-mails a day per address', async () => {
    const { owner, invitee, id } = await createInvitation();
    await owner.post(`/members/${id}/resend`);
    await owner.post(`/members/${id}/revoke`);
    getSuccessBody(await sendInvitation(owner, invitee.email));

    const { body } = await owner.post(`/members/${id}/resend`);

    expect(body).toMatchObject({ code: 'rate_limited', details: { retryAfterSeconds: 86_400 } });
  });

  test('a refused duplicate does not count', async () => {
    const { owner, invitee, id } = await createInvitation();
    await sendInvitation(owner, invitee.email);
    await sendInvitation(owner, invitee.email);

    expect((await owner.post(`/members/${id}/resend`)).status).toBe(200);
  });

  test("an owner's businesses share 50 invitations a day", async () => {
    const owner = await createOwner(server);
    await Promise.all(
      Array.from({ length: 50 }, () => sendInvitation(owner, createEmail()).then(getSuccessBody)),
    );
    const { body: secondBusiness } = await owner.post('/businesses', {
      name: 'Filial',
      timezone: 'America/Bahia',
    });

    const { status } = await sendInvitation(selectBusiness(server, owner, secondBusiness.id), createEmail());

    expect(status).toBe(429);
  });
});
