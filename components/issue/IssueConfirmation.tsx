import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { describeValidity } from '@/components/campaigns/campaignTexts';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { FooterNote } from '@/components/ui/FooterNote';
import { Sheet } from '@/components/ui/Sheet';
import { SubmitStatus } from '@/components/ui/SubmitStatus';
import { summarizeRules } from '@/components/vouchers/voucherTexts';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { Submission } from '@/hooks/useSubmit';
import { isOutcomeUnknown } from '@/services/api/errors';
import type { IssueDraft } from './issueValues';

interface IssueConfirmationProps {
  draft: IssueDraft;
  submission: Submission<IssueDraft>;
  onClose(): void;
}

export function IssueConfirmation({ draft, submission, onClose }: IssueConfirmationProps): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const isOnline = useIsOnline();
  const { body, template } = draft;
  const amount = formatters.formatMoney(body.valueCents);
  const rulePhrases = summarizeRules(t, formatters, { ...template.rules, expiresAt: null });

  return (
    <Sheet title={t('issue.confirmation.title')} onClose={onClose}>
      <View accessible className="items-center">
        <AppText size="2xl" weight="bold">
          {amount}
        </AppText>
        <AppText size="sm" weight="medium" color="textMuted" className="max-w-full text-center">
          {t('issue.confirmation.recipient', { customer: draft.customerText })}
        </AppText>
      </View>
      <RowGroup>
        <DetailRow label={t('campaigns.field.label')} value={draft.campaignName} />
        <DetailRow
          label={t('issue.confirmation.validity')}
          value={describeValidity(t, formatters, template)}
        />
        {rulePhrases.length > 0 && (
          <DetailRow label={t('issue.confirmation.rules')} value={rulePhrases.join(' · ')} />
        )}
        {!template.presentationAllowed && (
          <DetailRow label={t('issue.confirmation.status')} value={t('vouchers.status.restricted')} />
        )}
        {body.purchaseId !== undefined && (
          <DetailRow label={t('issue.confirmation.purchase')} value={t('issue.confirmation.linked')} />
        )}
      </RowGroup>
      <SubmitStatus errorMessage={submission.errorMessage} />
      {submission.error !== undefined && isOutcomeUnknown(submission.error) && (
        <FooterNote>{t('issue.confirmation.outcomeUnknown')}</FooterNote>
      )}
      <Button
        label={t('issue.confirmation.submit', { amount })}
        isDisabled={!isOnline}
        isLoading={submission.isSubmitting}
        onPress={() => submission.submit(draft)}
      />
    </Sheet>
  );
}
