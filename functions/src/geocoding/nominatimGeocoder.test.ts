import {registerCleanup} from '@tests/support/cleanup';
import {logger} from 'firebase-functions';
import {once} from 'node:events';
import {createServer} from 'node:http';
import {createNominatimGeocoder} from './nominatimGeocoder';

const ADDRESS = '서울 중구 세종대로 110';
const POSITION = {lat: 37.5667, lng: 126.9784};
const CITY_HALL = {
  lat: '37.5667',
  lon: '126.9784',
  place_rank: 30,
  address: {
    house_number: '110',
    road: '세종대로',
    suburb: '명동',
    borough: '중구',
    city: '서울특별시',
  },
};

const replyWithJson = body => response => response.end(JSON.stringify(body));
const replyWithStatus = (status, headers) => response =>
  response.writeHead(status, headers).end('<html>Blocked</html>');
const leaveUnanswered = () => undefined;

/** The server answers request N with `replies[N]`, and later requests with the last of them. */
async function startGeocoder(replies, options) {
  const requests = [];
  const server = createServer((request, response) => {
    const {pathname, searchParams} = new URL(request.url, 'http://127.0.0.1');
    const reply = replies[requests.length] ?? replies.at(-1);
    requests.push({
      pathname,
      params: Object.fromEntries(searchParams),
      userAgent: request.headers['user-agent'],
    });
    reply(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  registerCleanup(() => server.close().closeAllConnections());
  const baseUrl = new URL(
    `http://127.0.0.1:${server.address().port}/nominatim/`,
  );
  const geocoder = createNominatimGeocoder(baseUrl, {
    retryDelayMs: 1,
    timeoutMs: 30_000,
    ...options,
  });
  return {geocoder, requests};
}

beforeEach(() => {
  const warning = jest.spyOn(logger, 'warn').mockImplementation();
  registerCleanup(() => warning.mockRestore());
});

it('sends only the area, road and number of an address', async () => {
  const {geocoder, requests} = await startGeocoder([replyWithJson([])]);

  await geocoder.geocodeAddress(
    `${ADDRESS}, 301호 홍길동 010-0000-1234 &limit=50`,
  );

  expect(requests).toEqual([
    {
      pathname: '/nominatim/search',
      userAgent: 'Gilog/1.0 (kr.gilog.app)',
      params: {
        q: '서울특별시 중구 세종대로 110',
        format: 'jsonv2',
        countrycodes: 'kr',
        addressdetails: '1',
        'accept-language': 'ko',
        limit: '5',
      },
    },
  ]);
});

it.each(['홍길동 010-0000-1234', '김영구 댁'])(
  'sends nothing for "%s", which is a name',
  async text => {
    const {geocoder, requests} = await startGeocoder([replyWithJson([])]);

    await geocoder.geocodeAddress(text);

    expect(requests).toEqual([]);
  },
);

it('returns the place whose district, road and number match as exact', async () => {
  const street = {
    lat: '37.56',
    lon: '126.97',
    place_rank: 26,
    address: {road: '세종대로'},
  };
  const {geocoder} = await startGeocoder([replyWithJson([street, CITY_HALL])]);

  expect(await geocoder.geocodeAddress(ADDRESS)).toEqual({
    status: 'exact',
    position: POSITION,
  });
});

it.each([
  {house_number: undefined},
  {house_number: '110-1'},
  {road: '세종대로9길'},
  {borough: '종로구'},
  {city: '대전광역시'},
])('returns a place with %o as approximate', async difference => {
  const place = {...CITY_HALL, address: {...CITY_HALL.address, ...difference}};
  const {geocoder} = await startGeocoder([replyWithJson([place])]);

  expect(await geocoder.geocodeAddress(ADDRESS)).toEqual({
    status: 'approximate',
    position: POSITION,
  });
});

it('returns an address that matches in two cities as approximate', async () => {
  const namesake = {
    lat: '36.32',
    lon: '127.42',
    address: {...CITY_HALL.address, city: '대전광역시'},
  };
  const {geocoder} = await startGeocoder([
    replyWithJson([CITY_HALL, namesake]),
  ]);

  expect((await geocoder.geocodeAddress('중구 세종대로 110')).status).toBe(
    'approximate',
  );
});

it('returns an empty reply as notFound', async () => {
  const {geocoder} = await startGeocoder([replyWithJson([])]);

  expect(await geocoder.geocodeAddress(ADDRESS)).toEqual({status: 'notFound'});
});

it.each([
  ['HTTP 429', replyWithStatus(429)],
  ['HTTP 503', replyWithStatus(503)],
  ['a dropped connection', response => response.destroy()],
])('retries after %s', async (_description, failure) => {
  const {geocoder} = await startGeocoder([failure, replyWithJson([CITY_HALL])]);

  expect((await geocoder.geocodeAddress(ADDRESS)).status).toBe('exact');
});

it.each([
  ['lasting throttling', [replyWithStatus(403)]],
  [
    'HTTP 400, without a retry',
    [replyWithStatus(400), replyWithJson([CITY_HALL])],
  ],
  ['an HTML page', [replyWithStatus(200)]],
  [
    'an error object',
    [replyWithJson({error: {code: 500, message: 'Database error'}})],
  ],
])('returns unavailable after %s', async (_description, replies) => {
  const {geocoder} = await startGeocoder(replies);

  expect(await geocoder.geocodeAddress(ADDRESS)).toEqual({
    status: 'unavailable',
  });
});

it('returns unavailable after timeoutMs', async () => {
  const {geocoder} = await startGeocoder([leaveUnanswered], {timeoutMs: 20});

  expect(await geocoder.geocodeAddress(ADDRESS)).toEqual({
    status: 'unavailable',
  });
});

it('does not follow a redirect', async () => {
  const {geocoder, requests} = await startGeocoder(
    [replyWithStatus(302, {Location: '/moved'})],
    {retryCount: 0},
  );

  await geocoder.geocodeAddress(ADDRESS);

  expect(requests.map(request => request.pathname)).toEqual([
    '/nominatim/search',
  ]);
});

it('sends no request for cooldownMs after a lookup has failed three attempts', async () => {
  const {geocoder, requests} = await startGeocoder([replyWithStatus(503)], {
    cooldownMs: 600_000,
  });

  await geocoder.geocodeAddress(ADDRESS);
  await geocoder.geocodeAddress(ADDRESS);

  expect(requests).toHaveLength(3);
});

it('holds a lookup back while maxConcurrency requests are open', async () => {
  const options = {maxConcurrency: 2, retryCount: 0, cooldownMs: 600_000};
  const {geocoder, requests} = await startGeocoder(
    [replyWithStatus(503)],
    options,
  );

  await Promise.all(
    Array.from({length: 5}, () => geocoder.geocodeAddress(ADDRESS)),
  );

  // The other three waited, and so met the cooldown that the first failure started.
  expect(requests).toHaveLength(2);
});

it('findNeighborhoodName returns the suburb of a reverse lookup', async () => {
  const {geocoder} = await startGeocoder([replyWithJson(CITY_HALL)]);

  expect(await geocoder.findNeighborhoodName(POSITION)).toBe('명동');
});

it('findNeighborhoodName returns null outside the map data', async () => {
  const {geocoder} = await startGeocoder([
    replyWithJson({error: 'Unable to geocode'}),
  ]);

  expect(await geocoder.findNeighborhoodName(POSITION)).toBeNull();
});
