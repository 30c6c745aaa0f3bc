import {createRequiredContext} from '@/shared/lib/createRequiredContext';
import type {ComponentType, Ref} from 'react';

export interface DateTimeInputProps {
  mode: 'date' | 'time';
  /** The accessible name. */
  label: string;
  /** A KstDate or a KstTime, according to `mode`. */
  value: string | null;
  isInvalid: boolean;
  /** Reports only complete values. */
  onChange(value: string): void;
  /** Makes the value optional. */
  onClear?(): void;
  /** The user left a browser's input partly typed. */
  onIncomplete?(): void;
}

export interface MapFrameHandle {
  postMessage(message: string): void;
}

export interface MapFrameProps {
  ref: Ref<MapFrameHandle>;
  /** The accessible name. */
  title: string;
  onMessage(message: string): void;
}

/** The adapters that are components. */
export interface PlatformComponents {
  DateTimeInput: ComponentType<DateTimeInputProps>;
  /** Hosts the page in `map/`. */
  MapFrame: ComponentType<MapFrameProps>;
  /** While it is mounted, a browser asks before it reloads or closes the page. Absent on a phone. */
  UnloadGuard?: ComponentType;
  /** Returns the keyboard focus to where it was when the user comes back to its screen. Absent on a phone. */
  FocusRestorer?: ComponentType;
}

export const [PlatformComponentsContext, usePlatformComponents] =
  createRequiredContext<PlatformComponents>('PlatformComponentsContext');
