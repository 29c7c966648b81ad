import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { EmailField } from '@/components/ui/EmailField';
import { Header } from '@/components/ui/Header';
import { FormScreen } from '@/components/ui/Screen';
import { SubmitStatus } from '@/components/ui/SubmitStatus';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import type { NewInvitationInput, TeamMember } from '@/types/api';
import { normalizeEmail } from '@/utils/email';
import { navigateBack } from '@/utils/navigation';
import { MemberActions } from './MemberActions';
import { MemberSummary } from './MemberSummary';
import { PermissionsField } from './PermissionsField';

/** Without `member` it invites a new address. A revoked member is invited again. */
export function MemberForm({ member }: { member?: TeamMember }): ReactElement {
  const { t } = useTranslation();
  const form = useForm<NewInvitationInput>({
    values: member ? { email: member.email, permissions: [...member.permissions].sort() } : undefined,
    defaultValues: { email: '', permissions: ['validate'] },
    resetOptions: { keepDirtyValues: true },
  });
  const { leaveScreen } = useDiscardGuard(form.formState.isDirty);
  const isOnTeam = member !== undefined && member.status !== 'revoked';
  const invitationLabel = member ? t('members.invite.again') : t('members.invite.submit');

  const closeEditor = (): void => leaveScreen(navigateBack);

  const saving = useFormSubmit(form, async ({ api }, { email, permissions }) => {
    if (isOnTeam)
      await api.PATCH('/members/{id}', { params: { path: { id: member.id } }, body: { permissions } });
    else await api.POST('/members', { body: { email: normalizeEmail(email), permissions } });
    closeEditor();
  });

  return (
    <FormScreen
      header={<Header navigation="close" title={member ? t('members.member') : t('members.invite.title')} />}
      footer={
        <>
          <SubmitStatus errorMessage={saving.errorMessage} />
          <Button
            label={isOnTeam ? t('common.save') : invitationLabel}
            isLoading={saving.isSubmitting}
            onPress={saving.submit}
          />
        </>
      }
    >
      {member ? (
        <MemberSummary member={member} />
      ) : (
        <EmailField
          control={form.control}
          name="email"
          label={t('members.invite.email')}
          placeholder={t('members.invite.emailPlaceholder')}
          hint={t('members.invite.emailHint')}
        />
      )}
      <Controller
        control={form.control}
        name="permissions"
        render={({ field }) => <PermissionsField value={field.value} onChange={field.onChange} />}
      />
      {isOnTeam && <MemberActions member={member} onRevoked={closeEditor} />}
    </FormScreen>
  );
}
