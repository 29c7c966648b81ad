import {
  convertToTemplate,
  convertToTemplateValues,
  DEFAULT_TEMPLATE,
  type Template,
  type TemplateValues,
} from '@/components/campaigns/template/templateValues';
import {
  createCustomerEntry,
  describeCustomerEntry,
  getCustomerReference,
  type CustomerEntry,
} from '@/components/customers/customerEntry';
import type { IssuableCampaign, NewVoucherInput, Purchase } from '@/types/api';

export interface IssueValues extends TemplateValues {
  campaignId: string | null;
  customer: CustomerEntry;
  /** `default` follows the selected campaign until the issuer types a value. */
  valueCents: number | null | 'default';
  purchaseId: string | null;
  /** The `TemplateValues` apply only while this is true. */
  isCustomized: boolean;
}

/** What the issuer confirms. It is a snapshot, so a refresh of the campaigns cannot change it. */
export interface IssueDraft {
  body: NewVoucherInput & { valueCents: number };
  campaignName: string;
  customerText: string;
  template: Template;
}

interface IssueParams {
  campaignId?: string;
  purchaseId?: string;
}

/** What a cancelled voucher of the purchase has already spent is not given again. */
function getUndeliveredCents({ autoIssue, amountCents, spentCents }: Purchase): number | null {
  const cents = (autoIssue?.valueCents ?? amountCents) - spentCents;
  return cents > 0 ? cents : null;
}

export function createIssueValues({ campaignId, purchaseId }: IssueParams, purchase?: Purchase): IssueValues {
  const autoIssue = purchase?.autoIssue;
  // A voucher that is being replaced may have gone to a mistyped address.
  const recipient = purchase?.voucherId ? null : (autoIssue?.recipient ?? purchase?.customer);
  return {
    ...convertToTemplateValues(DEFAULT_TEMPLATE),
    campaignId: campaignId ?? autoIssue?.campaignId ?? null,
    customer: createCustomerEntry(recipient),
    valueCents: purchase ? getUndeliveredCents(purchase) : 'default',
    purchaseId: purchaseId ?? null,
    isCustomized: false,
  };
}

export function resolveValueCents(
  valueCents: IssueValues['valueCents'],
  campaign: IssuableCampaign | undefined,
): number | null {
  return valueCents === 'default' ? (campaign?.defaultValueCents ?? null) : valueCents;
}

export function resolveTemplate(values: IssueValues, campaign: IssuableCampaign): Template {
  return values.isCustomized ? convertToTemplate(values) : campaign;
}

export function createIssueDraft(values: IssueValues, campaign: IssuableCampaign): IssueDraft {
  const template = resolveTemplate(values, campaign);
  return {
    body: {
      campaignId: campaign.id,
      ...getCustomerReference(values.customer),
      valueCents: resolveValueCents(values.valueCents, campaign) ?? 0,
      purchaseId: values.purchaseId ?? undefined,
      ...(values.isCustomized && template),
    },
    campaignName: campaign.name,
    customerText: describeCustomerEntry(values.customer),
    template,
  };
}
