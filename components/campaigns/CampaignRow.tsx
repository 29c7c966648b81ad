import type { ReactElement } from 'react';
import type { Campaign } from '@/types/api';

/** A campaign with its totals, which opens the campaign. */
export function CampaignRow(_props: { campaign: Campaign }): ReactElement | null {
  return null;
}
