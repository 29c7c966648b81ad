import type { Campaign, NewCampaignInput } from '@/types/api';
import {
  convertToTemplate,
  convertToTemplateValues,
  DEFAULT_TEMPLATE,
  type TemplateValues,
} from './template/templateValues';

export interface CampaignValues extends TemplateValues {
  name: string;
  defaultValueCents: number | null;
  /** Null leaves the day to the server, which knows today in the business's time zone. */
  startsAt: string | null;
  endsAt: string | null;
}

export const NEW_CAMPAIGN_VALUES: CampaignValues = {
  ...convertToTemplateValues(DEFAULT_TEMPLATE),
  name: '',
  defaultValueCents: null,
  startsAt: null,
  endsAt: null,
};

export function convertToCampaignValues(campaign: Campaign): CampaignValues {
  const { name, defaultValueCents, startsAt, endsAt } = campaign;
  return { ...convertToTemplateValues(campaign), name, defaultValueCents, startsAt, endsAt };
}

export function convertToCampaignBody(values: CampaignValues): NewCampaignInput {
  return {
    ...convertToTemplate(values),
    name: values.name.trim(),
    defaultValueCents: values.defaultValueCents ?? 0,
    startsAt: values.startsAt ?? undefined,
    endsAt: values.endsAt,
  };
}
