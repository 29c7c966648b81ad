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
import { MAX_NAME_LENGTH } from '@/constants/limits';
import { useStore } from '@/contexts/RuntimeContext';
import { useAccount } from '@/hooks/useAccount';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { getData } from '@/services/api/client';
import { navigateBack } from '@/utils/navigation';
import { formatPhone } from '@/utils/phone';

export default function PersonalDetailsScreen(): ReactElement {
  const { t } = useTranslation();
  const store = useStore();
  const user = useAccount()?.user;
  const form = useForm({
    defaultValues: { displayName: user?.displayName ?? '', phone: formatPhone(user?.phone ?? '') },
  });
  const { leaveScreen } = useDiscardGuard(form.formState.isDirty);

  const saving = useFormSubmit(form, async ({ api }, { displayName, phone }) => {
    const body = { displayName, phone: phone.trim() || null };
    store.setAccount(await api.PATCH('/me', { body }).then(getData));
    leaveScreen(navigateBack);
  });

  return (
    <FormScreen
      header={<Header title={t('account.details.title')} />}
      footer={
        <>
          <SubmitStatus errorMessage={saving.errorMessage} />
          <Button label={t('common.save')} isLoading={saving.isSubmitting} onPress={saving.submit} />
        </>
      }
    >
      <Controller
        control={form.control}
        name="displayName"
        rules={{ validate: (name) => name.trim() !== '' || t('common.required') }}
        render={({ field, fieldState }) => (
          <TextField
            {...field}
            label={t('account.details.name')}
            hint={t('account.details.nameHint')}
            errorMessage={fieldState.error?.message}
            maxLength={MAX_NAME_LENGTH}
            autoComplete="name"
            autoCapitalize="words"
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => form.setFocus('phone')}
          />
        )}
      />
      <Controller
        control={form.control}
        name="phone"
        render={({ field, fieldState }) => (
          <TextField
            {...field}
            label={t('account.details.phone')}
            hint={t('account.details.phoneHint')}
            placeholder="(11) 91234-5678"
            errorMessage={fieldState.error?.message}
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
