import {createFakeStorage} from '@dev/fakes/fakeStorage';
import {range} from 'es-toolkit';
import {createQueryCache} from './queryCache';

let storage;
let cache;

beforeEach(() => {
  storage = createFakeStorage();
  cache = createQueryCache(storage);
});

it('readResult returns the last of two concurrent writes', async () => {
  await Promise.all([
    cache.writeResult('trips', ['first']),
    cache.writeResult('trips', ['second']),
  ]);

  expect(await cache.readResult('trips')).toEqual(['second']);
});

it('writeResult evicts the oldest entry above 60 entries', async () => {
  await Promise.all(
    range(61).map(index => cache.writeResult(`query-${index}`, [])),
  );

  expect(await cache.readResult('query-0')).toBeNull();
});

it('writeResult removes the outdated entry when the new result is too large', async () => {
  await cache.writeResult('trips', ['small']);
  await cache.writeResult('trips', ['x'.repeat(600_000)]);

  expect(await cache.readResult('trips')).toBeNull();
});

it('clear keeps keys outside the cache', async () => {
  await storage.setItem('preferences', '{}');
  await cache.writeResult('trips', []);

  await cache.clear();

  expect(await storage.getAllKeys()).toEqual(['preferences']);
});
