import {useNow} from '@/shared/lib/useNow';
import type {RouteWithStops} from '@domain/deliveries/routeWithStops';
import {updateEtas} from '@domain/deliveries/updateEtas';
import {MS_PER_MINUTE} from '@domain/time/units';
import {useMemo} from 'react';

/** Returns `route` with ETAs that follow its progress, refreshed every minute. */
export function useCurrentEtas(route: RouteWithStops): RouteWithStops {
  const now = useNow(MS_PER_MINUTE);
  return useMemo(() => updateEtas(route, now), [route, now]);
}
