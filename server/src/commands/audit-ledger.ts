import { parseDatabaseUrl } from '../config.ts';
import { createDatabase } from '../db/database.ts';
import { vouchers } from '../db/schema/vouchers.ts';
import { createLogger } from '../logger.ts';
import { AUDIT_CHECKS, findLedgerDiscrepancies, findWrongPurchaseLinks } from '../modules/ledger/audit.ts';
import { findWrongCachedDays } from '../modules/reports/movement-cache.ts';

const database = createDatabase(parseDatabaseUrl(process.env), createLogger('warn'), {
  connectionTimeoutMillis: 30_000,
  statement_timeout: 0,
});
const voucherCount = await database.$count(vouchers);
const discrepancies = await findLedgerDiscrepancies(database);
const wrongPurchases = await findWrongPurchaseLinks(database);
const wrongDays = await findWrongCachedDays(database, new Date());
await database.$client.end();

const findings = [
  ...discrepancies.map(({ voucherId, businessId, failedChecks }) => {
    const descriptions = failedChecks.map((check) => AUDIT_CHECKS[check]);
    return `Voucher ${voucherId} of business ${businessId}: ${descriptions.join('; ')}.`;
  }),
  ...wrongPurchases.map(
    ({ purchaseId, businessId }) =>
      `Purchase ${purchaseId} of business ${businessId}: hasVoucher differs from its vouchers.`,
  ),
  ...wrongDays.map(
    ({ localDate, businessId }) =>
      `Day ${localDate} of business ${businessId}: daily_movements differs from the ledger.`,
  ),
];
for (const finding of findings) process.stdout.write(`${finding}\n`);
process.stdout.write(`Vouchers checked: ${voucherCount}. Discrepancies: ${findings.length}.\n`);
process.exitCode = findings.length > 0 ? 1 : 0;
