import { getData } from '@/services/api/client';
import { useSubmit, type Submission } from '../useSubmit';
import type { Credential, Step } from './steps';

/**
 * Checks a token or a code, and moves on to the amount. `onError` takes over a failure, which the
 * submission then neither holds nor signals with haptics.
 */
export function usePreview(
  onStepChange: (step: Step) => void,
  onError?: (error: unknown) => void,
): Submission<Credential> {
  return useSubmit(({ api }, credential: Credential) =>
    api
      .POST('/redeem/preview', { body: credential })
      .then(getData)
      .then(({ voucher }) => onStepChange({ name: 'amount', credential, voucher }), onError),
  );
}
