import {createRequiredContext} from '@/shared/lib/createRequiredContext';
import {createStore, useStore, type StoreApi} from 'zustand';
import type {BoardStop} from '../boardColumn';
import type {DraftEdit} from '../draftEdit';

/** Window coordinates. */
export interface Point {
  x: number;
  y: number;
}

interface DropZone {
  /** Returns the edit that dropping `stop` at `pointer` makes in this zone. */
  findEdit(stop: BoardStop, pointer: Point): DraftEdit | null;
  /** Scrolls one step if `pointer` is near an end of the zone. */
  scrollAtEdge(stop: BoardStop, pointer: Point): void;
}

export interface Drag {
  stop: BoardStop;
  pointer: Point;
  /** The edit that a drop at `pointer` would make. */
  edit: DraftEdit | null;
}

export interface DragController {
  store: StoreApi<{drag: Drag | null}>;
  /** Returns a function that removes `zone`. */
  addZone(zone: DropZone): () => void;
  /** Returns a function that removes `listener`. */
  addDropListener(listener: (edit: DraftEdit) => void): () => void;
  startDrag(stop: BoardStop, pointer: Point): void;
  movePointer(pointer: Point): void;
  endDrag(options: {isCanceled: boolean}): void;
}

function addToSet<TValue>(set: Set<TValue>, value: TValue): () => void {
  set.add(value);
  return () => set.delete(value);
}

export function createDragController(): DragController {
  const store = createStore<{drag: Drag | null}>(() => ({drag: null}));
  const zones = new Set<DropZone>();
  const dropListeners = new Set<(edit: DraftEdit) => void>();

  function updateDrag(stop: BoardStop, pointer: Point): void {
    const edits = [...zones].map(zone => zone.findEdit(stop, pointer));
    store.setState({drag: {stop, pointer, edit: edits.find(Boolean) ?? null}});
  }

  // A pointer that rests at an edge sends no events, so scrolling runs on frames.
  function scrollZones(): void {
    const {drag} = store.getState();
    if (drag && zones.size > 0) {
      zones.forEach(zone => zone.scrollAtEdge(drag.stop, drag.pointer));
      updateDrag(drag.stop, drag.pointer);
      requestAnimationFrame(scrollZones);
    }
  }

  return {
    store,
    addZone: zone => addToSet(zones, zone),
    addDropListener: listener => addToSet(dropListeners, listener),
    startDrag(stop, pointer) {
      updateDrag(stop, pointer);
      requestAnimationFrame(scrollZones);
    },
    movePointer(pointer) {
      const {drag} = store.getState();
      if (drag) {
        updateDrag(drag.stop, pointer);
      }
    },
    endDrag({isCanceled}) {
      const edit = store.getState().drag?.edit;
      // A browser follows the release with a click, which the row ignores while it is still dragged.
      requestAnimationFrame(() => {
        store.setState({drag: null});
        if (edit && !isCanceled) {
          dropListeners.forEach(listener => listener(edit));
        }
      });
    },
  };
}

export const [DragContext, useDragController] =
  createRequiredContext<DragController>('DragContext');

/** Re-renders only when the selected value changes, not on each move of the pointer. */
export function useDrag<TValue>(select: (drag: Drag | null) => TValue): TValue {
  return useStore(useDragController().store, ({drag}) => select(drag));
}

export function useIsDropTarget(driverId: string | null): boolean {
  return useDrag(
    drag => drag?.edit?.type === 'move' && drag.edit.toDriverId === driverId,
  );
}
