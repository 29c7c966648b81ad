import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Field } from '@/components/ui/Field';
import { IconTile } from '@/components/ui/IconTile';
import { useServices } from '@/contexts/RuntimeContext';
import type { PickedFile } from '@/services/types';

const MAX_FILE_BYTE_COUNT = 2 * 1024 * 1024;

interface FileFieldProps {
  value: PickedFile | null;
  onChange(file: PickedFile): void;
  errorMessage: string | undefined;
}

export function FileField({ value, onChange, errorMessage }: FileFieldProps): ReactElement {
  const { t } = useTranslation();
  const { files } = useServices();
  const [hasReadFailed, setHasReadFailed] = useState(false);
  const shownError = hasReadFailed ? t('imports.file.unreadable') : errorMessage;

  async function pickFile(): Promise<void> {
    setHasReadFailed(false);
    try {
      const file = await files.pickFile(MAX_FILE_BYTE_COUNT);
      if (file) onChange(file);
    } catch {
      setHasReadFailed(true);
    }
  }

  return (
    <Field label={t('imports.file.label')} errorMessage={shownError}>
      <Pressable
        role="button"
        onPress={pickFile}
        className={`items-center gap-1 rounded-card border border-dashed bg-surface px-4 py-5 active:opacity-70 ${shownError ? 'border-danger' : 'border-input-border'}`}
      >
        <IconTile name={value ? 'document-text-outline' : 'cloud-upload-outline'} />
        <AppText weight="semibold" numberOfLines={2} className="mt-1 max-w-full text-center">
          {value?.name ?? t('imports.file.choose')}
        </AppText>
        <AppText size="xs" color="textMuted" className="text-center">
          {t(value ? 'imports.file.replace' : 'imports.file.limits')}
        </AppText>
      </Pressable>
    </Field>
  );
}
