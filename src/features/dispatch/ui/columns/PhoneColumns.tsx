import {formatInteger} from '@/shared/i18n/formatters';
import {Text} from '@/shared/ui/Text';
import {cn} from '@gluestack-ui/utils/nativewind-utils';
import type {TFunction} from 'i18next';
import {useTranslation} from 'react-i18next';
import {Pressable, useWindowDimensions, View} from 'react-native';
import type {BoardColumn} from '../../model/boardColumn';
import {useIsDropTarget} from '../../model/drag/dragController';
import {
  formatColumnCount,
  formatColumnFigures,
  getColumnName,
} from '../../model/columnAppearance';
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

const ROW_HEIGHT_PX = 52;
const MIN_TAB_WIDTH_PX = 76;
const TAB_PADDING_PX = 10;
/** The mean width of a character in a tab's figures, which set the width of every tab. */
const CHARACTER_WIDTH_PX = 6.6;

function formatTabFigures(t: TFunction, column: BoardColumn): string {
  const countText = formatColumnCount(t, column);
  return column.route
    ? `${countText} · ${formatInteger(column.route.totalKm)} km`
    : countText;
}

function ColumnTab({
  board,
  column,
}: BoardProps & {column: BoardColumn}): React.JSX.Element {
  const {t} = useTranslation();
  const isDropTarget = useIsDropTarget(column.driverId);
  const isListed = column === board.listedColumn;
  const name = getColumnName(t, column);

  return (
    <Pressable
      role="radio"
      aria-checked={isListed}
      aria-label={`${name}, ${formatColumnFigures(t, column)}`}
      onPress={() => board.toggleColumn(column)}
      className={cn(
        'grow items-center justify-center rounded-2xl border border-solid border-outline bg-card px-1 py-2 active:opacity-70',
        isListed && 'border-brand bg-brandSubtle',
        isDropTarget && 'border-dashed border-success bg-successSubtle',
      )}>
      <View className="flex-row items-center gap-1">
        <ColumnAvatar column={column} size={28} />
        <LateCount column={column} />
      </View>
      <Text numberOfLines={1} className="mt-0.5 text-sm font-bold">
        {name}
      </Text>
      <Text numberOfLines={1} className="text-xs text-foregroundMuted">
        {formatTabFigures(t, column)}
      </Text>
    </Pressable>
  );
}

/** A tab for each column, which is also its drop target, above the stops of the listed column. */
export function PhoneColumns({board}: BoardProps): React.JSX.Element {
  const {t} = useTranslation();
  const {fontScale} = useWindowDimensions();
  const column = board.listedColumn;
  const characterCount = Math.max(
    ...board.columns.map(tabColumn => formatTabFigures(t, tabColumn).length),
  );

  return (
    <>
      <ColumnScroller
        board={board}
        minWidthPx={Math.max(
          MIN_TAB_WIDTH_PX,
          characterCount * CHARACTER_WIDTH_PX * fontScale + TAB_PADDING_PX,
        )}
        maxWidthPx={176}
        renderColumn={tabColumn => (
          <ColumnTab board={board} column={tabColumn} />
        )}
      />
      {column && (
        <View className="mx-4 flex-[6] overflow-hidden rounded-t-2xl border border-b-0 border-outline bg-card">
          <View className="min-h-11 flex-row items-center gap-2 pl-3">
            <RouteStatusTag column={column} />
            <View className="flex-1">
              <RouteFigures column={column} />
            </View>
            <MoveColumnButton board={board} column={column} />
          </View>
          <StopList
            key={column.driverId}
            board={board}
            column={column}
            rowHeightPx={ROW_HEIGHT_PX}
          />
        </View>
      )}
    </>
  );
}
