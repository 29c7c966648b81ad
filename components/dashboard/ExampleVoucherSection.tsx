import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '@/components/ui/Section';
import { Ticket } from '@/components/vouchers/Ticket';
import { VOUCHER_COLORS } from '@/constants/tokens';
import { useMembership } from '@/contexts/MembershipContext';

const EXAMPLE_VALUE_CENTS = 5000;

/** A ticket with the business's name, for an owner who has not seen one yet. */
export function ExampleVoucherSection(): ReactElement {
  const { t } = useTranslation();
  const { businessName } = useMembership();
  return (
    <Section title={t('dashboard.firstRun.example')}>
      <Ticket
        businessName={businessName}
        campaignName={t('dashboard.firstRun.exampleCampaign')}
        category="gift"
        color={VOUCHER_COLORS.teal}
        valueCents={EXAMPLE_VALUE_CENTS}
        balanceCents={EXAMPLE_VALUE_CENTS}
        expiryText={t('vouchers.expiry.none')}
      />
    </Section>
  );
}
