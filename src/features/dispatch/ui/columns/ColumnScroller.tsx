import {clamp} from 'es-toolkit';
import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import {ScrollView, View, type ScrollViewInstance} from 'react-native';
import type {BoardColumn} from '../../model/boardColumn';
import {useDropZone} from '../../model/drag/useDropZone';
import type {BoardProps} from '../../model/useBoard';

const GAP_PX = 8;
const PADDING_PX = 16;

interface ColumnScrollerProps extends BoardProps {
  minWidthPx: number;
  maxWidthPx: number;
  className?: string;
  /** `isNearViewport` is false for a column that need not render its stops yet. */
  renderColumn(column: BoardColumn, isNearViewport: boolean): ReactNode;
}

/** Lays the columns out side by side. Dropping a stop on one of them moves the stop there. */
export function ColumnScroller({
  board: {columns, highlightedColumn},
  minWidthPx,
  maxWidthPx,
  className,
  renderColumn,
}: ColumnScrollerProps): React.JSX.Element {
  const scrollViewRef = useRef<ScrollViewInstance>(null);
  const [viewportWidthPx, setViewportWidthPx] = useState(0);
  const [firstIndex, setFirstIndex] = useState(0);
  const evenWidthPx =
    (viewportWidthPx - 2 * PADDING_PX + GAP_PX) / columns.length - GAP_PX;
  const widthPx = clamp(evenWidthPx, minWidthPx, maxWidthPx);
  const itemSizePx = widthPx + GAP_PX;
  const lastIndex = firstIndex + Math.floor(viewportWidthPx / itemSizePx);

  const {viewportRef, handleScroll} = useDropZone({
    isHorizontal: true,
    itemSizePx,
    leadingPx: PADDING_PX - GAP_PX / 2,
    acceptsStop: () => true,
    getEdit: ({orderId, driverId}, index) =>
      index in columns && columns[index].driverId !== driverId
        ? {
            type: 'move',
            orderIds: [orderId],
            toDriverId: columns[index].driverId,
          }
        : null,
    scrollToOffset: x => scrollViewRef.current?.scrollTo({x, animated: false}),
  });

  const revealColumn = useEffectEvent((driverId: string | null | undefined) => {
    const index = columns.findIndex(column => column.driverId === driverId);
    if (index !== -1 && (index < firstIndex || index >= lastIndex)) {
      scrollViewRef.current?.scrollTo({x: index * itemSizePx});
    }
  });
  const highlightedDriverId = highlightedColumn?.driverId;
  useEffect(() => revealColumn(highlightedDriverId), [highlightedDriverId]);

  return (
    <View
      ref={viewportRef}
      className={className}
      onLayout={event => setViewportWidthPx(event.nativeEvent.layout.width)}>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        scrollEventThrottle={16}
        onScroll={event => {
          handleScroll(event);
          setFirstIndex(
            Math.floor(event.nativeEvent.contentOffset.x / itemSizePx),
          );
        }}
        contentContainerStyle={{
          gap: GAP_PX,
          paddingHorizontal: PADDING_PX,
          paddingVertical: GAP_PX,
        }}>
        {columns.map((column, index) => (
          <View key={String(column.driverId)} style={{width: widthPx}}>
            {renderColumn(
              column,
              index >= firstIndex - 1 && index <= lastIndex + 1,
            )}
          </View>
        ))}
      </ScrollView>
    </View>
  );
}
