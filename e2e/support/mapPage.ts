import {computeBounds} from '@/shared/map/bounds';
import {EMPTY_SCENE, getScenePositions} from '@/shared/map/scene';
import {expect} from '@playwright/test';

const DEFAULT_OPTIONS = {
  colorScheme: 'light',
  language: 'ko',
  title: 'Map',
  mode: 'browse',
  padding: {top: 0, right: 0, bottom: 0, left: 0},
};

/** Loads the map page as an Android WebView does: with `ReactNativeWebView` and without `fetch`. */
export async function loadMapPage(page, url = '/map/index.html') {
  const events = [];
  const errors = [];
  page.on('pageerror', error => errors.push(error.message));
  page.on('console', message => {
    if (
      message.type() === 'error' &&
      !message.text().startsWith('Failed to load resource')
    ) {
      errors.push(message.text());
    }
  });
  await page.exposeFunction('recordMapEvent', message =>
    events.push(JSON.parse(message)),
  );
  await page.addInitScript(() => {
    window.ReactNativeWebView = {
      postMessage: message => window.recordMapEvent(message),
    };
    window.fetch = () => Promise.reject(new TypeError('fetch is disabled'));
  });
  await page.goto(url);

  /** Waits for the next event of `type`, and discards the events before it. */
  async function waitForEvent(type) {
    await expect.poll(() => events.map(event => event.type)).toContain(type);
    const index = events.findIndex(event => event.type === type);
    return events.splice(0, index + 1).at(-1);
  }

  function sendCommands(...commands) {
    return page.evaluate(
      messages =>
        messages.forEach(data =>
          document.dispatchEvent(new MessageEvent('message', {data})),
        ),
      commands.map(command => JSON.stringify(command)),
    );
  }

  return {events, errors, waitForEvent, sendCommands};
}

/** Returns the commands that MapView sends when its props change to `scene` and `fitKey`. */
export function createSceneCommands(scene, fitKey = '') {
  const bounds = computeBounds(getScenePositions({...EMPTY_SCENE, ...scene}));
  return [
    {type: 'updateScene', scene},
    {type: 'setFitTarget', target: {bounds, key: fitKey}},
  ];
}

/** Loads the map page and waits until it has drawn `scene`. */
export async function showMapScene(page, scene, {url, ...options} = {}) {
  const map = await loadMapPage(page, url);
  await map.waitForEvent('ready');
  await map.sendCommands(
    {type: 'setOptions', options: {...DEFAULT_OPTIONS, ...options}},
    ...createSceneCommands(scene),
  );
  await map.waitForEvent('idle');
  return map;
}
