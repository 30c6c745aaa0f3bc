import {computeBounds} from '@/shared/map/bounds';
import {EMPTY_SCENE, getScenePositions} from '@/shared/map/scene';
import {expect, test as baseTest} from '@playwright/test';
import {PNG} from 'pngjs';
import {recordPageErrors} from './recordPageErrors';

const DEFAULT_OPTIONS = {
  colorScheme: 'light',
  language: 'ko',
  title: 'Map',
  mode: 'browse',
  padding: {top: 0, right: 0, bottom: 0, left: 0},
};

function createMapDriver(page, events) {
  /** Waits for the next event of `type`, and discards the events before it. */
  async function waitForEvent(type) {
    await expect.poll(() => events.map(event => event.type)).toContain(type);
    const index = events.findIndex(event => event.type === type);
    return events.splice(0, index + 1).at(-1);
  }

  function sendCommand(command) {
    return page.evaluate(
      data => document.dispatchEvent(new MessageEvent('message', {data})),
      JSON.stringify(command),
    );
  }

  /** Sets the options and waits until the camera has stopped and everything is drawn. */
  async function setOptions(options) {
    await sendCommand({
      type: 'setOptions',
      options: {...DEFAULT_OPTIONS, ...options},
    });
    await waitForEvent('idle');
  }

  /** Sends what MapView sends when its props change to `scene` and `fitKey`. */
  async function setScene(scene, fitKey = '') {
    const bounds = computeBounds(getScenePositions({...EMPTY_SCENE, ...scene}));
    await sendCommand({type: 'updateScene', scene});
    await sendCommand({type: 'setFitTarget', target: {bounds, key: fitKey}});
  }

  async function open({url = '/map/index.html', ...options} = {}) {
    await page.goto(url);
    await waitForEvent('ready');
    await setOptions(options);
  }

  /** Returns the colour on the screen at `point`, as `#RRGGBB`. */
  async function readColor(point) {
    const image = PNG.sync.read(await page.screenshot());
    const offset = (point.y * image.width + point.x) * 4;
    return `#${image.data.toString('hex', offset, offset + 3).toUpperCase()}`;
  }

  /** Returns the point on the screen of the first marker of `kind`. */
  function getMarkerPoint(kind) {
    return page
      .locator(`[data-kind=${kind}]`)
      .first()
      .evaluate(element => {
        const {x, y} = element.getBoundingClientRect();
        return {x: Math.round(x), y: Math.round(y)};
      });
  }

  return {
    getLastEvent: () => events.at(-1),
    waitForEvent,
    sendCommand,
    setOptions,
    setScene,
    open,
    readColor,
    getMarkerPoint,
  };
}

export const test = baseTest.extend({
  /** Hosts the map page as a WebView does: with `ReactNativeWebView` and without `fetch`. A console error fails the test. */
  async map({page}, provide) {
    const events = [];
    const errors = [];
    recordPageErrors(page, errors);
    await page.exposeFunction('recordMapEvent', message =>
      events.push(JSON.parse(message)),
    );
    await page.addInitScript(() => {
      window.ReactNativeWebView = {
        postMessage: message => window.recordMapEvent(message),
      };
      window.fetch = () => Promise.reject(new TypeError('fetch is disabled'));
    });

    await provide(createMapDriver(page, events));

    expect(errors).toEqual([]);
  },
});
