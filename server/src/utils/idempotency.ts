import { z } from 'zod';
import type { Config } from '../config.ts';
import { ApiError } from '../errors.ts';
import { computeHmac } from './crypto.ts';

export const idempotencyKeySchema = z
  .string()
  .regex(/^[\w.:-]{1,100}$/, 'must be 1 to 100 letters, digits or _.:-');
export const idempotencyHeadersSchema = z.looseObject({ 'idempotency-key': idempotencyKeySchema.optional() });

/** Stored with the record that the request creates. Both are null when the client sent no key. */
export interface Idempotency {
  idempotencyKey: string | null;
  requestHash: string | null;
}

export const NO_IDEMPOTENCY: Idempotency = { idempotencyKey: null, requestHash: null };

interface IdempotentRequest {
  headers: { 'idempotency-key'?: string | undefined };
  body: unknown;
}

/** Hashes the validated body, whose key order is the schema's and not the client's. */
export function readIdempotency(config: Config, { headers, body }: IdempotentRequest): Idempotency {
  const idempotencyKey = headers['idempotency-key'];
  if (idempotencyKey === undefined) return NO_IDEMPOTENCY;
  return { idempotencyKey, requestHash: computeHmac(config.AUTH_SECRET, 'request', body) };
}

export function assertSameRequest(stored: Pick<Idempotency, 'requestHash'>, received: Idempotency): void {
  if (stored.requestHash !== received.requestHash) throw new ApiError('idempotency_key_reused');
}

/**
 * Handles the `error` of a write that may be a repeat, which fails on the unique key, or earlier if
 * the state has changed since. Returns the record of the first request, or else throws `error`.
 */
export async function replayOrRethrow<Row extends Pick<Idempotency, 'requestHash'>>(
  error: unknown,
  idempotency: Idempotency,
  queryByKey: (idempotencyKey: string) => Promise<Row[]>,
): Promise<Row> {
  if (idempotency.idempotencyKey === null) throw error;
  const [row] = await queryByKey(idempotency.idempotencyKey);
  if (!row) throw error;
  assertSameRequest(row, idempotency);
  return row;
}
