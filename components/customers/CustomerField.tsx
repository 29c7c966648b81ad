import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import type { FieldProps } from '@/components/ui/Field';
import { OptionRow } from '@/components/ui/OptionRow';
import { Skeleton, SkeletonRows } from '@/components/ui/Skeleton';
import { EMAIL_INPUT_PROPS, TextField } from '@/components/ui/TextField';
import { useCustomerLookup, type CustomerLookup } from '@/hooks/customers/useCustomerLookup';
import { hasErrorCode } from '@/services/api/errors';
import { getErrorMessage } from '@/translation/getErrorMessage';
import type { CustomerMatch } from '@/types/api';
import type { CustomerEntry } from './customerEntry';

interface CustomerFieldProps extends Partial<Omit<FieldProps, 'hint'>> {
  value: CustomerEntry;
  onChange(entry: CustomerEntry): void;
  onBlur?(): void;
  ref?: Ref<TextInput>;
}

/** Only informs: an address needs no account, so a failed lookup shows nothing. */
function EmailResult({ matches }: Pick<CustomerLookup, 'matches'>): ReactElement | null {
  const { t } = useTranslation();
  if (!matches) return null;
  const [match] = matches;
  return match ? (
    <Banner tone="success" message={t('issue.customer.hasAccount', { name: match.displayName })} />
  ) : (
    <Banner icon="mail-outline" message={t('issue.customer.noAccount')} />
  );
}

function MatchRow({
  match: { displayName, maskedEmail },
  ...selectionProps
}: {
  match: CustomerMatch;
  isSelected: boolean;
  onSelect(): void;
}): ReactElement {
  return (
    <OptionRow
      {...selectionProps}
      leading={<Avatar name={displayName} size={36} />}
      title={displayName}
      subtitle={displayName === maskedEmail ? undefined : maskedEmail}
    />
  );
}

function PhoneResult({
  lookup: { matches, error, retry },
  selectedId,
  onSelect,
}: {
  lookup: CustomerLookup;
  selectedId: string | undefined;
  onSelect(match: CustomerMatch): void;
}): ReactElement {
  const { t } = useTranslation();
  if (matches?.length === 0) return <Banner message={t('issue.customer.noMatch')} />;
  if (matches) {
    return (
      <View role="radiogroup" aria-label={t('issue.customer.pickMatch')} className="gap-2">
        <AppText size="xs" color="textMuted">
          {t('issue.customer.pickMatch')}
        </AppText>
        <RowGroup>
          {matches.map((match) => (
            <MatchRow
              key={match.id}
              match={match}
              isSelected={match.id === selectedId}
              onSelect={() => onSelect(match)}
            />
          ))}
        </RowGroup>
      </View>
    );
  }
  if (error !== undefined) {
    return (
      <>
        <Banner tone="danger" message={getErrorMessage(t, error)} />
        <Button isCompact variant="text" label={t('common.retry')} onPress={retry} />
      </>
    );
  }
  return (
    <Skeleton>
      <SkeletonRows rowCount={1} />
    </Skeleton>
  );
}

/** Takes an e-mail address or a phone. Phones are not verified, so even a sole match must be picked. */
export function CustomerField({
  value,
  onChange,
  onBlur,
  ref,
  label,
  errorMessage,
}: CustomerFieldProps): ReactElement {
  const { t } = useTranslation();
  const lookup = useCustomerLookup(value.text);
  const refusalMessage = hasErrorCode(lookup.error, 'invalid_request')
    ? getErrorMessage(t, lookup.error)
    : undefined;

  return (
    <View className="gap-2">
      <TextField
        {...EMAIL_INPUT_PROPS}
        ref={ref}
        label={label ?? t('issue.customer.label')}
        placeholder={t('issue.customer.placeholder')}

        errorMessage={refusalMessage ?? errorMessage}
        // Autofill would offer the cashier's own address.
        autoComplete="off"
        value={value.text}
        onChange={(text) => onChange({ text, match: null })}
        onBlur={onBlur}
      />
      {value.match && value.text === '' && (
        <RowGroup>
          <MatchRow match={value.match} isSelected onSelect={() => onChange({ ...value, match: null })} />
        </RowGroup>
      )}
      {lookup.contactType === 'email' && <EmailResult matches={lookup.matches} />}
      {lookup.contactType === 'phone' && !refusalMessage && (
        <PhoneResult
          lookup={lookup}
          selectedId={value.match?.id}
          onSelect={(match) => onChange({ ...value, match })}
        />
      )}
    </View>
  );
}
