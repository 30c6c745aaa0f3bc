import {clamp} from 'es-toolkit';
import {useEffect, useEffectEvent, useRef, type RefObject} from 'react';
import type {
  NativeScrollEvent,
  NativeSyntheticEvent,
  ViewInstance,
} from 'react-native';
import type {BoardStop} from '../boardColumn';
import type {DraftEdit} from '../draftEdit';
import {useDragController, type Point} from './dragController';

const SCROLL_EDGE_PX = 32;
const MAX_SCROLL_PX_PER_FRAME = 16;

/** A scrolling list of equally sized items. */
interface DropZoneOptions {
  isHorizontal: boolean;
  /** The distance from one item's start to the next one's. */
  itemSizePx: number;
  /** The length of the content before the first item. */
  leadingPx: number;
  acceptsStop(stop: BoardStop): boolean;
  /** `index` can be outside the list. */
  getEdit(stop: BoardStop, index: number): DraftEdit | null;
  scrollToOffset(offsetPx: number): void;
}

interface DropZoneBindings {
  /** For a View with the bounds of the list. */
  viewportRef: RefObject<ViewInstance | null>;
  handleScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void;
}

/** Is negative near the start and positive near the end, and grows towards the edge. */
function computeScrollStepPx(positionPx: number, lengthPx: number): number {
  const depthPx =
    positionPx - clamp(positionPx, SCROLL_EDGE_PX, lengthPx - SCROLL_EDGE_PX);
  return (depthPx / SCROLL_EDGE_PX) * MAX_SCROLL_PX_PER_FRAME;
}

export function useDropZone(options: DropZoneOptions): DropZoneBindings {
  const controller = useDragController();
  const viewportRef = useRef<ViewInstance>(null);
  const scrollOffsetRef = useRef(0);

  function locatePointer(
    stop: BoardStop,
    {x, y}: Point,
  ): {positionPx: number; lengthPx: number} | null {
    if (!viewportRef.current || !options.acceptsStop(stop)) {
      return null;
    }
    const {left, top, width, height} =
      viewportRef.current.getBoundingClientRect();
    if (x < left || x > left + width || y < top || y > top + height) {
      return null;
    }
    return options.isHorizontal
      ? {positionPx: x - left, lengthPx: width}
      : {positionPx: y - top, lengthPx: height};
  }

  const findEdit = useEffectEvent((stop: BoardStop, pointer: Point) => {
    const location = locatePointer(stop, pointer);
    if (!location) {
      return null;
    }
    const offsetPx =
      scrollOffsetRef.current + location.positionPx - options.leadingPx;
    return options.getEdit(stop, Math.floor(offsetPx / options.itemSizePx));
  });

  const scrollAtEdge = useEffectEvent((stop: BoardStop, pointer: Point) => {
    const location = locatePointer(stop, pointer);
    const stepPx = location
      ? computeScrollStepPx(location.positionPx, location.lengthPx)
      : 0;
    if (stepPx !== 0) {
      options.scrollToOffset(Math.max(0, scrollOffsetRef.current + stepPx));
    }
  });

  useEffect(() => controller.addZone({findEdit, scrollAtEdge}), [controller]);

  return {
    viewportRef,
    handleScroll({nativeEvent: {contentOffset}}) {
      scrollOffsetRef.current = options.isHorizontal
        ? contentOffset.x
        : contentOffset.y;
    },
  };
}
