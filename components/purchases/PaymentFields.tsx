import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RowGroup } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { FilterChips } from '@/components/ui/FilterChips';
import { ListRow } from '@/components/ui/ListRow';
import { OptionRow } from '@/components/ui/OptionRow';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useHasPermission } from '@/contexts/MembershipContext';
import type { PaymentOptions, TenderType } from '@/types/api';
import { PixKeyPrompt } from './PixKeyPrompt';
import type { PurchaseValues } from './purchaseValues';

const TENDER_TYPES: TenderType[] = ['pix', 'card', 'cash'];

interface PaymentFieldsProps {
  control: Control<PurchaseValues>;
  /** While they load, every method is offered, and the server refuses one that is unavailable. */
  options: PaymentOptions | undefined;
}

export function PaymentFields({ control, options }: PaymentFieldsProps): ReactElement {
  const { t } = useTranslation();
  const isOwner = useHasPermission('owner');
  const method = useController({ control, name: 'method' }).field;
  const tenderType = useController({ control, name: 'tenderType' }).field;
  const isConfirmed = useController({ control, name: 'isConfirmed' }).field;
  const isManual = method.value === 'manual';
  const needsPixKey = tenderType.value === 'pix' && !isConfirmed.value && options?.isPixAvailable === false;
  const linkRow = { icon: 'link-outline', title: t('purchases.form.link') } as const;

  return (
    <>
      <Field label={t('purchases.form.payment')}>
        <RowGroup>
          {options?.isLinkAvailable === false ? (
            <ListRow {...linkRow} tone="neutral" subtitle={t('purchases.form.linkUnavailable')} />
          ) : (
            <OptionRow
              {...linkRow}
              subtitle={t('purchases.form.linkHint')}
              isSelected={!isManual}
              onSelect={() => method.onChange('link')}
            />
          )}
          <View>
            <OptionRow
              icon="storefront-outline"
              title={t('purchases.form.counter')}
              subtitle={t('purchases.form.counterHint')}
              isSelected={isManual}
              onSelect={() => method.onChange('manual')}
            />
            {isManual && (
              <View className="px-1 pb-3">
                <FilterChips
                  options={TENDER_TYPES.map((value) => ({ value, label: t(`purchases.methods.${value}`) }))}
                  value={tenderType.value}
                  onChange={tenderType.onChange}
                />
              </View>
            )}
          </View>
          {isManual && isOwner && (
            <SwitchRow
              icon="checkmark-done-outline"
              title={t('purchases.form.isReceived')}
              subtitle={t('purchases.form.isReceivedHint')}
              value={isConfirmed.value}
              onChange={isConfirmed.onChange}
            />
          )}
        </RowGroup>
      </Field>
      {isManual && needsPixKey && <PixKeyPrompt />}
    </>
  );
}
