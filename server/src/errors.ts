const ERROR_DEFINITIONS = {
  invalid_request: { status: 400, message: 'The request is invalid.' },
  invalid_sign_in_code: { status: 400, message: 'The sign-in code is wrong or has expired.' },
  unauthenticated: { status: 401, message: 'The session token is missing, unknown or expired.' },
  invalid_signature: { status: 401, message: 'The webhook signature is missing, wrong or stale.' },
  membership_inactive: { status: 403, message: 'The user is not an active member of the business.' },
  permission_denied: { status: 403, message: 'The membership lacks the required permission.' },
  not_found: { status: 404, message: 'The record or route does not exist.' },
  voucher_code_not_found: { status: 404, message: 'No voucher has this code.' },
  idempotency_key_reused: { status: 409, message: 'The Idempotency-Key was used with another body.' },
  invalid_state: { status: 409, message: 'The record is not in a state that allows this operation.' },
  business_mismatch: { status: 422, message: 'Voucher from another business.' },
  token_expired: { status: 422, message: 'Code expired, ask customer to refresh.' },
  weekday_not_allowed: { status: 422, message: 'Not valid today' },
  amount_exceeds_balance: { status: 422, message: 'Amount exceeds balance' },
  amount_exceeds_max_per_use: { status: 422, message: 'amountCents exceeds rules.maxPerUseCents.' },
  amount_exceeds_bill: { status: 422, message: 'amountCents exceeds billCents.' },
  bill_required: { status: 422, message: 'billCents is required when rules.minSpendCents is set.' },
  bill_below_min_spend: { status: 422, message: 'billCents is below rules.minSpendCents.' },
  presentation_restricted: { status: 422, message: 'The business has restricted presentation.' },
  voucher_expired: { status: 422, message: 'The voucher has expired.' },
  voucher_used: { status: 422, message: 'The voucher has no balance.' },
  voucher_cancelled: { status: 422, message: 'The voucher is cancelled.' },
  campaign_not_issuing: { status: 422, message: 'The campaign is not active or is outside its dates.' },
  rate_limited: { status: 429, message: 'The rate limit is exceeded.' },
  internal_error: { status: 500, message: 'The server failed to handle the request.' },
  service_unavailable: { status: 503, message: 'The service is temporarily unavailable.' },
} as const;

export type ErrorCode = keyof typeof ERROR_DEFINITIONS;
export const ERROR_CODES = Object.keys(ERROR_DEFINITIONS) as [ErrorCode, ...ErrorCode[]];

export interface ErrorDetails {
  /** The request field at fault, as a dotted path. */
  field?: string;
  /** A snake_case refinement of the code, for which the app has a more exact text. */
  reason?: string;
  retryAfterSeconds?: number;
}

interface ApiErrorOptions extends ErrorDetails {
  message?: string;
  cause?: unknown;
}

/** A refusal that the client receives as `{code, message, details}`. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly status: number;
  readonly details: ErrorDetails | undefined;

  constructor(code: ErrorCode, { message, cause, ...details }: ApiErrorOptions = {}) {
    super(message ?? ERROR_DEFINITIONS[code].message, { cause });
    this.code = code;
    this.status = ERROR_DEFINITIONS[code].status;
    this.details = Object.keys(details).length > 0 ? details : undefined;
  }
}

/** Returns `record`, or throws `not_found` when the query matched none. */
export function requireRecord<Row>(record: Row | undefined): Row {
  if (record === undefined) throw new ApiError('not_found');
  return record;
}
