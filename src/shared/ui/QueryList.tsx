import {useIsWideScreen} from '@/shared/lib/useIsWideScreen';
import type {QueryResult} from '@/shared/query/queryResult';
import type {ReactElement, ReactNode} from 'react';
import {FlatList, View, type ListRenderItemInfo} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {QueryView} from './QueryView';
import {SkeletonList} from './Skeleton';
import {TableHeader, TableRow, type TableColumn} from './Table';

interface QueryListProps<TItem> {
  query: QueryResult<readonly TItem[]>;
  emptyState: ReactElement;
  renderItem(item: TItem): ReactElement;
  /** Scrolls with the list, and stays visible while the list is loading or empty. */
  header?: ReactNode;
  /** Replaces `renderItem` on a wide screen. */
  table?: {
    columns: readonly TableColumn<TItem>[];
    onRowPress?(item: TItem): unknown;
  };
}

/** A virtualised list of a query's items, with its loading, error and empty states. */
export function QueryList<TItem extends {id: string}>({
  query,
  emptyState,
  renderItem,
  header,
  table,
}: QueryListProps<TItem>): React.JSX.Element {
  const insets = useSafeAreaInsets();
  const activeTable = useIsWideScreen() ? table : undefined;
  const items = query.data ?? [];

  function renderRow({item, index}: ListRenderItemInfo<TItem>): ReactElement {
    if (activeTable) {
      return (
        <TableRow
          columns={activeTable.columns}
          item={item}
          isLast={index === items.length - 1}
          onPress={activeTable.onRowPress}
        />
      );
    }
    return <View className="pb-2">{renderItem(item)}</View>;
  }

  return (
    <FlatList
      data={items}
      keyExtractor={item => item.id}
      renderItem={renderRow}
      initialNumToRender={16}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="w-full max-w-6xl grow self-center p-4"
      ListHeaderComponent={
        <>
          {header && <View className="gap-3 pb-3">{header}</View>}
          {activeTable && items.length > 0 && (
            <TableHeader columns={activeTable.columns} />
          )}
        </>
      }
      ListEmptyComponent={
        <QueryView query={query} skeleton={<SkeletonList className="p-0" />}>
          {() => emptyState}
        </QueryView>
      }
      ListFooterComponent={<View style={{height: insets.bottom}} />}
    />
  );
}
