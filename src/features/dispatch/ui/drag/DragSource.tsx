import {useEffect, type PropsWithChildren} from 'react';
import {Platform} from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  type PanGestureConfig,
} from 'react-native-gesture-handler';
import type {BoardStop} from '../../model/boardColumn';
import {
  useDragController,
  type DragController,
} from '../../model/drag/dragController';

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

/** The worklets plugin would turn callbacks written inside `usePanGesture(...)` into worklets. */
function buildPanConfig(
  controller: DragController,
  {stop, variant, isEnabled}: DragSourceProps,
): PanGestureConfig {
  return {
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
  };
}

export function DragSource(props: DragSourceProps): React.JSX.Element {
  const {stop, variant, children} = props;
  const controller = useDragController();
  const gesture = usePanGesture(buildPanConfig(controller, props));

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
