import { useLocalSearchParams } from 'expo-router';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { OtpInputRef } from 'react-native-otp-entry';
import { CodeBoxes, SIGN_IN_CODE_LENGTH } from '@/components/sign-in/CodeBoxes';
import { ResendCodeButton } from '@/components/sign-in/ResendCodeButton';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { IconTile } from '@/components/ui/IconTile';
import { FormScreen } from '@/components/ui/Screen';
import { SubmitStatus } from '@/components/ui/SubmitStatus';
import { useStore } from '@/contexts/RuntimeContext';
import { useFormatters } from '@/hooks/useFormatters';
import { useRateLimitWait } from '@/hooks/useRateLimitWait';
import { useSubmit } from '@/hooks/useSubmit';
import { getData } from '@/services/api/client';
import { hasErrorCode } from '@/services/api/errors';

export default function VerifyCodeScreen(): ReactElement {
  const { t } = useTranslation();
  const { email } = useLocalSearchParams<{ email: string }>();
  const { locale } = useFormatters();
  const store = useStore();
  const boxesRef = useRef<OtpInputRef>(null);
  const [typedCode, setTypedCode] = useState('');
  const rateLimitWait = useRateLimitWait();

  const verification = useSubmit(
    async ({ api }, code: string) =>
      store.startSession(await api.POST('/auth/verify', { body: { email, code, locale } }).then(getData)),
    {
      onError(error) {
        rateLimitWait.handleError(error);
        if (hasErrorCode(error, 'invalid_sign_in_code')) {
          boxesRef.current?.clear();
          setTypedCode('');
        }
      },
    },
  );

  return (
    <FormScreen
      header={<Header />}
      footer={
        <>
          <SubmitStatus
            errorMessage={rateLimitWait.describeError(verification.error)}
            announcement={verification.errorMessage}
          />
          <Button
            label={t('signIn.code.submit')}
            isLoading={verification.isSubmitting}
            isDisabled={typedCode.length < SIGN_IN_CODE_LENGTH || rateLimitWait.isWaiting}
            onPress={() => verification.submit(typedCode)}
          />
        </>
      }
    >
      <IconTile name="mail-open-outline" isLarge />
      <View className="gap-2">
        <AppText role="heading" size="xl" weight="bold">
          {t('signIn.code.title')}
        </AppText>
        <AppText size="sm" color="textMuted">
          {t('signIn.code.introduction', { email })}
        </AppText>
      </View>
      <CodeBoxes
        ref={boxesRef}
        hasError={hasErrorCode(verification.error, 'invalid_sign_in_code') && typedCode === ''}
        onChange={setTypedCode}
        onFilled={verification.submit}
      />
      <ResendCodeButton email={email} />
    </FormScreen>
  );
}
