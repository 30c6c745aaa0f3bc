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
import {useNavigationApp, type NavigationAppModel} from './useNavigationApp';

const UNDO_OFFER_DURATION_MS = 10_000;

interface OpenSheet {
  name: 'details' | 'failure';
  /** As it was when the sheet opened. */
  stop: RouteStop;
}

/** What a driver can do with a stop, from its card or its sheet. */
export interface StopCommands {
  showDetails(stop: RouteStop): void;
  startNavigation(stop: RouteStop): void;
  markDelivered(stop: RouteStop): void;
  askFailReason(stop: RouteStop): void;
  undoResult(stop: RouteStop): void;
}

export interface RouteViewModel {
  commands: StopCommands;
  navigationApp: NavigationAppModel;
  /** A sheet closes if its stop changes status or leaves the route. */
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
  const sheetStop = route.stops.find(
    ({id, status}) =>
      id === openSheet?.stop.id && status === openSheet.stop.status,
  );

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
      showDetails: stop => setOpenSheet({name: 'details', stop}),
      startNavigation(stop) {
        closeSheet();
        navigationApp.startNavigation(stop);
      },
      markDelivered: delivery.run,
      askFailReason: stop => setOpenSheet({name: 'failure', stop}),
      undoResult: undo.run,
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
