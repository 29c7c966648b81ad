import { getData } from '@/services/api/client';
import { useSubmit, type Submission } from '../useSubmit';
import type { Credential, Step } from './steps';

/** Checks a token or a code, and moves on to the amount. */
export function usePreview(
  onStepChange: (step: Step) => void,
  onError?: (error: unknown) => void,
): Submission<Credential> {
  return useSubmit(
    async ({ api }, credential: Credential) => {
      const { voucher } = await api.POST('/redeem/preview', { body: credential }).then(getData);
      onStepChange({ name: 'amount', credential, voucher });
    },
    { onError },
  );
}
