import {formatKm} from '@/shared/i18n/formatters';
import type {Tone} from '@/shared/theme/tones';
import {IconButton} from '@/shared/ui/IconButton';
import {Tag} from '@/shared/ui/Tag';
import {Text} from '@/shared/ui/Text';
import {isPending} from '@domain/deliveries/progress';
import {SERVICE_MS} from '@domain/dispatch/schedule';
import {toKstTime} from '@domain/time/kst';
import {compact} from 'es-toolkit';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import {useTranslation} from 'react-i18next';
import {
  countLateStops,
  type BoardColumn,
  type ColumnStatus,
} from '../../model/boardColumn';
import {getColumnName} from '../../model/columnAppearance';
import type {BoardProps} from '../../model/useBoard';

const STATUS_TONES: Record<ColumnStatus, Tone> = {
  draft: 'neutral',
  changed: 'warning',
  published: 'brand',
  started: 'brand',
  done: 'success',
  offDuty: 'warning',
};

interface ColumnProps {
  column: BoardColumn;
}

/** Shows the stop count, the distance and the time at which the last stop is done. */
export function RouteFigures({column}: ColumnProps): React.JSX.Element {
  const {t} = useTranslation();
  const {route, stops, driverId} = column;
  const lastEta = stops.filter(isPending).at(-1)?.eta;
  const figures = compact([
    t(driverId ? 'dispatch.stopCount' : 'dispatch.orderCount', {
      count: stops.length,
    }),
    route && formatKm(route.totalKm),
    lastEta &&
      t('dispatch.route.endTime', {time: toKstTime(lastEta + SERVICE_MS)}),
  ]);
  return (
    <Text className="shrink text-xs text-foregroundMuted">
      {figures.join(' · ')}
    </Text>
  );
}

export function RouteStatusTag({
  column,
}: ColumnProps): React.JSX.Element | null {
  const {t} = useTranslation();
  const {status} = column;
  return (
    status && (
      <Tag
        text={t(`dispatch.route.status.${status}`)}
        tone={STATUS_TONES[status]}
      />
    )
  );
}

export function LateCount({column}: ColumnProps): React.JSX.Element | null {
  const {t} = useTranslation();
  const value = countLateStops(column);
  return value === 0 ? null : (
    <Text numberOfLines={1} className="text-xs font-bold text-error">
      {t('dispatch.route.lateCount', {value})}
    </Text>
  );
}

export function MoveColumnButton({
  board,
  column,
}: BoardProps & ColumnProps): React.JSX.Element | null {
  const {t} = useTranslation();
  const {driverId, stops} = column;
  if (!stops.some(isPending)) {
    return null;
  }
  return (
    <IconButton
      icon={ArrowRightLeft}
      label={
        driverId
          ? t('dispatch.route.moveAll', {name: getColumnName(t, column)})
          : t('dispatch.route.assignAll')
      }
      isDisabled={board.isDisabled}
      onPress={() => board.openSheet({type: 'moveColumn', driverId})}
    />
  );
}
