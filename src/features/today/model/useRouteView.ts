import {
  reportStopResult,
  undoStopResult,
} from '@/entities/route/model/routeCommands';
import {useAsyncAction} from '@/shared/lib/useAsyncAction';
import {useServices} from '@/shared/services/ServicesContext';
import {isPending} from '@domain/deliveries/progress';
import type {RouteWithStops} from '@domain/deliveries/routeWithStops';
import type {StopReport} from '@domain/deliveries/stopResult';
import type {RouteStop} from '@domain/model/route';
import {useEffect, useState} from 'react';
import {useDoubleTapGuard} from './useDoubleTapGuard';
import {useNavigationApp, type NavigationAppModel} from './useNavigationApp';

const UNDO_OFFER_DURATION_MS = 10_000;

interface OpenSheet {
  name: 'details' | 'failure';
  stopId: string;
}

/** What a driver can do with a stop, from its card or its sheet. */
export interface StopCommands {
  showDetails(stop: Pick<RouteStop, 'id'>): void;
  startNavigation(stop: RouteStop): void;
  markDelivered(stop: RouteStop): void;
  askFailReason(stop: RouteStop): void;
  undoResult(stop: RouteStop): void;
  canMarkDelivered: boolean;
}

export interface RouteViewModel {
  commands: StopCommands;
  navigationApp: NavigationAppModel;
  /** A sheet closes if its stop leaves the route. */
  sheet: {name: OpenSheet['name']; stop: RouteStop} | undefined;
  closeSheet(): void;
  markFailed(stop: RouteStop, failReason: string): Promise<void>;
  /** The stop whose result was just recorded. After a route's last stop, another route may be shown. */
  undoableStop: RouteStop | undefined;
}

export function useRouteView(
  route: RouteWithStops,
  currentRoutes: readonly RouteWithStops[],
): RouteViewModel {
  const services = useServices();
  const navigationApp = useNavigationApp(route);
  const [openSheet, setOpenSheet] = useState<OpenSheet>();
  const [lastReport, setLastReport] = useState<{stopId: string}>();
  const sheetStop = route.stops.find(({id}) => id === openSheet?.stopId);
  const isNextStopNew = useDoubleTapGuard(route.stops.find(isPending)?.id);

  useEffect(() => {
    const timer = setTimeout(
      () => setLastReport(undefined),
      UNDO_OFFER_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [lastReport]);

  function closeSheet(): void {
    setOpenSheet(undefined);
  }

  async function recordResult(
    stop: RouteStop,
    report: StopReport,
  ): Promise<void> {
    await reportStopResult(services, stop, report);
    setLastReport({stopId: stop.id});
    closeSheet();
  }

  const delivery = useAsyncAction((stop: RouteStop) =>
    recordResult(stop, {status: 'delivered', failReason: null}),
  );
  const undo = useAsyncAction(async (stop: RouteStop) => {
    await undoStopResult(services, stop);
    closeSheet();
  });

  return {
    commands: {
      showDetails: ({id}) => setOpenSheet({name: 'details', stopId: id}),
      startNavigation(stop) {
        closeSheet();
        navigationApp.startNavigation(stop);
      },
      markDelivered: stop => void delivery.run(stop),
      askFailReason: ({id}) => setOpenSheet({name: 'failure', stopId: id}),
      undoResult: undo.run,
      canMarkDelivered: !delivery.isRunning && !isNextStopNew,
    },
    navigationApp,
    sheet: openSheet && sheetStop && {name: openSheet.name, stop: sheetStop},
    closeSheet,
    markFailed: (stop, failReason) =>
      recordResult(stop, {status: 'failed', failReason}),
    undoableStop: currentRoutes
      .flatMap(({stops}) => stops)
      .find(stop => stop.id === lastReport?.stopId && !isPending(stop)),
  };
}
