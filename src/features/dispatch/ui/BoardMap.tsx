import {buildRouteScene} from '@/entities/route/model/buildRouteScene';
import type {Disclosure} from '@/shared/lib/useDisclosure';
import {MapView} from '@/shared/map/MapView';
import type {MapPolyline, MapStop} from '@/shared/map/scene';
import {useTheme} from '@/shared/theme/ThemeProvider';
import {compact, unionBy} from 'es-toolkit';
import type {BoardColumn} from '../model/boardColumn';
import {getColumnColor} from '../model/columnAppearance';
import type {BoardProps} from '../model/useBoard';

interface BoardMapProps extends BoardProps {
  fullScreen?: Disclosure;
}

export function BoardMap({
  board,
  fullScreen,
}: BoardMapProps): React.JSX.Element {
  const {colors} = useTheme();
  const {columns, highlightedColumn, sheet} = board;
  const selectedOrderId =
    sheet && 'orderId' in sheet ? sheet.orderId : undefined;
  const fittedColumn = highlightedColumn?.stops.length
    ? highlightedColumn
    : undefined;

  function getEmphasis(column: BoardColumn): MapPolyline['emphasis'] {
    if (!fittedColumn) {
      return 'normal';
    }
    return column === fittedColumn ? 'highlighted' : 'dimmed';
  }

  const scene = buildRouteScene(
    columns.flatMap(column =>
      column.route
        ? {
            route: column.route,
            color: getColumnColor(colors, column),
            emphasis: getEmphasis(column),
          }
        : [],
    ),
    selectedOrderId,
  );
  const unassignedStops = columns
    .filter(column => !column.route)
    .flatMap(column =>
      column.stops.map(({orderId, lat, lng, label}): MapStop => ({
        id: orderId,
        position: {lat, lng},
        label,
        color: getColumnColor(colors, column),
        isDimmed: getEmphasis(column) === 'dimmed',
        isSelected: orderId === selectedOrderId,
      })),
    );

  return (
    <MapView
      {...scene}
      className="flex-1"
      // While an unassignment is being saved, its stop is in both lists.
      stops={unionBy(unassignedStops, scene.stops, stop => stop.id)}
      fitKey={String(fittedColumn?.driverId)}
      fitPositions={
        fittedColumn &&
        compact([fittedColumn.route?.startPosition, ...fittedColumn.stops])
      }
      fullScreen={fullScreen}
      onStopPress={([orderId]) => board.selectStop(orderId)}
      onBackgroundPress={board.clearHighlight}
    />
  );
}
