import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import type { DialogContent } from '@/components/ui/Dialog';
import { useConfirmedSubmit } from '@/hooks/useConfirmedSubmit';
import { useSubmit } from '@/hooks/useSubmit';
import type { TeamMember } from '@/types/api';

/** Resending and revoking, for a member who is invited or active. */
export function MemberActions({
  member,
  onRevoked,
}: {
  member: TeamMember;
  onRevoked(): void;
}): ReactElement {
  const { t } = useTranslation();
  const [isResent, setIsResent] = useState(false);
  const params = { path: { id: member.id } };
  const revocationTexts = member.status === 'invited' ? 'members.withdraw' : 'members.remove';

  const resending = useSubmit(async ({ api }) => {
    setIsResent(false);
    await api.POST('/members/{id}/resend', { params });
    setIsResent(true);
  });

  const getDialog = (): DialogContent => ({
    title: t(`${revocationTexts}.title`),
    message: t(`${revocationTexts}.message`, { name: member.displayName ?? member.email }),
    confirmLabel: t(`${revocationTexts}.confirm`),
    cancelLabel: t(`${revocationTexts}.keep`),
    isDestructive: true,
  });
  const revocation = useConfirmedSubmit(getDialog, async ({ api }) => {
    await api.POST('/members/{id}/revoke', { params });
    onRevoked();
  });

  return (
    <View className="gap-2.5">
      <Banner tone="danger" message={revocation.errorMessage ?? resending.errorMessage} />
      {isResent && <Banner tone="success" message={t('members.resent')} />}
      {member.status === 'invited' && (
        <Button
          variant="secondary"
          isCompact
          icon="paper-plane-outline"
          label={t('members.resend')}
          isLoading={resending.isSubmitting}
          onPress={resending.submit}
        />
      )}
      <Button
        variant="danger"
        isCompact
        icon="person-remove-outline"
        label={t(`${revocationTexts}.action`)}
        isLoading={revocation.isSubmitting}
        onPress={revocation.submit}
      />
    </View>
  );
}
