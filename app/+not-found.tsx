import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useAccount } from '@/hooks/useAccount';

export default function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  const startPath = useAccount() ? '/' : '/sign-in';
  return (
    <Screen>
      <EmptyState
        icon="compass-outline"
        title={t('common.notFound.title')}
        message={t('common.notFound.message')}
        action={{ label: t('common.notFound.action'), onPress: () => router.replace(startPath) }}
      />
    </Screen>
  );
}
