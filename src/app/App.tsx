import {
  PlatformComponentsContext,
  type PlatformComponents,
} from '@/shared/platform/components';
import {ServicesContext} from '@/shared/services/ServicesContext';
import {ThemeProvider} from '@/shared/theme/ThemeProvider';
import {ToastHost} from '@/shared/toast/ToastHost';
import {TrackingContext} from '@/tracking/TrackingContext';
import {I18nextProvider} from 'react-i18next';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import type {AppRuntime} from './createAppRuntime';
import {ErrorBoundary} from './ErrorBoundary';
import {NavigationProvider} from './navigation/NavigationProvider';
import {RootNavigator} from './navigation/RootNavigator';

interface AppProps {
  runtime: AppRuntime;
  components: PlatformComponents;
}

export function App({runtime, components}: AppProps): React.JSX.Element {
  return (
    <ServicesContext value={runtime.services}>
      <TrackingContext value={runtime.tracking}>
        <PlatformComponentsContext value={components}>
          <I18nextProvider i18n={runtime.services.i18n}>
            <SafeAreaProvider>
              <ThemeProvider>
                <ErrorBoundary>
                  <NavigationProvider>
                    <RootNavigator />
                  </NavigationProvider>
                </ErrorBoundary>
                <ToastHost />
              </ThemeProvider>
            </SafeAreaProvider>
          </I18nextProvider>
        </PlatformComponentsContext>
      </TrackingContext>
    </ServicesContext>
  );
}
