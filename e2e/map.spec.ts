import {offsetPosition} from '@domain/geo/position';
import {expect} from '@playwright/test';
import {writeFile} from 'node:fs/promises';
import {pathToFileURL} from 'node:url';
import {buildMapPage} from '../scripts/assets/buildMapPage';
import {test} from './support/mapPage';

const CENTER_POINT = {x: 200, y: 200};
const GANGNAM = {lat: 37.5045, lng: 127.049};
const SEA_OFF_BUSAN = {lat: 35.12, lng: 129.18};
const WATER_COLORS = {light: '#B1D5EE', dark: '#102B47'};
const MARKUP = '<img src=x onerror=alert(1)>';
/** Neither archive has tiles of Busan at this `maxZoom`. */
const STREET_LEVEL_METADATA = {minZoom: 4, maxZoom: 14, attribution: ''};

const DEPOT = {id: 'depot', kind: 'depot', position: GANGNAM};
const STOP = {
  id: 'stop',
  label: '새봄약국',
  number: 1,
  color: '#C2410C',
  position: GANGNAM,
};
const DRIVER = {
  id: 'driver',
  name: '김도윤',
  progress: '3/9',
  color: '#1B4FD8',
  position: GANGNAM,
};
const DISTANT_PIN = {
  id: 'pin',
  kind: 'pin',
  position: offsetPosition(GANGNAM, 20_000, 0),
};
const BUSAN_SCENE = {markers: [{...DEPOT, position: SEA_OFF_BUSAN}]};
const BADGE_FILL_POINT = {x: 208, y: 200};
const BACKGROUND_POINT = {x: 100, y: 300};

test.use({
  viewport: {width: 400, height: 400},
  // The flag is a WebView's allowFileAccessFromFileURLs.
  launchOptions: ({launchOptions}, provide) =>
    provide({
      ...launchOptions,
      args: [...launchOptions.args, '--allow-file-access-from-files'],
    }),
});

/** Builds the page with the overview archive and returns its file:// URL. */
async function buildOverviewPage() {
  const outputDirectory = test.info().outputPath('map');
  await buildMapPage('assets/map/overview.pmtiles', outputDirectory);
  return pathToFileURL(`${outputDirectory}/index.html`).href;
}

/** Shows the depot and pans until it is 100 px left of the centre. */
async function showPannedDepot(map, page) {
  await map.open();
  await map.setScene({markers: [DEPOT]});
  await page.getByRole('region', {name: 'Map'}).press('ArrowRight');
  await expect
    .poll(() => map.getMarkerPoint('depot'))
    .toEqual({x: 100, y: 200});
}

test.describe('tiles', () => {
  test('load from file:// without fetch', async ({map}) => {
    await map.open({url: await buildOverviewPage()});

    await map.setScene(BUSAN_SCENE);

    await expect
      .poll(() => map.readColor(BACKGROUND_POINT))
      .toBe(WATER_COLORS.light);
  });

  test('of Busan are scaled from a parent when the file is missing', async ({
    map,
  }) => {
    const url = await buildOverviewPage();
    await writeFile(
      new URL('tiles/metadata.json', url),
      JSON.stringify(STREET_LEVEL_METADATA),
    );
    await map.open({url});

    await map.setScene(BUSAN_SCENE);

    await expect
      .poll(() => map.readColor(BACKGROUND_POINT))
      .toBe(WATER_COLORS.light);
  });

  test('of Busan are scaled from a parent when the server answers with index.html', async ({
    map,
    page,
  }) => {
    await page.route('**/metadata.json', route =>
      route.fulfill({json: STREET_LEVEL_METADATA}),
    );
    await map.open();

    await map.setScene(BUSAN_SCENE);

    await expect
      .poll(() => map.readColor(BACKGROUND_POINT))
      .toBe(WATER_COLORS.light);
  });

  test('follow a change to the dark colour scheme', async ({map}) => {
    await map.open();
    await map.setScene(BUSAN_SCENE);

    await map.setOptions({colorScheme: 'dark'});

    expect(await map.readColor(BACKGROUND_POINT)).toBe(WATER_COLORS.dark);
  });
});

test.describe('markers', () => {
  test('show markup in labels as text', async ({map, page}) => {
    await map.open();

    await map.setScene({
      stops: [{...STOP, label: MARKUP, isSelected: true}],
      drivers: [{...DRIVER, name: MARKUP}],
      markers: [{...DEPOT, label: MARKUP}],
    });

    await expect(page.getByText(MARKUP, {exact: true})).toHaveCount(3);
    await expect(page.locator('img')).toHaveCount(0);
  });

  test('report every stop at the pressed position', async ({map, page}) => {
    await map.open();
    await map.setScene({stops: [STOP, {...STOP, id: 'second', number: 2}]});

    await page.mouse.click(CENTER_POINT.x + 20, CENTER_POINT.y);

    expect(await map.waitForEvent('stopPress')).toMatchObject({
      stopIds: ['stop', 'second'],
    });
  });

  test('report a pressed driver', async ({map, page}) => {
    await map.open();
    await map.setScene({drivers: [DRIVER]});

    await page.getByRole('button', {name: '김도윤 3/9'}).click();

    expect(await map.waitForEvent('driverPress')).toMatchObject({
      driverId: 'driver',
    });
  });

  test("follow a driver's new position", async ({map}) => {
    await map.open();
    await map.setScene({
      markers: [DEPOT],
      drivers: [{...DRIVER, position: DISTANT_PIN.position}],
    });

    await map.setScene({markers: [DEPOT], drivers: [DRIVER]});

    await expect
      .poll(() => map.getMarkerPoint('driver'))
      .toEqual(await map.getMarkerPoint('depot'));
  });
});

test.describe('the camera', () => {
  test('fits the first data inside the padding', async ({map}) => {
    await map.open({padding: {top: 0, right: 0, bottom: 200, left: 0}});

    await map.setScene({markers: [DEPOT]});

    expect(await map.getMarkerPoint('depot')).toEqual({x: 200, y: 100});
  });

  test('brings later data into view before the user has panned', async ({
    map,
  }) => {
    await map.open();
    await map.setScene({markers: [DEPOT]});

    await map.setScene({markers: [DEPOT, DISTANT_PIN]});

    await expect.poll(() => map.getMarkerPoint('pin')).toEqual({x: 200, y: 72});
  });

  test("keeps the user's pan on an update", async ({map, page}) => {
    await showPannedDepot(map, page);

    await map.setScene({markers: [DEPOT, DISTANT_PIN], stops: [STOP]});
    await map.setOptions({padding: {top: 0, right: 0, bottom: 100, left: 0}});

    expect(await map.getMarkerPoint('depot')).toEqual({x: 100, y: 200});
  });

  test('fits again after a pan when fitKey changes', async ({map, page}) => {
    await showPannedDepot(map, page);

    await map.setScene({markers: [DEPOT]}, 'tomorrow');

    await expect.poll(() => map.getMarkerPoint('depot')).toEqual(CENTER_POINT);
  });

  test('fits again after a pan on the fit command', async ({map, page}) => {
    await showPannedDepot(map, page);

    await map.sendCommand({type: 'fit'});

    await expect.poll(() => map.getMarkerPoint('depot')).toEqual(CENTER_POINT);
  });

  test('reports a pressed position as the centre in pick mode', async ({
    map,
    page,
  }) => {
    await map.open({mode: 'pick'});
    await map.setScene({markers: [DEPOT, DISTANT_PIN]});
    const {x, y} = await map.getMarkerPoint('depot');

    await page.mouse.click(x, y);

    await expect
      .poll(() => map.getLastEvent())
      .toEqual({
        type: 'centerChange',
        center: {
          lat: expect.closeTo(GANGNAM.lat, 3),
          lng: expect.closeTo(GANGNAM.lng, 3),
        },
      });
  });
});

test.describe('WebGL', () => {
  test('is reported when it is unavailable', async ({map, page}) => {
    await page.addInitScript(() => {
      HTMLCanvasElement.prototype.getContext = () => null;
    });

    await page.goto('/map/index.html');

    await expect
      .poll(() => map.getLastEvent())
      .toEqual({type: 'webGlUnavailable'});
  });

  test('draws an update that arrived while its context was lost', async ({
    map,
    page,
  }) => {
    await map.open();
    const extension = await page
      .locator('canvas')
      .evaluateHandle(async canvas => {
        const contextExtension = canvas
          .getContext('webgl2')
          .getExtension('WEBGL_lose_context');
        await new Promise(resolve => {
          canvas.addEventListener('webglcontextlost', resolve);
          contextExtension.loseContext();
        });
        return contextExtension;
      });

    await map.setScene({stops: [STOP]});
    await extension.evaluate(contextExtension =>
      contextExtension.restoreContext(),
    );

    await expect.poll(() => map.readColor(BADGE_FILL_POINT)).toBe(STOP.color);
  });
});
