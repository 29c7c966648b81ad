import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateField } from '@/components/ui/DateField';
import type { CampaignValues } from './campaignValues';

/** The first and the last day on which the campaign issues. */
export function PeriodFields(): ReactElement {
  const { t } = useTranslation();
  const start = useController<CampaignValues, 'startsAt'>({ name: 'startsAt', rules: { deps: 'endsAt' } });
  const end = useController<CampaignValues, 'endsAt'>({
    name: 'endsAt',
    rules: {
      validate: (endsAt, { startsAt }) =>
        endsAt === null ||
        startsAt === null ||
        startsAt <= endsAt ||
        t('campaigns.errorReasons.ends_before_start'),
    },
  });

  return (
    <>
      <DateField
        label={t('campaigns.startsAt')}
        placeholder={t('common.today')}
        value={start.field.value}
        onChange={start.field.onChange}
      />
      <DateField
        label={t('campaigns.endsAt')}
        placeholder={t('campaigns.noEnd')}
        hint={t('campaigns.form.endsAtHint')}
        errorMessage={end.fieldState.error?.message}
        minimumDate={start.field.value ?? undefined}
        value={end.field.value}
        onChange={end.field.onChange}
        onClear={() => end.field.onChange(null)}
      />
    </>
  );
}
