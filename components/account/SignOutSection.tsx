import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { useConfirm } from '@/contexts/DialogContext';
import { useStore } from '@/contexts/RuntimeContext';
import { useSubmit } from '@/hooks/useSubmit';
import { ActionRow } from './ActionRow';

export function SignOutSection(): ReactElement {
  const { t } = useTranslation();
  const store = useStore();
  const confirm = useConfirm();

  const signOutEverywhere = useSubmit(async ({ api }) => {
    await api.POST('/auth/sign-out-everywhere');
    store.clearSession();
  });

  function confirmSignOut(scope: 'here' | 'everywhere'): Promise<boolean> {
    const hasPendingDebit = Object.values(store.pendingDebit.debits$.peek()).some(Boolean);
    const message = t(`account.signOut.${scope}.message`);
    return confirm({
      title: t(`account.signOut.${scope}.question`),
      message: hasPendingDebit ? `${t('account.signOut.pendingDebit')}\n\n${message}` : message,
      confirmLabel: t(`account.signOut.${scope}.confirm`),
    });
  }

  return (
    <RowGroup>
      <ListRow
        icon="log-out-outline"
        tone="neutral"
        title={t('account.signOut.here.title')}
        onPress={async () => {
          if (await confirmSignOut('here')) store.signOut();
        }}
      />
      <ActionRow
        icon="phone-portrait-outline"
        tone="neutral"
        title={t('account.signOut.everywhere.title')}
        subtitle={t('account.signOut.everywhere.hint')}
        submission={signOutEverywhere}
        onPress={async () => {
          if (await confirmSignOut('everywhere')) await signOutEverywhere.submit();
        }}
      />
    </RowGroup>
  );
}
