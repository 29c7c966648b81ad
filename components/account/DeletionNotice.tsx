import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { useDeletionWithdrawal } from '@/hooks/account/useDeletionWithdrawal';
import { useAccount } from '@/hooks/useAccount';
import { useFormatters } from '@/hooks/useFormatters';

/** Shown for as long as a deletion request is pending, wherever it was made. */
export function DeletionNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { formatInstantDate } = useFormatters();
  const erasureDueAt = useAccount()?.user.erasureDueAt;
  const withdrawal = useDeletionWithdrawal();
  if (!erasureDueAt) return null;

  return (
    <Card className="px-4 pb-4 pt-1">
      <ListRow
        icon="hourglass-outline"
        tone="danger"
        title={t('deletion.pending.title')}
        subtitle={t('deletion.pending.message', { date: formatInstantDate(erasureDueAt) })}
      />
      <View className="gap-2.5">
        <Banner tone="danger" message={withdrawal.errorMessage} />
        <Button
          isCompact
          label={t('deletion.pending.withdraw')}
          isLoading={withdrawal.isSubmitting}
          onPress={withdrawal.submit}
        />
      </View>
    </Card>
  );
}
