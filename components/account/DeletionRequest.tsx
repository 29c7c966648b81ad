import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import type { DialogContent } from '@/components/ui/Dialog';
import { FooterNote } from '@/components/ui/FooterNote';
import { Header } from '@/components/ui/Header';
import { ListRow } from '@/components/ui/ListRow';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { SkeletonRows, SkeletonTotal } from '@/components/ui/Skeleton';
import { SubmitStatus } from '@/components/ui/SubmitStatus';
import { useStore } from '@/contexts/RuntimeContext';
import { useConfirmedSubmit } from '@/hooks/useConfirmedSubmit';
import { useFormatters } from '@/hooks/useFormatters';
import { useQuery } from '@/hooks/useQuery';
import { getData } from '@/services/api/client';
import type { DeletionPreview } from '@/types/api';
import { BalanceAtRisk } from './BalanceAtRisk';
import { DataExportRow } from './DataExportRow';
import { DeletionConsequences } from './DeletionConsequences';

function OwnedBusinesses({ ownedBusinesses }: Pick<DeletionPreview, 'ownedBusinesses'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('deletion.ownedBusinesses', { count: ownedBusinesses.length })}>
      <RowGroup>
        {ownedBusinesses.map(({ id, name }) => (
          <ListRow
            key={id}
            icon="storefront-outline"
            title={name}
            subtitle={t('deletion.ownership.title')}
            onPress={() => router.push({ pathname: '/ownership', params: { businessId: id } })}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

function RequestButton({ preview }: { preview: DeletionPreview }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatInstantDate } = useFormatters();
  const store = useStore();
  const isBlocked = preview.ownedBusinesses.length > 0;

  const values = { amount: formatMoney(preview.balanceCents), date: formatInstantDate(preview.erasureDueAt) };
  const variant = preview.balanceCents > 0 ? 'withBalance' : 'withoutBalance';

  const getDialog = (): DialogContent => ({
    title: t('deletion.dialog.title'),
    message: t(`deletion.dialog.${variant}.message`, values),
    confirmLabel: t(`deletion.dialog.${variant}.confirm`, values),
    isDestructive: true,
  });
  const request = useConfirmedSubmit(getDialog, async ({ api }) => {
    store.setAccount(await api.POST('/me/deletion-request').then(getData));
  });

  return (
    <>
      {isBlocked ? (
        <FooterNote>{t('deletion.errorReasons.business_owned')}</FooterNote>
      ) : (
        <SubmitStatus errorMessage={request.errorMessage} />
      )}
      <Button
        variant="danger"
        label={t('deletion.requestButton')}
        isDisabled={isBlocked}
        isLoading={request.isSubmitting}
        onPress={request.submit}
      />
    </>
  );
}

/** What a deletion would do and what blocks it, before the request. */
export function DeletionRequest(): ReactElement {
  const { t } = useTranslation();
  const { formatInstantDate } = useFormatters();
  const query = useQuery({
    key: 'deletionPreview',
    fetch: (api) => api.GET('/me/deletion-preview').then(getData),
  });

  return (
    <Screen
      header={<Header title={t('deletion.title')} />}
      footer={query.data && <RequestButton preview={query.data} />}
      onRefresh={query.refresh}
    >
      <QueryContent
        query={query}
        skeleton={
          <>
            <SkeletonTotal />
            <SkeletonRows rowCount={3} />
          </>
        }
      >
        {(preview) => (
          <>
            <AppText size="sm" color="textMuted">
              {t('deletion.introduction', { date: formatInstantDate(preview.erasureDueAt) })}
            </AppText>
            {preview.ownedBusinesses.length > 0 && <OwnedBusinesses {...preview} />}
            {preview.balanceCents > 0 && <BalanceAtRisk label={t('deletion.balanceLost')} {...preview} />}
            <DeletionConsequences date={formatInstantDate(preview.erasureDueAt)} />
            <RowGroup>
              <DataExportRow />
            </RowGroup>
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
