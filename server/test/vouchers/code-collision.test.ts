import { expect, test, vi } from 'vitest';
import { generateVoucherCode } from '../../src/modules/vouchers/codes.ts';
import { deliverMails } from '../notifications/support.ts';
import { createVoucherScenario, getSuccessBody } from '../support/scenarios.ts';
import { startTestServer } from '../support/server.ts';

vi.mock('../../src/modules/vouchers/codes.ts', { spy: true });

const server = await startTestServer();

async function issueWithTakenCode() {
  const { code: takenCode } = await createVoucherScenario(server);
  vi.mocked(generateVoucherCode).mockReturnValueOnce(takenCode);
  return createVoucherScenario(server);
}

test('the response of an issue whose first code was taken equals the stored voucher', async () => {
  const { owner, voucher } = await issueWithTakenCode();

  expect(getSuccessBody(await owner.get(`/business/vouchers/${voucher.id}`))).toMatchObject(voucher);
});

test('an issue whose first code was taken sends one e-mail', async () => {
  const { customer } = await issueWithTakenCode();

  expect(await deliverMails(server, customer.email)).toHaveLength(1);
});
