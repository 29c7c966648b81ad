import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Ticket } from '@/components/vouchers/Ticket';
import { useMembership } from '@/contexts/MembershipContext';
import { useFormatters } from '@/hooks/useFormatters';
import { describeValidity } from '../campaignTexts';
import type { Template } from './templateValues';

interface TemplateTicketProps {
  campaignName: string;
  valueCents: number;
  template: Template;
}

/** The voucher that `template` would issue. */
export function TemplateTicket({ campaignName, valueCents, template }: TemplateTicketProps): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { businessName } = useMembership();
  return (
    <Ticket
      businessName={businessName}
      campaignName={campaignName}
      category={template.category}
      color={template.color}
      valueCents={valueCents}
      balanceCents={valueCents}
      expiryText={describeValidity(t, formatters, template)}
    />
  );
}
