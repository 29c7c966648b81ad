import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { useColors } from '@/hooks/useColors';
import type { Submission } from '@/hooks/useSubmit';

interface ActionRowProps extends ListRowProps {
  submission: Pick<Submission<never>, 'isSubmitting' | 'errorMessage'>;
}

/** A row that sends a request, with that request's progress and error. */
export function ActionRow({ submission, ...rowProps }: ActionRowProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const spinner = <ActivityIndicator aria-label={t('common.loading')} color={colors.textMuted} />;
  return (
    <View className={submission.errorMessage ? 'pb-3' : ''}>
      <ListRow {...rowProps} trailing={submission.isSubmitting ? spinner : undefined} />
      <Banner tone="danger" message={submission.errorMessage} />
    </View>
  );
}
