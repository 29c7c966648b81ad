import { beforeEach, describe, expect, test } from 'vitest';
import { findSignInCode } from '../../dev/memory-mailer.ts';
import { rateLimitCounters } from '../../src/db/schema/auth.ts';
import { countOutcomes, runInParallel, runInSequence } from '../support/concurrency.ts';
import { createEmail, expectError } from '../support/scenarios.ts';
import { startTestServer } from '../support/server.ts';

const server = await startTestServer();
let email;

beforeEach(async () => {
  email = createEmail();
  await server.database.delete(rateLimitCounters);
});

function requestCode(address = email, headers = {}) {
  return server.anonymous.post('/auth/request-code', { email: address }, headers);
}

function verifyRightCode() {
  return server.anonymous.post('/auth/verify', { email, code: findSignInCode(server.mailer, email) });
}

function verifyWrongCode() {
  const code = findSignInCode(server.mailer, email) === '000000' ? '000001' : '000000';
  return server.anonymous.post('/auth/verify', { email, code });
}

describe('wrong sign-in codes', () => {
  beforeEach(async () => {
    await requestCode();
  });

  test('the right code is accepted as the fifth try', async () => {
    await runInSequence(4, verifyWrongCode);

    expect((await verifyRightCode()).status).toBe(200);
  });

  test('the sixth try is refused with the wait time, even when it is right', async () => {
    await runInSequence(5, verifyWrongCode);
    server.clock.advanceSeconds(100);

    const response = await verifyRightCode();

    expectError(response, 429, 'rate_limited');
    expect(response.body.details).toEqual({ retryAfterSeconds: 800 });
    expect(response.headers['retry-after']).toBe('800');
  });

  test('5 of 40 parallel guesses are evaluated', async () => {
    const responses = await runInParallel(40, verifyWrongCode);

    expect(countOutcomes(responses)).toEqual({ invalid_sign_in_code: 5, rate_limited: 35 });
  });

  test('a new code does not reset the limit', async () => {
    await runInSequence(5, verifyWrongCode);
    await requestCode();

    expectError(await verifyRightCode(), 429, 'rate_limited');
  });

  test('the limit ends after 15 minutes, however often it refused', async () => {
    await runInSequence(30, verifyWrongCode);
    server.clock.advanceSeconds(900);
    await requestCode();

    expect((await verifyRightCode()).status).toBe(200);
  });

  test('20 in a day block the address for the rest of that day', async () => {
    await runInSequence(4, async () => {
      await runInSequence(5, verifyWrongCode);
      server.clock.advanceSeconds(900);
    });
    await requestCode();

    expect((await verifyRightCode()).body.details).toEqual({ retryAfterSeconds: 86_400 - 3600 });
  });

  test('the limit of one address leaves others alone', async () => {
    await runInSequence(5, verifyWrongCode);
    email = createEmail();
    await requestCode();

    expect((await verifyRightCode()).status).toBe(200);
  });
});

describe('code requests', () => {
  test('20 parallel requests for one address send 5 e-mails', async () => {
    const responses = await runInParallel(20, () => requestCode());

    expect(countOutcomes(responses)).toEqual({ success: 5, rate_limited: 15 });
    expect(server.mailer.messages.filter(({ to }) => to === email)).toHaveLength(5);
  });

  test('a refused request leaves the latest code valid', async () => {
    await runInSequence(6, () => requestCode());

    expect((await verifyRightCode()).status).toBe(200);
  });

  test('an address can request again after 15 minutes', async () => {
    await runInSequence(5, () => requestCode());
    server.clock.advanceSeconds(900);

    expect((await requestCode()).status).toBe(204);
  });

  test('each client address that the proxy forwards gets 300 requests', async () => {
    const requestFrom = (ipAddress) => requestCode(createEmail(), { 'x-forwarded-for': ipAddress });

    const responses = await runInParallel(305, () => requestFrom('203.0.113.1'));

    expect(countOutcomes(responses)).toEqual({ success: 300, rate_limited: 5 });
    expect((await requestFrom('203.0.113.2')).status).toBe(204);
  });

  test('the addresses of one IPv6 /64 share their 300 requests', async () => {
    const requestFrom = (ipAddress) => requestCode(createEmail(), { 'x-forwarded-for': ipAddress });

    const responses = await runInParallel(305, (index) => requestFrom(`2001:db8:0:1::${index}`));

    expect(countOutcomes(responses)).toEqual({ success: 300, rate_limited: 5 });
    expect((await requestFrom('2001:db8:0:2::1')).status).toBe(204);
  });

  test('X-Forwarded-For is ignored unless a trusted proxy sent it', async () => {
    const requestAs = (forwardedAddress) =>
      server.app.inject({
        method: 'POST',
        url: '/auth/request-code',
        remoteAddress: '198.51.100.7',
        headers: { 'x-forwarded-for': forwardedAddress },
        payload: { email },
      });

    await requestAs('203.0.113.1');
    await requestAs('203.0.113.2');

    // One counter for the e-mail address and one for the peer.
    const counters = await server.database.select().from(rateLimitCounters);
    expect(counters.map(({ attemptCount }) => attemptCount)).toEqual([2, 2]);
  });
});
