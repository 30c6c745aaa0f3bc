import {enqueueRouteOperation} from '@/entities/route/model/routeCommands';
import {useAsyncAction} from '@/shared/lib/useAsyncAction';
import type {NavigationApp} from '@/shared/preferences/preferencesService';
import {usePreferences} from '@/shared/preferences/usePreferences';
import {useServices} from '@/shared/services/ServicesContext';
import type {Route, RouteStop} from '@domain/model/route';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform} from 'react-native';
import {buildNavigationUrl} from './navigationUrl';

export interface NavigationAppModel {
  /** Opens the remembered app, or asks for one. */
  startNavigation(stop: RouteStop): void;
  /** The stop for which the driver is being asked to choose an app. */
  destination: RouteStop | undefined;
  openApp(app: NavigationApp, stop: RouteStop): void;
  cancelChoice(): void;
}

export function useNavigationApp(route: Route): NavigationAppModel {
  const {t} = useTranslation();
  const services = useServices();
  const {platform, preferences, toasts} = services;
  const rememberedApp = usePreferences().navigationApp;
  const [destination, setDestination] = useState<RouteStop>();

  const {run: openApp} = useAsyncAction(
    async (app: NavigationApp, stop: RouteStop) => {
      // Android lets sharing start only while this app is still in the foreground.
      if (route.startedAt === null) {
        await enqueueRouteOperation(services, 'startRoute', route);
      }
      try {
        await platform.sharing.openUrl(
          buildNavigationUrl(app, stop, Platform.OS),
        );
      } catch {
        const appName = t(`common.navigationApps.${app}`);
        toasts.showToast(
          t('today.navigationApp.unavailable', {app: appName}),
          'error',
        );
        setDestination(stop);
        return;
      }
      await preferences.updatePreferences({navigationApp: app});
    },
  );

  return {
    startNavigation: stop =>
      rememberedApp ? openApp(rememberedApp, stop) : setDestination(stop),
    destination,
    openApp,
    cancelChoice: () => setDestination(undefined),
  };
}
