import {Icon} from '@/shared/ui/Icon';
import {Tag} from '@/shared/ui/Tag';
import {Text} from '@/shared/ui/Text';
import {isPending} from '@domain/deliveries/progress';
import {cn} from '@gluestack-ui/utils/nativewind-utils';
import {isEqual} from 'es-toolkit';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import type {BoardStop} from '../../model/boardColumn';
import {useDrag, type Drag} from '../../model/drag/dragController';
import {formatEta} from '../../model/formatEta';
import type {BoardSheet} from '../../model/useBoardSelection';
import {DragSource} from '../drag/DragSource';

interface StopRowProps {
  stop: BoardStop;
  color: string;
  heightPx: number;
  isEditable: boolean;
  onOpenSheet(sheet: BoardSheet): void;
}

/** Returns the edge of `stop` at which the dragged stop would be inserted. */
function getInsertionClassName(
  drag: Drag | null,
  stop: BoardStop,
): string | null {
  if (
    drag?.edit?.type !== 'reorder' ||
    drag.edit.targetOrderId !== stop.orderId
  ) {
    return null;
  }
  return Number(drag.stop.seq) < Number(stop.seq) ? 'bottom-0' : 'top-0';
}

function StopTiming({stop}: {stop: BoardStop}): React.JSX.Element {
  const {t} = useTranslation();
  if (stop.status !== 'pending') {
    return (
      <Tag
        text={t(`dispatch.stop.status.${stop.status}`)}
        tone={stop.status === 'delivered' ? 'success' : 'error'}
      />
    );
  }
  const isLate = stop.latenessMs > 0;
  return (
    <>
      {stop.requiresPickup && <Tag text={t('dispatch.stop.pickup')} />}
      {stop.isEarly && <Tag text={t('dispatch.stop.early')} tone="warning" />}
      {isLate && <Tag text={t('dispatch.stop.late')} tone="error" />}
      {stop.eta !== null && (
        <Text
          className={cn(
            'text-sm',
            isLate ? 'text-error' : 'text-foregroundMuted',
          )}>
          {formatEta(t, stop.eta, stop.serviceDate)}
        </Text>
      )}
    </>
  );
}

// Each snapshot rebuilds every stop, so the props are compared by content.
export const StopRow = memo(function StopRow({
  stop,
  color,
  heightPx,
  isEditable,
  onOpenSheet,
}: StopRowProps): React.JSX.Element {
  const isDragged = useDrag(drag => drag?.stop.orderId === stop.orderId);
  const insertionClassName = useDrag(drag => getInsertionClassName(drag, stop));
  const isDraggable = isEditable && isPending(stop);

  return (
    <View
      testID="stop-row"
      className={cn(
        'flex-row border-t border-outline',
        isDragged && 'bg-control',
      )}
      style={{height: heightPx}}>
      <DragSource stop={stop} variant="row" isEnabled={isDraggable}>
        <View collapsable={false} className="flex-1">
          <Pressable
            role="button"
            onPress={() =>
              !isDragged && onOpenSheet({type: 'stop', orderId: stop.orderId})
            }
            className="flex-1 flex-row items-center gap-2 pl-3 active:opacity-60">
            <View
              className="h-6 min-w-6 items-center justify-center rounded-full px-1"
              style={{backgroundColor: color}}>
              <Text
                allowFontScaling={false}
                className="text-xs font-bold text-onSolid">
                {stop.seq ?? '–'}
              </Text>
            </View>
            <Text
              numberOfLines={1}
              className={cn(
                'flex-1 lg:text-sm',
                (isDragged || !isPending(stop)) && 'text-foregroundMuted',
              )}>
              {stop.label}
            </Text>
            <StopTiming stop={stop} />
          </Pressable>
        </View>
      </DragSource>
      {isPending(stop) ? (
        <DragSource stop={stop} variant="handle" isEnabled={isDraggable}>
          <View
            testID="drag-handle"
            className="w-11 items-center justify-center web:cursor-grab"
            style={{opacity: isDraggable ? 1 : 0.4}}>
            <Icon icon={GripVertical} size={18} color="foregroundMuted" />
          </View>
        </DragSource>
      ) : (
        <View className="w-3" />
      )}
      {insertionClassName && (
        <View
          className={cn(
            'absolute inset-x-0 h-0.5 bg-brand',
            insertionClassName,
          )}
        />
      )}
    </View>
  );
}, isEqual);
