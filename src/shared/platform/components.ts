import {createRequiredContext} from '@/shared/lib/createRequiredContext';
import type {ComponentType, Ref} from 'react';

export interface DateTimeInputProps {
  mode: 'date' | 'time';
  /** The accessible name. */
  label: string;
  /** A KstDate or a KstTime, according to `mode`. */
  value: string | null;
  isInvalid: boolean;
  onChange(value: string): void;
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
}

export const [PlatformComponentsContext, usePlatformComponents] =
  createRequiredContext<PlatformComponents>('PlatformComponentsContext');
