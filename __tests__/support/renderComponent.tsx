import {PlatformComponentsContext} from '@/shared/platform/components';
import {ServicesContext} from '@/shared/services/ServicesContext';
import {ThemeProvider} from '@/shared/theme/ThemeProvider';
import {fakeComponents} from '@dev/fakes/fakeComponents';
import {render} from '@testing-library/react-native';
import {I18nextProvider} from 'react-i18next';
import {registerCleanup} from './cleanup';
import {createTestDevice, startRuntime} from './testDevice';

/** Renders one shared component with the app's services, signed out. `components` replace the fake ones. */
export async function renderComponent(element, components = {}) {
  const {services} = await startRuntime(
    await createTestDevice({isPhone: false}),
  );
  const platformComponents = {...fakeComponents, ...components};

  function Providers({children}) {
    return (
      <ServicesContext value={services}>
        <PlatformComponentsContext value={platformComponents}>
          <I18nextProvider i18n={services.i18n}>
            <ThemeProvider>{children}</ThemeProvider>
          </I18nextProvider>
        </PlatformComponentsContext>
      </ServicesContext>
    );
  }

  const view = await render(element, {wrapper: Providers});
  registerCleanup(view.unmount);
  return view;
}
