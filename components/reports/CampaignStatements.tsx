import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CampaignTile } from '@/components/campaigns/CampaignTile';
import { RowGroup } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { useFormatters } from '@/hooks/useFormatters';
import type { CampaignStatement } from '@/types/api';
import { StatementCard } from './StatementCard';

const INITIAL_ROW_COUNT = 5;

/** Each campaign's closing balance. A row opens the campaign's whole equation. */
export function CampaignStatements({ statements }: { statements: CampaignStatement[] }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const [isExpanded, setIsExpanded] = useState(false);
  const [openCampaignId, setOpenCampaignId] = useState<string | null>(null);
  const openStatement = statements.find(({ campaignId }) => campaignId === openCampaignId);
  const shownStatements = isExpanded ? statements : statements.slice(0, INITIAL_ROW_COUNT);
  const expandAction = { label: t('common.seeAll'), onPress: () => setIsExpanded(true) };

  return (
    <Section
      title={t('reports.byCampaign')}
      action={shownStatements.length < statements.length ? expandAction : undefined}
    >
      <RowGroup>
        {shownStatements.map((statement) => (
          <ListRow
            key={statement.campaignId}
            leading={<CampaignTile campaign={statement} />}
            title={statement.name}
            subtitle={t('reports.campaignSummary', {
              count: statement.issuedCount,
              amount: formatMoney(statement.closingBalanceCents),
            })}
            onPress={() => setOpenCampaignId(statement.campaignId)}
          />
        ))}
      </RowGroup>
      {openStatement && (
        <Sheet title={openStatement.name} onClose={() => setOpenCampaignId(null)}>
          <StatementCard statement={openStatement} />
        </Sheet>
      )}
    </Section>
  );
}
