import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { RowGroup } from '@/components/ui/Card';
import { useFormatters } from '@/hooks/useFormatters';
import type { Statement } from '@/types/api';

const OPERATORS = { add: '+', subtract: '−', equals: '=' };

interface Term {
  name: 'opening' | 'issued' | 'redeemed' | 'reversed' | 'cancelled' | 'remainder' | 'expired' | 'closing';
  cents: number;
  operator?: keyof typeof OPERATORS;
}

function listTerms(statement: Statement): Term[] {
  const { unusedRemainderCents } = statement;
  const terms: Term[] = [
    { name: 'opening', cents: statement.openingBalanceCents },
    { name: 'issued', cents: statement.issuedCents, operator: 'add' },
    { name: 'redeemed', cents: statement.redeemedCents, operator: 'subtract' },
    { name: 'reversed', cents: statement.reversedCents, operator: 'add' },
    { name: 'cancelled', cents: statement.cancelledCents - unusedRemainderCents, operator: 'subtract' },
    { name: 'remainder', cents: unusedRemainderCents, operator: 'subtract' },
    { name: 'expired', cents: statement.expiredCents, operator: 'subtract' },
    { name: 'closing', cents: statement.closingBalanceCents, operator: 'equals' },
  ];
  return terms.filter(({ name, cents }) => name !== 'remainder' || cents > 0);
}

function TermRow({ name, cents, operator }: Term): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const isBalance = name === 'opening' || name === 'closing';
  return (
    <View accessible className="min-h-11 flex-row items-center gap-2.5 py-2">
      <View
        className={`size-6 items-center justify-center rounded-full ${operator === 'equals' ? 'bg-primary' : operator ? 'bg-surface-muted' : ''}`}
      >
        <AppText
          size="sm"
          weight="semibold"
          color={operator === 'equals' ? 'onPrimary' : 'text'}
          allowFontScaling={false}
        >
          {operator && OPERATORS[operator]}
        </AppText>
      </View>
      <AppText size="sm" weight={isBalance ? 'semibold' : 'regular'} className="flex-1">
        {t(`reports.terms.${name}`)}
      </AppText>
      <AppText
        size="sm"
        weight={isBalance ? 'bold' : 'medium'}
        color={cents === 0 && !isBalance ? 'textMuted' : 'text'}
      >
        {formatMoney(cents)}
      </AppText>
    </View>
  );
}

/** The equation from opening to closing balance, one term a row. */
export function StatementCard({ statement }: { statement: Statement }): ReactElement {
  return (
    <RowGroup>
      {listTerms(statement).map((term) => (
        <TermRow key={term.name} {...term} />
      ))}
    </RowGroup>
  );
}
