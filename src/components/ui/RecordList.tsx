import { FlashList } from '@shopify/flash-list';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/design/tokens';
import type { QueryState } from '@/query/queryTypes';

import { GroupSegment } from './GroupSegment';
import { Column } from './layout';
import { ScrollContent } from './ScrollContent';
import { SectionTitle } from './SectionTitle';
import { useRefreshControl } from './useRefreshControl';

/** Lets the last row scroll clear of a floating button. */
const END_CLEARANCE = 72;

interface RecordListProps<Item> {
  query?: Pick<QueryState<unknown>, 'refetch'> & { fetchNextPage?: () => void };
  items: Item[];
  renderItem: (item: Item) => ReactNode;
  /** Starts a new section before each item whose result differs from the previous item's. */
  getSection?: (item: Item) => ComponentProps<typeof SectionTitle>;
  /** Joins the rows of each section into one card. */
  isGrouped?: boolean;
  header?: ReactNode;
  footer?: ReactNode;
  emptyState: ReactNode;
}

/** A virtualized list with pull to refresh and paging. */
export function RecordList<Item extends { id: string }>({
  query,
  items,
  renderItem,
  getSection,
  isGrouped,
  header,
  footer,
  emptyState,
}: RecordListProps<Item>): ReactNode {
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(query);
  if (items.length === 0)
    return (
      <ScrollContent query={query}>
        {header}
        {emptyState}
      </ScrollContent>
    );

  function renderRow({ item, index }: { item: Item; index: number }): ReactElement {
    const section = getSection?.(item);
    const isSectionEdge = (neighbour: Item | undefined): boolean =>
      !neighbour || getSection?.(neighbour).title !== section?.title;
    const isFirst = isSectionEdge(items[index - 1]);
    const isLast = isSectionEdge(items[index + 1]);
    return (
      <Column style={(isLast || !isGrouped) && styles.spaced}>
        {isFirst && section && <SectionTitle {...section} />}
        {isGrouped ? (
          <GroupSegment isFirst={isFirst} isLast={isLast}>
            {renderItem(item)}
          </GroupSegment>
        ) : (
          renderItem(item)
        )}
      </Column>
    );
  }

  return (
    <FlashList
      tabIndex={0}
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={renderRow}
      // The empty View turns the column's gap into a margin, only when the header shows something.
      ListHeaderComponent={
        <Column>
          {header}
          <View />
        </Column>
      }
      ListFooterComponent={<Column>{footer}</Column>}
      refreshControl={refreshControl}
      onEndReached={query?.fetchNextPage}
      keyboardShouldPersistTaps="handled"
      // By default, a new first row would be inserted out of sight.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ padding: SPACING.lg, paddingBottom: insets.bottom + END_CLEARANCE }}
    />
  );
}

const styles = StyleSheet.create({
  spaced: { paddingBottom: SPACING.md },
});
