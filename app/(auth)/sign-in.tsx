import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ScreenStatusBar } from '@/components/navigation/ScreenStatusBar';
import { SignInHero } from '@/components/sign-in/SignInHero';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { EmailField } from '@/components/ui/EmailField';
import { FormScreen } from '@/components/ui/Screen';
import { SubmitStatus } from '@/components/ui/SubmitStatus';
import { THEMES } from '@/constants/tokens';
import { useFormatters } from '@/hooks/useFormatters';
import { useSubmit } from '@/hooks/useSubmit';
import { normalizeEmail } from '@/utils/email';

export default function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const { locale } = useFormatters();
  const { top } = useSafeAreaInsets();
  const { control, handleSubmit } = useForm({ defaultValues: { email: '' } });

  const codeRequest = useSubmit(async ({ api }, email: string) => {
    await api.POST('/auth/request-code', { body: { email, locale } });
    router.push({ pathname: '/verify-code', params: { email } });
  });
  const requestCode = handleSubmit(({ email }) => codeRequest.submit(normalizeEmail(email)));

  return (
    <FormScreen
      // Continues the hero's color behind the status bar.
      header={<View className="absolute inset-x-0 top-0 bg-primary" style={{ height: top + 16 }} />}
      footer={
        <>
          <SubmitStatus errorMessage={codeRequest.errorMessage} />
          <Button label={t('signIn.sendCode')} isLoading={codeRequest.isSubmitting} onPress={requestCode} />
        </>
      }
    >
      <ScreenStatusBar backgroundColor={THEMES.light.primary} />
      <SignInHero />
      <View className="gap-2">
        <AppText role="heading" size="xl" weight="bold">
          {t('signIn.title')}
        </AppText>
        <AppText size="sm" color="textMuted">
          {t('signIn.introduction')}
        </AppText>
      </View>
      <EmailField
        control={control}
        name="email"
        label={t('signIn.email')}
        placeholder={t('signIn.emailPlaceholder')}
        autoComplete="email"
        enterKeyHint="send"
        onSubmitEditing={() => requestCode()}
      />
    </FormScreen>
  );
}
