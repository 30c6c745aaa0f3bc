import {cn} from '@gluestack-ui/utils/nativewind-utils';
import type {ReactNode} from 'react';
import {Pressable, View} from 'react-native';
import {Text} from './Text';

export interface TableColumn<TItem> {
  title: string;
  /** The column's share of the width. It defaults to 1. */
  flex?: number;
  /** Aligns the column to the right. */
  isNumeric?: boolean;
  /** A string is shown as one line of body text. */
  renderCell(item: TItem): ReactNode;
}

interface TableCellProps<TItem> {
  column: TableColumn<TItem>;
  children: ReactNode;
}

function TableCell<TItem>({
  column,
  children,
}: TableCellProps<TItem>): React.JSX.Element {
  return (
    <View
      className={cn(
        'min-w-0 flex-row items-center gap-2',
        column.isNumeric && 'justify-end',
      )}
      style={{flex: column.flex ?? 1}}>
      {typeof children === 'string' ? (
        <Text numberOfLines={1} className="shrink text-sm">
          {children}
        </Text>
      ) : (
        children
      )}
    </View>
  );
}

export function TableHeader<TItem>({
  columns,
}: {
  columns: readonly TableColumn<TItem>[];
}): React.JSX.Element {
  return (
    <View className="min-h-10 flex-row items-center gap-4 rounded-t-2xl border border-outline bg-control px-5">
      {columns.map(column => (
        <TableCell key={column.title} column={column}>
          <Text className="text-xs font-bold text-foregroundMuted">
            {column.title}
          </Text>
        </TableCell>
      ))}
    </View>
  );
}

interface TableRowProps<TItem> {
  columns: readonly TableColumn<TItem>[];
  item: TItem;
  isLast: boolean;
  onPress?(item: TItem): unknown;
}

export function TableRow<TItem>({
  columns,
  item,
  isLast,
  onPress,
}: TableRowProps<TItem>): React.JSX.Element {
  const className = cn(
    'min-h-14 flex-row items-center gap-4 border-x border-b border-outline bg-card px-5 py-2',
    isLast && 'rounded-b-2xl',
  );
  const cells = columns.map(column => (
    <TableCell key={column.title} column={column}>
      {column.renderCell(item)}
    </TableCell>
  ));
  if (!onPress) {
    return <View className={className}>{cells}</View>;
  }
  return (
    <Pressable
      role="button"
      onPress={() => onPress(item)}
      className={cn(className, 'hover:bg-background active:bg-control')}>
      {cells}
    </Pressable>
  );
}
