import {useTheme} from '@/shared/theme/ThemeProvider';
import {Text} from '@/shared/ui/Text';
import {clamp} from 'es-toolkit';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, View} from 'react-native';
import type {BoardColumn, BoardStop} from '../../model/boardColumn';
import {getColumnColor} from '../../model/columnAppearance';
import {createReorderEdit} from '../../model/draftEdit';
import {useDropZone} from '../../model/drag/useDropZone';
import type {BoardProps} from '../../model/useBoard';
import {StopRow} from './StopRow';

interface StopListProps extends BoardProps {
  column: BoardColumn;
  rowHeightPx: number;
}

/** The stops of one column. Dropping one of them on another reorders the route. */
export function StopList({
  board,
  column,
  rowHeightPx,
}: StopListProps): React.JSX.Element {
  const {t} = useTranslation();
  const {stops, driverId} = column;
  const color = getColumnColor(useTheme().colors, column);
  const listRef = useRef<FlatList<BoardStop>>(null);
  const {viewportRef, handleScroll} = useDropZone({
    isHorizontal: false,
    itemSizePx: rowHeightPx,
    leadingPx: 0,
    acceptsStop: stop => driverId !== null && stop.driverId === driverId,
    getEdit: (stop, index) =>
      createReorderEdit(stop, stops[clamp(index, 0, stops.length - 1)]),
    scrollToOffset: offset =>
      listRef.current?.scrollToOffset({offset, animated: false}),
  });

  return (
    <View ref={viewportRef} testID="stop-list" className="flex-1">
      <FlatList
        ref={listRef}
        data={stops}
        keyExtractor={stop => stop.orderId}
        getItemLayout={(_stops, index) => ({
          index,
          length: rowHeightPx,
          offset: index * rowHeightPx,
        })}
        // Android would detach a dragged row that scrolls out of view, which cancels its gesture.
        removeClippedSubviews={false}
        onScroll={handleScroll}
        scrollEventThrottle={16}
        renderItem={({item: stop}) => (
          <StopRow
            stop={stop}
            color={color}
            heightPx={rowHeightPx}
            isEditable={!board.isDisabled}
            onOpenSheet={board.openSheet}
          />
        )}
        ListEmptyComponent={
          <Text className="px-4 py-6 text-center text-sm text-foregroundMuted">
            {t('dispatch.route.empty')}
          </Text>
        }
      />
    </View>
  );
}
