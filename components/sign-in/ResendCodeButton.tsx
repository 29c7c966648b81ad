import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useFormatters } from '@/hooks/useFormatters';
import { useRemainingSeconds } from '@/hooks/useRemainingSeconds';
import { useSubmit } from '@/hooks/useSubmit';

const RESEND_DELAY_MS = 30_000;

export function ResendCodeButton({ email }: { email: string }): ReactElement {
  const { t } = useTranslation();
  const { locale } = useFormatters();
  const [lastRequest, setLastRequest] = useState(() => ({ sentAt: Date.now(), isResend: false }));
  const seconds = useRemainingSeconds(lastRequest.sentAt + RESEND_DELAY_MS);

  const resend = useSubmit(async ({ api }) => {
    await api.POST('/auth/request-code', { body: { email, locale } });
    setLastRequest({ sentAt: Date.now(), isResend: true });
  });

  return (
    <>
      <Button
        variant="text"
        isCompact
        label={seconds > 0 ? t('signIn.code.resendIn', { seconds }) : t('signIn.code.resend')}
        isDisabled={seconds > 0}
        isLoading={resend.isSubmitting}
        onPress={resend.submit}
      />
      <Banner tone="danger" message={resend.errorMessage} />
      {lastRequest.isResend && seconds > 0 && <Banner tone="success" message={t('signIn.code.resent')} />}
    </>
  );
}
