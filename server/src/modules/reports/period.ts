import { ApiError } from '../../errors.ts';

/** Local dates of the business, both inclusive. */
export interface Period {
  from: string;
  to: string;
}

export function createPeriod(from: string, to: string): Period {
  if (to < from) {
    throw new ApiError('invalid_request', {
      message: `to ${to} is before from ${from}.`,
      field: 'to',
      reason: 'ends_before_start',
    });
  }
  return { from, to };
}
