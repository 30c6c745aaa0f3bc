import type {MapFrameHandle} from '@/shared/platform/components';
import type {ColorScheme} from '@/shared/theme/palette';
import {MS_PER_SECOND} from '@domain/time/units';
import type {Position} from '@domain/geo/position';
import {useEffect, useRef, useState, type RefObject} from 'react';
import type {MapCommand, MapEvent} from './protocol';

const LOAD_TIMEOUT_MS = 30 * MS_PER_SECOND;

export type MapFailure = 'loadTimeout' | 'webGlUnavailable';

export interface MapEventHandlers {
  /** Receives every stop of the pressed marker, starting with the one that it shows. */
  onStopPress?(stopIds: string[]): void;
  onDriverPress?(driverId: string): void;
  onBackgroundPress?(): void;
  /** Called when the user moves the map in `pick` mode. */
  onCenterChange?(center: Position): void;
}

export interface MapPage {
  frameRef: RefObject<MapFrameHandle | null>;
  /** Changes to remount the frame. */
  frameKey: number;
  /** Counts the `ready` events. After each one the page needs its whole state. */
  loadCount: number;
  drawnColorScheme: ColorScheme | null;
  failure: MapFailure | null;
  handleMessage(message: string): void;
  sendCommand(command: MapCommand): void;
  reload(): void;
}

/** Tracks the life cycle of the map page and passes its events to `handlers`. */
export function useMapPage(handlers: MapEventHandlers): MapPage {
  const frameRef = useRef<MapFrameHandle>(null);
  const [frameKey, setFrameKey] = useState(0);
  const [loadCount, setLoadCount] = useState(0);
  const [drawnColorScheme, setDrawnColorScheme] = useState<ColorScheme | null>(
    null,
  );
  const [failure, setFailure] = useState<MapFailure | null>(null);

  // An iframe reports no error when its page cannot be loaded.
  useEffect(() => {
    if (loadCount > 0) {
      return;
    }
    const timer = setTimeout(
      () => setFailure(knownFailure => knownFailure ?? 'loadTimeout'),
      LOAD_TIMEOUT_MS,
    );
    return () => clearTimeout(timer);
  }, [frameKey, loadCount]);

  function handleMessage(message: string): void {
    const event: MapEvent = JSON.parse(message);
    switch (event.type) {
      case 'ready':
        setFailure(null);
        setDrawnColorScheme(null);
        return setLoadCount(count => count + 1);
      case 'idle':
        return setDrawnColorScheme(event.colorScheme);
      case 'webGlUnavailable':
        setDrawnColorScheme(null);
        return setFailure('webGlUnavailable');
      case 'stopPress':
        return handlers.onStopPress?.(event.stopIds);
      case 'driverPress':
        return handlers.onDriverPress?.(event.driverId);
      case 'backgroundPress':
        return handlers.onBackgroundPress?.();
      case 'centerChange':
        return handlers.onCenterChange?.(event.center);
    }
  }

  function sendCommand(command: MapCommand): void {
    frameRef.current?.postMessage(JSON.stringify(command));
  }

  function reload(): void {
    setFailure(null);
    setLoadCount(0);
    setFrameKey(key => key + 1);
  }

  return {
    frameRef,
    frameKey,
    loadCount,
    drawnColorScheme,
    failure,
    handleMessage,
    sendCommand,
    reload,
  };
}

/** Sends `command` when its content changes and after each load of the page. */
export function useSyncedCommand(
  {frameRef, loadCount}: MapPage,
  command: MapCommand,
): void {
  const message = JSON.stringify(command);
  useEffect(() => {
    if (loadCount > 0) {
      frameRef.current?.postMessage(message);
    }
  }, [frameRef, loadCount, message]);
}
