import {useEffect, type PropsWithChildren} from 'react';
import {Platform} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import type {BoardStop} from '../../model/boardColumn';
import {useDragController} from '../../model/drag/dragController';

const ACTIVATION_BY_VARIANT = {
  // Less than a list's touch slop, so that the handle drags before the list scrolls.
  handle: {minDistance: 2},
  // A swipe on a row scrolls its list, so a finger has to hold first. A mouse drags at once.
  row: Platform.OS === 'web' ? {} : {activateAfterLongPress: 300},
};

interface DragSourceProps extends PropsWithChildren {
  stop: BoardStop;
  variant: keyof typeof ACTIVATION_BY_VARIANT;
  isEnabled: boolean;
}

export function DragSource({
  stop,
  variant,
  isEnabled,
  children,
}: DragSourceProps): React.JSX.Element {
  const controller = useDragController();
  const gesture = usePanGesture({
    ...ACTIVATION_BY_VARIANT[variant],
    enabled: isEnabled,
    // Hit testing measures views, which needs the JavaScript thread.
    disableReanimated: true,
    activeCursor: 'grabbing',
    onActivate: ({absoluteX, absoluteY}) =>
      controller.startDrag(stop, {x: absoluteX, y: absoluteY}),
    onUpdate: ({absoluteX, absoluteY}) =>
      controller.movePointer({x: absoluteX, y: absoluteY}),
    onDeactivate: ({canceled}) => controller.endDrag({isCanceled: canceled}),
  });

  // The gesture reports no end if its row unmounts, as when another manager moves the stop.
  const {orderId} = stop;
  useEffect(
    () => () => {
      if (controller.store.getState().drag?.stop.orderId === orderId) {
        controller.endDrag({isCanceled: true});
      }
    },
    [controller, orderId],
  );

  return (
    <GestureDetector
      gesture={gesture}
      touchAction={variant === 'handle' ? 'none' : 'manipulation'}>
      {children}
    </GestureDetector>
  );
}
