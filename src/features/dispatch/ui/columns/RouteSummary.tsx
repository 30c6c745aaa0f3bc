import type {Tone} from '@/shared/theme/tones';
import {IconButton} from '@/shared/ui/IconButton';
import {Tag} from '@/shared/ui/Tag';
import {Text} from '@/shared/ui/Text';
import {isPending} from '@domain/deliveries/progress';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import {useTranslation} from 'react-i18next';
import {
  countLateStops,
  type BoardColumn,
  type ColumnStatus,
} from '../../model/boardColumn';
import {formatColumnFigures, getColumnName} from '../../model/columnAppearance';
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

export function RouteFigures({column}: ColumnProps): React.JSX.Element {
  const {t} = useTranslation();
  return (
    <Text className="shrink text-xs text-foregroundMuted">
      {formatColumnFigures(t, column)}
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
