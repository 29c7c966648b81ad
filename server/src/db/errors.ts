import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

/**
 * The classes connection exception, transaction rollback, insufficient resources and operator
 * intervention; a write to a standby during a failover; and the idle-in-transaction timeout.
 */
const TRANSIENT_SQLSTATE = /^(08|40|53|57|25006|25P03)/;

export function isConstraintViolation(error: unknown, constraintName: string): boolean {
  return (
    error instanceof DrizzleQueryError &&
    error.cause instanceof pg.DatabaseError &&
    error.cause.constraint === constraintName
  );
}

/** True when the query failed for a reason that a retry can outlast, such as a lost connection. */
export function isTransientDatabaseError(error: unknown): boolean {
  if (!(error instanceof DrizzleQueryError)) return false;
  if (!(error.cause instanceof pg.DatabaseError)) return true;
  return TRANSIENT_SQLSTATE.test(error.cause.code ?? '');
}
