import { Children, Fragment, isValidElement, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';
import { CARD_SHADOW } from '@/constants/tokens';

export function Card({ children, className = '' }: PropsWithChildren<{ className?: string }>): ReactElement {
  return (
    <View className={`rounded-card bg-surface ${className}`} style={CARD_SHADOW}>
      {children}
    </View>
  );
}

/** A card of rows, with a divider between each two. */
export function RowGroup({ children }: PropsWithChildren): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card className="px-4">
      {rows.map((row, rowIndex) => (
        <Fragment key={row.key}>
          {rowIndex > 0 && <View className="h-px bg-divider" />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

/** One row of a virtualized list that looks like a `RowGroup`. */
export function RowGroupItem({
  isFirst,
  isLast,
  children,
}: PropsWithChildren<{ isFirst: boolean; isLast: boolean }>): ReactElement {
  return (
    <View className={`bg-surface px-4 ${isFirst ? 'rounded-t-card' : ''} ${isLast ? 'rounded-b-card' : ''}`}>
      {!isFirst && <View className="h-px bg-divider" />}
      {children}
    </View>
  );
}
