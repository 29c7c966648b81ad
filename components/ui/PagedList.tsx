import { LegendList } from '@legendapp/list/react-native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { SCREEN_PADDING, TAB_BAR_CLEARANCE } from '@/constants/tokens';
import { useColors } from '@/hooks/useColors';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';
import type { Page, PagedQuery } from '@/hooks/usePagedList';
import { useRefreshControl } from '@/hooks/useRefreshControl';
import { Button } from './Button';
import { RowGroupItem } from './Card';
import { QueryPlaceholder } from './QueryContent';
import { Section } from './Section';
import { SkeletonRows } from './Skeleton';
import { StaleDataBanner } from './StaleDataBanner';

interface PagedListProps<Item> {
  query: Pick<PagedQuery<Page<Item>>, 'data' | 'error' | 'updatedAt' | 'refresh' | 'loadNextPage'>;
  renderItem(item: Item): ReactElement;
  /** `rows` share one card; `cards` stand apart. */
  layout?: 'rows' | 'cards';
  /** Consecutive `rows` with the same title share a card under that heading. */
  getSectionTitle?(item: Item): string;
  /** Scrolls with the list. */
  header?: ReactNode;
  emptyState: ReactElement;
  skeleton?: ReactNode;
}

const ESTIMATED_ITEM_HEIGHTS = { rows: 64, cards: 180 };

/** A virtualized list with all its states, pull to refresh and further pages. Goes in a `ListScreen`. */
export function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  layout = 'rows',
  getSectionTitle,
  header,
  emptyState,
  skeleton = <SkeletonRows />,
}: PagedListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const isShortScreen = useIsShortScreen();
  const refreshControl = useRefreshControl(query.refresh);
  const items = query.data?.items ?? [];

  function renderRow(item: Item, index: number): ReactElement {
    const title = getSectionTitle?.(item);
    const isInSameSection = (otherItem: Item | undefined): boolean =>
      otherItem !== undefined && getSectionTitle?.(otherItem) === title;
    const isFirst = !isInSameSection(items[index - 1]);
    const row = (
      <RowGroupItem isFirst={isFirst} isLast={!isInSameSection(items[index + 1])}>
        {renderItem(item)}
      </RowGroupItem>
    );
    if (!isFirst || title === undefined) return row;
    return (
      <View className={index > 0 ? 'pt-4' : ''}>
        <Section title={title}>{row}</Section>
      </View>
    );
  }

  function renderFooter(): ReactElement | null {
    if (!query.data?.nextCursor) return null;
    if (query.error !== undefined)
      return <Button variant="text" label={t('common.retry')} onPress={query.loadNextPage} />;
    return <ActivityIndicator aria-label={t('common.loading')} className="py-5" color={colors.textMuted} />;
  }

  return (
    <LegendList
      data={items}
      // Rows round their corners by position, so each depends on the whole list.
      extraData={items}
      keyExtractor={(item) => item.id}
      estimatedItemSize={ESTIMATED_ITEM_HEIGHTS[layout]}
      recycleItems={false}
      renderItem={({ item, index }) =>
        layout === 'cards' ? <View className="pb-3.5">{renderItem(item)}</View> : renderRow(item, index)
      }
      ListHeaderComponent={
        <View className="gap-3.5 pb-3.5">
          <StaleDataBanner query={query} />
          {header}
        </View>
      }
      ListEmptyComponent={
        <View className={isShortScreen ? '' : 'min-h-[420px]'}>
          {query.data ? emptyState : <QueryPlaceholder query={query} skeleton={skeleton} />}
        </View>
      }
      ListFooterComponent={renderFooter()}
      onEndReached={query.loadNextPage}
      onEndReachedThreshold={1}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      style={{ flex: 1 }}
      contentContainerStyle={{
        paddingLeft: SCREEN_PADDING,
        paddingRight: SCREEN_PADDING,
        paddingBottom: TAB_BAR_CLEARANCE,
      }}
      {...refreshControl}
    />
  );
}
