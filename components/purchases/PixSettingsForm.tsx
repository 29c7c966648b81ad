import { useState, type ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import type { DialogContent } from '@/components/ui/Dialog';
import { Header } from '@/components/ui/Header';
import { IconTile } from '@/components/ui/IconTile';
import { FormScreen } from '@/components/ui/Screen';
import { SubmitStatus } from '@/components/ui/SubmitStatus';
import { TextField } from '@/components/ui/TextField';
import { MAX_NAME_LENGTH } from '@/constants/limits';
import { useConfirmedSubmit } from '@/hooks/useConfirmedSubmit';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useSubmit } from '@/hooks/useSubmit';
import { getData } from '@/services/api/client';
import { hasErrorCode } from '@/services/api/errors';
import { getErrorMessage } from '@/translation/getErrorMessage';
import type { NewPixSettingsInput, PixSettings } from '@/types/api';

function PixKeyCard({ pixKey, pixKeyType }: PixSettings): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="gap-1 rounded-ticket bg-surface-inverse p-5">
      <View className="mb-2 flex-row items-center gap-3">
        <IconTile name="qr-code-outline" />
        <AppText weight="semibold" color="onInverse" className="flex-1">
          {t(pixKey === null ? 'purchases.pix.heading' : 'purchases.pix.currentKey')}
        </AppText>
      </View>
      {pixKey !== null && (
        <AppText size="lg" weight="bold" color="primary">
          {pixKey}
        </AppText>
      )}
      <AppText size="sm" color="onInverseMuted">
        {pixKeyType === null ? t('purchases.pix.introduction') : t(`purchases.pix.keyTypes.${pixKeyType}`)}
      </AppText>
    </View>
  );
}

function convertToFormValues({ pixKey, pixCity }: PixSettings): NewPixSettingsInput {
  return { pixKey: pixKey ?? '', pixCity: pixCity ?? '' };
}

interface PixSettingsFormProps {
  settings: PixSettings;
  onSaved(settings: PixSettings): Promise<void>;
}

export function PixSettingsForm({ settings, onSaved }: PixSettingsFormProps): ReactElement {
  const { t } = useTranslation();
  const [isSaved, setIsSaved] = useState(false);
  const { control, handleSubmit, reset, setError, setFocus, formState } = useForm({
    values: convertToFormValues(settings),
  });
  useDiscardGuard(formState.isDirty);

  async function applySettings(savedSettings: PixSettings): Promise<void> {
    Keyboard.dismiss();
    await onSaved(savedSettings);
    reset(convertToFormValues(savedSettings));
    setIsSaved(savedSettings.pixKey !== null);
  }

  const saving = useSubmit(
    ({ api }, body: NewPixSettingsInput) =>
      api.PUT('/business/pix', { body }).then(getData).then(applySettings),
    {
      onError(error) {
        if (!hasErrorCode(error, 'invalid_request')) return;
        setError(error.details?.field === 'pixCity' ? 'pixCity' : 'pixKey', {
          message: getErrorMessage(t, error),
        });
      },
    },
  );
  const getRemovalDialog = (): DialogContent => ({
    title: t('purchases.pix.removeTitle'),
    message: t('purchases.pix.removeMessage'),
    confirmLabel: t('purchases.pix.remove'),
    isDestructive: true,
  });
  const removal = useConfirmedSubmit(getRemovalDialog, ({ api }) =>
    api.DELETE('/business/pix').then(getData).then(applySettings),
  );
  const saveSettings = handleSubmit(saving.submit);

  const rules = { validate: (text: string) => text.trim() !== '' || t('common.required') };
  const savingError = hasErrorCode(saving.error, 'invalid_request') ? undefined : saving.errorMessage;
  return (
    <FormScreen
      header={<Header title={t('purchases.pix.title')} />}
      footer={
        <>
          <SubmitStatus errorMessage={savingError ?? removal.errorMessage} />
          {isSaved && !formState.isDirty ? (
            <Banner tone="success" message={t('purchases.pix.saved')} />
          ) : (
            <Button label={t('common.save')} isLoading={saving.isSubmitting} onPress={saveSettings} />
          )}
        </>
      }
    >
      <PixKeyCard {...settings} />
      <Controller
        control={control}
        name="pixKey"
        rules={rules}
        render={({ field, fieldState }) => (
          <TextField
            {...field}
            label={t('purchases.pix.key')}
            placeholder={t('purchases.pix.keyPlaceholder')}
            hint={t('purchases.pix.keyHint')}
            errorMessage={fieldState.error?.message}
            autoCapitalize="none"
            autoCorrect={false}
            maxLength={100}
            enterKeyHint="next"
            onSubmitEditing={() => setFocus('pixCity')}
          />
        )}
      />
      <Controller
        control={control}
        name="pixCity"
        rules={rules}
        render={({ field, fieldState }) => (
          <TextField
            {...field}
            label={t('purchases.pix.city')}
            hint={t('purchases.pix.cityHint')}
            errorMessage={fieldState.error?.message}
            autoCapitalize="words"
            textContentType="addressCity"
            maxLength={MAX_NAME_LENGTH}
            enterKeyHint="done"
            onSubmitEditing={() => saveSettings()}
          />
        )}
      />
      {settings.pixKey !== null && (
        <Button
          isCompact
          variant="danger"
          label={t('purchases.pix.remove')}
          isLoading={removal.isSubmitting}
          onPress={removal.submit}
        />
      )}
    </FormScreen>
  );
}
