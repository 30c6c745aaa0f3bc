import {formatKm} from '@/shared/i18n/formatters';
import type {Option} from '@/shared/ui/option';
import {OptionSheet} from '@/shared/ui/OptionSheet';
import {isPending} from '@domain/deliveries/progress';
import {computeDistanceKm, type Position} from '@domain/geo/position';
import {compact, sortBy} from 'es-toolkit';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import {useTranslation} from 'react-i18next';
import type {BoardColumn, BoardStop} from '../../model/boardColumn';
import {getColumnName} from '../../model/columnAppearance';
import type {BoardProps} from '../../model/useBoard';

interface MoveSheetProps extends BoardProps {
  /** At least one stop, all of one column. */
  stops: readonly BoardStop[];
}

/** Returns the distance to the nearest pending stop of `column`, or Infinity without one. */
function computeNearestKm(column: BoardColumn, position: Position): number {
  return Math.min(
    ...column.stops
      .filter(isPending)
      .map(stop => computeDistanceKm(position, stop)),
  );
}

/** Lists the other working drivers, nearest first. */
export function MoveSheet({board, stops}: MoveSheetProps): React.JSX.Element {
  const {t} = useTranslation();
  const [firstStop] = stops;
  const candidates = board.columns
    .filter(({driverId}) => driverId && driverId !== firstStop.driverId)
    .filter(({status}) => status !== 'offDuty')
    .map(column => ({column, nearestKm: computeNearestKm(column, firstStop)}));
  const options: Option<string | null>[] = sortBy(candidates, [
    'nearestKm',
  ]).map(({column, nearestKm}) => ({
    value: column.driverId,
    label: getColumnName(t, column),
    description: compact([
      t('dispatch.stopCount', {count: column.stops.length}),
      Number.isFinite(nearestKm) &&
        t('dispatch.move.distance', {distance: formatKm(nearestKm)}),
    ]).join(' · '),
  }));
  if (firstStop.driverId !== null) {
    options.push({
      value: null,
      label: t('dispatch.unassigned'),
      description: t('dispatch.move.unassignHint'),
    });
  }

  return (
    <OptionSheet
      title={t('dispatch.move.title')}
      message={
        options.length > 0
          ? t('dispatch.move.message', {count: stops.length})
          : t('errors.noActiveDrivers')
      }
      icon={ArrowRightLeft}
      options={options}
      onClose={board.closeSheet}
      onSelect={toDriverId =>
        board.runAction({
          type: 'move',
          orderIds: stops.map(stop => stop.orderId),
          toDriverId,
        })
      }
    />
  );
}
