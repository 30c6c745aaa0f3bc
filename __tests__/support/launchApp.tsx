import {App} from '@/app/App';
// The app loads these two lazily. With a cold cache, compiling them would exceed a query's timeout.
import '@/app/navigation/MemberNavigator';
import '@/shared/ui/BottomSheetFrame';
import {fakeComponents} from '@dev/fakes/fakeComponents';
import {fireEvent, render} from '@testing-library/react-native';
import {registerCleanup} from './cleanup';
import {createConciseQueries} from './conciseQueries';
import {createTestDevice, startRuntime} from './testDevice';

/**
 * Renders the whole app against the emulators, signed in as `user` if one is given. The result has
 * Testing Library's queries and the actions below. A test can launch several apps.
 */
export async function launchApp({user, device: existingDevice} = {}) {
  const device = existingDevice ?? (await createTestDevice());
  const runtime = await startRuntime(device, user);
  const view = await render(
    <App runtime={runtime} components={fakeComponents} />,
  );
  registerCleanup(view.unmount);
  const queries = createConciseQueries(view);

  /** Waits for an enabled control and presses it. Of several matches it takes the last, which is the topmost. */
  async function press(name, role = 'button') {
    const controls = await queries.findAllByRole(role, {name, disabled: false});
    await fireEvent.press(controls.at(-1));
  }

  /** Replaces the text of the input with `label`. */
  async function fill(label, text) {
    const elements = await queries.findAllByLabelText(label);
    const input = elements.findLast(element => element.type === 'TextInput');
    await fireEvent.changeText(input, text);
  }

  /**
   * Presses an item of the closed drawer. Under Jest an animated prop updates only on a render, so a
   * drawer that had finished opening would keep hiding the screen after it closed.
   */
  async function openSection(name, role = 'link') {
    await queries.findAllByRole('button', {name: 'Open menu'});
    await fireEvent.press(
      await queries.findByRole(role, {name, includeHiddenElements: true}),
    );
  }

  async function kill() {
    await view.unmount();
    await runtime.kill();
  }

  return {...view, ...queries, device, runtime, press, fill, openSection, kill};
}
