import {Text} from '@/shared/ui/Text';
import {cn} from '@gluestack-ui/utils/nativewind-utils';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import type {BoardColumn} from '../../model/boardColumn';
import {useDrag, useIsDropTarget} from '../../model/drag/dragController';
import {getColumnName} from '../../model/columnAppearance';
import type {BoardProps} from '../../model/useBoard';
import {ColumnAvatar} from './ColumnAvatar';
import {ColumnScroller} from './ColumnScroller';
import {
  LateCount,
  MoveColumnButton,
  RouteFigures,
  RouteStatusTag,
} from './RouteSummary';
import {StopList} from './StopList';

const ROW_HEIGHT_PX = 44;

interface ColumnCardProps extends BoardProps {
  column: BoardColumn;
  isNearViewport: boolean;
}

function ColumnHeader({
  board,
  column,
}: BoardProps & {column: BoardColumn}): React.JSX.Element {
  const {t} = useTranslation();
  return (
    <View className="flex-row items-center">
      <Pressable
        role="checkbox"
        aria-checked={column === board.highlightedColumn}
        onPress={() => board.toggleColumn(column)}
        className="flex-1 gap-1.5 py-2.5 pl-3 active:opacity-70">
        <View className="flex-row items-center gap-2">
          <ColumnAvatar column={column} size={36} />
          <View className="shrink">
            <Text numberOfLines={1} className="font-bold leading-5">
              {getColumnName(t, column)}
            </Text>
            {column.plate !== null && (
              <Text numberOfLines={1} className="text-xs text-foregroundMuted">
                {column.plate}
              </Text>
            )}
          </View>
          <RouteStatusTag column={column} />
        </View>
        <View className="flex-row gap-2">
          <RouteFigures column={column} />
          <LateCount column={column} />
        </View>
      </Pressable>
      <MoveColumnButton board={board} column={column} />
    </View>
  );
}

function ColumnCard({
  board,
  column,
  isNearViewport,
}: ColumnCardProps): React.JSX.Element {
  const {t} = useTranslation();
  const isDropTarget = useIsDropTarget(column.driverId);
  // The dragged row owns the gesture, so it stays mounted while the columns scroll.
  const isDragSource = useDrag(drag => drag?.stop.driverId === column.driverId);

  return (
    <View
      role="group"
      aria-label={getColumnName(t, column)}
      className={cn(
        'flex-1 overflow-hidden rounded-2xl border border-solid border-outline bg-card',
        column === board.highlightedColumn && 'border-brand',
        isDropTarget && 'border-dashed border-brand bg-brandSubtle',
      )}>
      <ColumnHeader board={board} column={column} />
      {(isNearViewport || isDragSource) && (
        <StopList board={board} column={column} rowHeightPx={ROW_HEIGHT_PX} />
      )}
    </View>
  );
}

export function WideColumns({board}: BoardProps): React.JSX.Element {
  return (
    <ColumnScroller
      board={board}
      minWidthPx={272}
      maxWidthPx={400}
      className="flex-[4] py-1"
      renderColumn={(column, isNearViewport) => (
        <ColumnCard
          board={board}
          column={column}
          isNearViewport={isNearViewport}
        />
      )}
    />
  );
}
