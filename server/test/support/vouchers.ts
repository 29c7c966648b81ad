import { eq } from 'drizzle-orm';
import { runInTransaction } from '../../src/db/database.ts';
import { vouchers } from '../../src/db/schema/vouchers.ts';
import { recordCancellations } from '../../src/modules/ledger/cancel.ts';

export async function updateVoucherRow(server, voucher, columns) {
  await server.database.update(vouchers).set(columns).where(eq(vouchers.id, voucher.id));
}

export function cancelVoucherRow(server, voucher) {
  return runInTransaction(server.database, (transaction) =>
    recordCancellations(transaction, eq(vouchers.id, voucher.id), {
      reason: 'cancelled_by_business',
      actorUserId: null,
      now: server.clock.getTime(),
    }),
  );
}
