import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import type { Tone } from '@/components/ui/tones';
import type { Campaign } from '@/types/api';
import { getCampaignPhase, type CampaignPhase } from './campaignPhase';

const PHASE_TONES: Record<CampaignPhase, Tone> = {
  draft: 'primary',
  scheduled: 'primary',
  active: 'success',
  ended: 'neutral',
  closed: 'neutral',
};

export function CampaignBadge({ campaign }: { campaign: Campaign }): ReactElement {
  const { t } = useTranslation();
  const phase = getCampaignPhase(campaign);
  return <Badge label={t(`campaigns.phases.${phase}`)} tone={PHASE_TONES[phase]} />;
}
