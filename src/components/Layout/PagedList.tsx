import type { ReactNode, Ref } from 'react';
import {
  FlatList,
  StyleSheet,
  View,
  type FlatListProps,
  type ListRenderItem,
} from 'react-native';
import { spacing } from '../../theme/metrics';
import ListGroupItem from './ListGroupItem';
import NextPageStatus, { type Paging } from './NextPageStatus';
import { useContentStyle } from './useContentStyle';
import { useRefreshControl } from './useRefreshControl';

/** The `initialNumToRender` of a list of cards. The default of 10 suits rows. */
export const CARDS_PER_SCREEN = 5;

interface PagedListProps<Item> extends Omit<
  FlatListProps<Item>,
  'ListHeaderComponent' | 'ListEmptyComponent' | 'ListFooterComponent'
> {
  ref?: Ref<FlatList<Item>>;
  data: readonly Item[];
  renderItem: ListRenderItem<Item>;
  /** The result of an infinite query. Omit it for a list that arrives whole. */
  paging?: Paging;
  onRefresh?(): unknown;
  header?: ReactNode;
  empty?: ReactNode;
  footer?: ReactNode;
  /** Joins the rows into one card, as `ListGroup` does. */
  isGrouped?: boolean;
}

export default function PagedList<Item>({
  data,
  renderItem,
  paging,
  onRefresh,
  header,
  empty,
  footer,
  isGrouped = false,
  contentContainerStyle,
  ...listProps
}: PagedListProps<Item>): ReactNode {
  const contentStyle = useContentStyle(isGrouped ? 0 : spacing.gap);
  const refreshControl = useRefreshControl(onRefresh);

  const handleEndReached = (): void => {
    if (
      paging?.hasNextPage &&
      !paging.isFetching &&
      !paging.isFetchNextPageError
    ) {
      paging.fetchNextPage();
    }
  };

  const renderGroupedItem: ListRenderItem<Item> = info => (
    <ListGroupItem
      isFirst={info.index === 0}
      isLast={info.index === data.length - 1}
    >
      {renderItem(info)}
    </ListGroupItem>
  );

  return (
    <FlatList
      data={data}
      renderItem={isGrouped ? renderGroupedItem : renderItem}
      onEndReached={handleEndReached}
      onEndReachedThreshold={1}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      indicatorStyle="white"
      contentContainerStyle={[contentStyle, contentContainerStyle]}
      ListHeaderComponent={header ? <>{header}</> : null}
      ListHeaderComponentStyle={[styles.slot, isGrouped && styles.groupHeader]}
      ListEmptyComponent={empty ? <View className="grow">{empty}</View> : null}
      ListFooterComponent={
        <>
          {paging && <NextPageStatus paging={paging} />}
          {footer}
        </>
      }
      ListFooterComponentStyle={[styles.slot, isGrouped && styles.groupFooter]}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  slot: { gap: spacing.gap },
  groupHeader: { marginBottom: spacing.gap },
  groupFooter: { marginTop: spacing.gap },
});
