import { parseDatabaseUrl } from '../config.ts';
import { createDatabase } from '../db/database.ts';
import { vouchers } from '../db/schema/vouchers.ts';
import { createLogger } from '../logger.ts';
import { AUDIT_CHECKS, findLedgerDiscrepancies } from '../modules/ledger/audit.ts';

const database = createDatabase(parseDatabaseUrl(process.env), createLogger('warn'), {
  connectionTimeoutMillis: 30_000,
  statement_timeout: 0,
});
const voucherCount = await database.$count(vouchers);
const discrepancies = await findLedgerDiscrepancies(database);
await database.$client.end();

for (const { voucherId, businessId, failedChecks } of discrepancies) {
  const descriptions = failedChecks.map((check) => AUDIT_CHECKS[check]);
  process.stdout.write(`Voucher ${voucherId} of business ${businessId}: ${descriptions.join('; ')}.\n`);
}
process.stdout.write(`Vouchers checked: ${voucherCount}. With a discrepancy: ${discrepancies.length}.\n`);
process.exitCode = discrepancies.length > 0 ? 1 : 0;
