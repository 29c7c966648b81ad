import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useMembership } from '@/contexts/MembershipContext';

const OWNER_LINKS = [
  { key: 'members', icon: 'people-outline', href: '/business/members' },
  { key: 'settings', icon: 'storefront-outline', href: '/business/settings' },
  { key: 'pix', icon: 'qr-code-outline', href: '/business/pix' },
] as const;

/** The owner's links for the active business. */
export function BusinessSection(): ReactElement | null {
  const { t } = useTranslation();
  const { businessId, businessName, role } = useMembership();
  if (role !== 'owner') return null;

  return (
    <Section title={businessName}>
      <RowGroup>
        {OWNER_LINKS.map(({ key, icon, href }) => (
          <ListRow
            key={key}
            icon={icon}
            title={t(`account.business.${key}`)}
            subtitle={t(`account.business.${key}Hint`)}
            onPress={() => router.push(href)}
          />
        ))}
        <ListRow
          icon="key-outline"
          title={t('deletion.ownership.title')}
          onPress={() => router.push({ pathname: '/ownership', params: { businessId } })}
        />
      </RowGroup>
    </Section>
  );
}
