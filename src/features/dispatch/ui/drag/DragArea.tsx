import {Icon} from '@/shared/ui/Icon';
import {Text} from '@/shared/ui/Text';
import {clamp} from 'es-toolkit';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import {useEffect, useRef, useState, type PropsWithChildren} from 'react';
import {View, type ViewInstance} from 'react-native';
import type {DraftEdit} from '../../model/draftEdit';
import {
  createDragController,
  DragContext,
  useDrag,
} from '../../model/drag/dragController';

const PREVIEW_WIDTH_PX = 208;
/** Keeps the preview above the finger, and the drop target visible. */
const PREVIEW_OFFSET_PX = 60;

interface Bounds {
  left: number;
  top: number;
  width: number;
}

function DragPreview({bounds}: {bounds: Bounds}): React.JSX.Element | null {
  const drag = useDrag(currentDrag => currentDrag);
  if (!drag) {
    return null;
  }
  const translateX = clamp(
    drag.pointer.x - bounds.left - PREVIEW_WIDTH_PX / 2,
    0,
    bounds.width - PREVIEW_WIDTH_PX,
  );
  const translateY = drag.pointer.y - bounds.top - PREVIEW_OFFSET_PX;

  return (
    <View
      testID="drag-preview"
      className="absolute left-0 top-0 h-11 flex-row items-center gap-2 rounded-xl border border-outline bg-card px-3 shadow-lg"
      style={{
        width: PREVIEW_WIDTH_PX,
        pointerEvents: 'none',
        transform: [{translateX}, {translateY}, {rotate: '-2deg'}],
      }}>
      <Icon icon={GripVertical} size={18} color="foregroundMuted" />
      <Text numberOfLines={1} className="flex-1 text-sm font-bold">
        {drag.stop.label}
      </Text>
    </View>
  );
}

/** The region in which stops can be dragged. It draws the dragged stop above its children. */
export function DragArea({
  onDrop,
  children,
}: PropsWithChildren<{onDrop(edit: DraftEdit): unknown}>): React.JSX.Element {
  const [controller] = useState(createDragController);
  const viewRef = useRef<ViewInstance>(null);
  const [bounds, setBounds] = useState<Bounds>({left: 0, top: 0, width: 0});
  useEffect(() => controller.addDropListener(onDrop), [controller, onDrop]);

  function measureBounds(): void {
    viewRef.current?.measureInWindow((left, top, width) =>
      setBounds({left, top, width}),
    );
  }

  return (
    <DragContext value={controller}>
      <View
        ref={viewRef}
        onLayout={measureBounds}
        className="flex-1 overflow-hidden">
        {children}
        <DragPreview bounds={bounds} />
      </View>
    </DragContext>
  );
}
