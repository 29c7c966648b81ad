import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Header } from '@/components/ui/Header';
import { FormScreen } from '@/components/ui/Screen';
import { SubmitStatus } from '@/components/ui/SubmitStatus';
import { TextField } from '@/components/ui/TextField';
import { useStore } from '@/contexts/RuntimeContext';
import { useAccount } from '@/hooks/useAccount';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useSubmit } from '@/hooks/useSubmit';
import { getData } from '@/services/api/client';
import { hasErrorCode } from '@/services/api/errors';
import { navigateBack } from '@/utils/navigation';
import { formatPhone } from '@/utils/phone';

export default function PersonalDetailsScreen(): ReactElement {
  const { t } = useTranslation();
  const store = useStore();
  const user = useAccount()?.user;
  const { control, handleSubmit, setFocus, formState } = useForm({
    defaultValues: { displayName: user?.displayName ?? '', phone: formatPhone(user?.phone ?? '') },
  });
  const { leaveScreen } = useDiscardGuard(formState.isDirty);

  const saving = useSubmit(
    async ({ api }, { displayName, phone }: { displayName: string; phone: string }) => {
      const body = { displayName, phone: phone.trim() || null };
      store.setAccount(await api.PATCH('/me', { body }).then(getData));
      leaveScreen(navigateBack);
    },
  );
  const saveDetails = handleSubmit((values) => saving.submit(values));
  const isPhoneRefused =
    hasErrorCode(saving.error, 'invalid_request') && saving.error.details?.field === 'phone';

  return (
    <FormScreen
      header={<Header title={t('account.details.title')} />}
      footer={
        <>
          <SubmitStatus errorMessage={isPhoneRefused ? undefined : saving.errorMessage} />
          <Button label={t('common.save')} isLoading={saving.isSubmitting} onPress={saveDetails} />
        </>
      }
    >
      <Controller
        control={control}
        name="displayName"
        rules={{ validate: (name) => name.trim() !== '' || t('common.required') }}
        render={({ field, fieldState }) => (
          <TextField
            {...field}
            label={t('account.details.name')}
            hint={t('account.details.nameHint')}
            errorMessage={fieldState.error?.message}
            maxLength={80}
            autoComplete="name"
            autoCapitalize="words"
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => setFocus('phone')}
          />
        )}
      />
      <Controller
        control={control}
        name="phone"
        rules={{ onChange: saving.clearError }}
        render={({ field }) => (
          <TextField
            {...field}
            label={t('account.details.phone')}
            hint={t('account.details.phoneHint')}
            placeholder="(11) 91234-5678"
            errorMessage={isPhoneRefused ? saving.errorMessage : undefined}
            maxLength={40}
            inputMode="tel"
            autoComplete="tel"
          />
        )}
      />
      <Field label={t('account.details.email')} hint={t('account.details.emailHint')}>
        <AppText selectable>{user?.email}</AppText>
      </Field>
    </FormScreen>
  );
}
