import {createRequiredContext} from '@/shared/lib/createRequiredContext';
import type {Tracking} from './createTracking';

/** `useTracking` is available only on a phone. */
export const [TrackingContext, useTracking] =
  createRequiredContext<Tracking>('TrackingContext');
