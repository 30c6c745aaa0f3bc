import {MapView} from '@/shared/map/MapView';
import {act, fireEvent} from '@testing-library/react-native';
import {renderComponent} from '@tests/support/renderComponent';
import {useImperativeHandle} from 'react';
import {View} from 'react-native';

const STOP = {
  id: 'stop',
  label: 'Pharmacy',
  color: '#1B4FD8',
  position: {lat: 37.5, lng: 127},
};
const DRIVER = {
  id: 'driver',
  name: 'Kim',
  color: '#1B4FD8',
  position: {lat: 37.6, lng: 127.1},
};

/** Renders `element` with a frame that records commands and sends only the events that the test gives it. */
async function renderMap(element) {
  const commands = [];

  function MapFrame({ref, onMessage}) {
    useImperativeHandle(ref, () => ({
      postMessage: message => commands.push(JSON.parse(message)),
    }));
    return <View testID="frame" onMessage={onMessage} />;
  }

  const view = await renderComponent(element, {MapFrame});
  return {
    ...view,
    /** Returns the commands since the previous call. */
    takeCommands: () => commands.splice(0),
    sendEvent: event =>
      fireEvent(view.getByTestId('frame'), 'message', JSON.stringify(event)),
  };
}

afterEach(() => jest.useRealTimers());

describe('MapView', () => {
  it('sends nothing before the page is ready', async () => {
    const map = await renderMap(<MapView stops={[STOP]} />);

    expect(map.takeCommands()).toEqual([]);
  });

  it('sends the options first', async () => {
    const map = await renderMap(<MapView padding={{bottom: 300}} />);

    await map.sendEvent({type: 'ready'});

    expect(map.takeCommands()[0]).toEqual({
      type: 'setOptions',
      options: {
        colorScheme: 'light',
        language: 'en',
        title: 'Map',
        mode: 'browse',
        padding: {top: 0, right: 0, bottom: 300, left: 0},
      },
    });
  });

  it('fits everything on the map by default', async () => {
    const map = await renderMap(
      <MapView stops={[STOP]} drivers={[DRIVER]} fitKey="today" />,
    );

    await map.sendEvent({type: 'ready'});

    expect(map.takeCommands()).toContainEqual({
      type: 'setFitTarget',
      target: {
        key: 'today',
        bounds: {west: 127, south: 37.5, east: 127.1, north: 37.6},
      },
    });
  });

  it('resends only the part of the scene whose content changed', async () => {
    const map = await renderMap(<MapView stops={[STOP]} drivers={[DRIVER]} />);
    await map.sendEvent({type: 'ready'});
    map.takeCommands();
    const drivers = [{...DRIVER, progress: '1/9'}];

    await map.rerender(<MapView stops={[{...STOP}]} drivers={drivers} />);

    expect(map.takeCommands()).toEqual([
      {type: 'updateScene', scene: {drivers}},
    ]);
  });

  it('resends the scene after the page has reloaded', async () => {
    const map = await renderMap(<MapView stops={[STOP]} />);
    await map.sendEvent({type: 'ready'});
    map.takeCommands();

    await map.sendEvent({type: 'ready'});

    expect(map.takeCommands()).toContainEqual({
      type: 'updateScene',
      scene: {stops: [STOP]},
    });
  });

  it('shows the loading overlay until the page is idle', async () => {
    const map = await renderMap(<MapView />);
    await map.sendEvent({type: 'ready'});
    expect(map.getByTestId('map-loading')).toBeOnTheScreen();

    await map.sendEvent({type: 'idle', colorScheme: 'light'});

    expect(map.queryByTestId('map-loading')).toBeNull();
  });

  it('names the cause when WebGL is unavailable', async () => {
    const map = await renderMap(<MapView />);

    await map.sendEvent({type: 'webGlUnavailable'});

    expect(map.getByRole('alert')).toHaveTextContent(
      /needs graphics acceleration/,
    );
  });

  it('hides the camera controls when a reloaded page fails', async () => {
    const map = await renderMap(<MapView />);
    await map.sendEvent({type: 'idle', colorScheme: 'light'});
    const fitButton = map.getByRole('button', {name: 'Fit to view'});

    await map.sendEvent({type: 'webGlUnavailable'});

    expect(fitButton).not.toBeOnTheScreen();
  });

  it('reports a page that is not ready after 30 s', async () => {
    jest.useFakeTimers({advanceTimers: true});
    const map = await renderMap(<MapView />);

    await act(() => jest.advanceTimersByTime(30_000));

    expect(map.getByRole('alert')).toHaveTextContent(/The map did not load/);
  });

  it('mounts a new frame when the user retries', async () => {
    const map = await renderMap(<MapView />);
    await map.sendEvent({type: 'webGlUnavailable'});
    const failedFrame = map.getByTestId('frame');

    await fireEvent.press(map.getByRole('button', {name: 'Reload map'}));

    expect(failedFrame).not.toBeOnTheScreen();
    expect(map.getByTestId('map-loading')).toBeOnTheScreen();
  });
});
