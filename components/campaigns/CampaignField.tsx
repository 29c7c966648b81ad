import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import type { FieldProps } from '@/components/ui/Field';
import { OptionGroup, OptionRow } from '@/components/ui/OptionRow';
import { QueryContent } from '@/components/ui/QueryContent';
import { SelectField } from '@/components/ui/SelectField';
import { Sheet } from '@/components/ui/Sheet';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { useFormatters } from '@/hooks/useFormatters';
import type { Query } from '@/hooks/useQuery';
import type { IssuableCampaign } from '@/types/api';
import { summarizeCampaign } from './campaignTexts';
import { CampaignTile } from './CampaignTile';

interface CampaignFieldProps extends Omit<FieldProps, 'label'> {
  /** From `useIssuableCampaigns`. */
  query: Query<IssuableCampaign[]>;
  value: IssuableCampaign | undefined;
  onChange(campaign: IssuableCampaign): void;
}

/** Picks one of the campaigns that can issue today. */
export function CampaignField({ query, value, onChange, ...fieldProps }: CampaignFieldProps): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const [isOpen, setIsOpen] = useState(false);

  function renderOptions(campaigns: IssuableCampaign[]): ReactElement {
    if (campaigns.length === 0) {
      return (
        <EmptyState
          icon="megaphone-outline"
          title={t('campaigns.field.empty')}
          message={t('campaigns.field.emptyHint')}
        />
      );
    }
    return (
      <OptionGroup label={t('campaigns.field.label')}>
        {campaigns.map((campaign) => (
          <OptionRow
            key={campaign.id}
            leading={<CampaignTile campaign={campaign} />}
            title={campaign.name}
            subtitle={summarizeCampaign(t, formatters, campaign)}
            isSelected={campaign.id === value?.id}
            onSelect={() => {
              setIsOpen(false);
              if (campaign.id !== value?.id) onChange(campaign);
            }}
          />
        ))}
      </OptionGroup>
    );
  }

  return (
    <>
      <SelectField
        {...fieldProps}
        label={t('campaigns.field.label')}
        placeholder={t('campaigns.field.placeholder')}
        valueText={value?.name}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('campaigns.field.placeholder')} onClose={() => setIsOpen(false)}>
          <QueryContent query={query} skeleton={<SkeletonRows rowCount={3} />}>
            {renderOptions}
          </QueryContent>
        </Sheet>
      )}
    </>
  );
}
