import {sum} from 'es-toolkit';
import {gzipSync} from 'node:zlib';
import {expect, test} from './support/fixtures';

// This needs the optimised build that `npm test` serves.
test('sign-in loads at most 600 kB of gzipped JavaScript', async ({page}) => {
  const scriptBodies = [];
  page.on('response', response => {
    if (response.request().resourceType() === 'script') {
      scriptBodies.push(response.body());
    }
  });

  await page.goto('/sign-in');
  await expect(page.getByRole('button', {name: 'Sign in'})).toBeVisible();

  const sizesBytes = (await Promise.all(scriptBodies)).map(
    body => gzipSync(body).length,
  );
  expect(sum(sizesBytes)).toBeLessThanOrEqual(600_000);
});
