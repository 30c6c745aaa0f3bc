import {formatTimeWindow} from '@/entities/order/model/formatTimeWindow';
import {Button} from '@/shared/ui/Button';
import {ListGroup, ListRow} from '@/shared/ui/ListRow';
import {Notice} from '@/shared/ui/Notice';
import {Sheet} from '@/shared/ui/Sheet';
import {Tag} from '@/shared/ui/Tag';
import {isPending} from '@domain/deliveries/progress';
import {MS_PER_MINUTE} from '@domain/time/units';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Info from 'lucide-react-native/icons/info';
import MapPin from 'lucide-react-native/icons/map-pin';
import Warehouse from 'lucide-react-native/icons/warehouse';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {BoardColumn, BoardStop} from '../../model/boardColumn';
import {createReorderEdit} from '../../model/draftEdit';
import {getColumnName} from '../../model/columnAppearance';
import {formatEta} from '../../model/formatEta';
import type {BoardProps} from '../../model/useBoard';

const REORDER_BUTTONS = [
  {titleKey: 'dispatch.stop.moveEarlier', icon: ArrowUp, offset: -1},
  {titleKey: 'dispatch.stop.moveLater', icon: ArrowDown, offset: 1},
] as const;

interface StopSheetProps extends BoardProps {
  column: BoardColumn;
  stop: BoardStop;
}

function StopDetails({board, column, stop}: StopSheetProps): React.JSX.Element {
  const {t} = useTranslation();
  const name = getColumnName(t, column);
  const {seq, eta} = stop;
  const timeWindow = formatTimeWindow(t, stop);
  const minutes = Math.ceil(stop.latenessMs / MS_PER_MINUTE);
  return (
    <ListGroup>
      <ListRow
        title={t('dispatch.stop.driver')}
        value={seq === null ? name : t('dispatch.stop.sequence', {name, seq})}
      />
      {eta !== null && isPending(stop) && (
        <ListRow
          title={t('dispatch.stop.eta')}
          value={formatEta(t, eta, stop.serviceDate)}
          trailing={
            minutes > 0 && (
              <Tag text={t('dispatch.stop.lateBy', {minutes})} tone="error" />
            )
          }
        />
      )}
      {timeWindow !== null && (
        <ListRow title={t('dispatch.stop.window')} value={timeWindow} />
      )}
      <ListRow
        title={t('orders.detail.title')}
        onPress={() => board.openOrder(stop.orderId)}
      />
    </ListGroup>
  );
}

function StopActions({board, column, stop}: StopSheetProps): React.JSX.Element {
  const {t} = useTranslation();
  const {orderId, driverId} = stop;
  const pendingStops = column.stops.filter(isPending);
  const index = pendingStops.indexOf(stop);

  function unassignStop(): Promise<void> {
    board.closeSheet();
    return board.runAction({
      type: 'move',
      orderIds: [orderId],
      toDriverId: null,
    });
  }

  return (
    <View className="gap-2">
      <Button
        title={t(
          `dispatch.stop.${driverId ? 'moveToDriver' : 'assignToDriver'}`,
        )}
        icon={ArrowRightLeft}
        isDisabled={board.isDisabled}
        onPress={() => board.openSheet({type: 'moveStop', orderId})}
      />
      {driverId !== null && (
        <>
          <View className="flex-row gap-2">
            {REORDER_BUTTONS.map(({titleKey, icon, offset}) => {
              const edit = createReorderEdit(
                stop,
                pendingStops[index + offset],
              );
              return (
                <Button
                  key={offset}
                  title={t(titleKey)}
                  icon={icon}
                  variant="neutral"
                  className="flex-1"
                  isDisabled={board.isDisabled || !edit}
                  onPress={() => edit && board.runAction(edit)}
                />
              );
            })}
          </View>
          <Button
            title={t('dispatch.stop.unassign')}
            variant="dangerSubtle"
            isDisabled={board.isDisabled}
            onPress={unassignStop}
          />
        </>
      )}
    </View>
  );
}

/** Offers everything that dragging does, for a keyboard, a screen reader or a distant driver. */
export function StopSheet(props: StopSheetProps): React.JSX.Element {
  const {t} = useTranslation();
  const {board, stop} = props;
  return (
    <Sheet
      title={stop.label}
      message={stop.address}
      icon={MapPin}
      onClose={board.closeSheet}>
      <StopDetails {...props} />
      {stop.requiresPickup && (
        <Notice
          tone="neutral"
          icon={Warehouse}
          message={t('dispatch.stop.pickupMessage')}
        />
      )}
      {isPending(stop) ? (
        <StopActions {...props} />
      ) : (
        <Notice
          tone="neutral"
          icon={Info}
          message={t('dispatch.stop.completedMessage')}
        />
      )}
    </Sheet>
  );
}
