import path from 'node:path';
import {assertProductionSources} from './assertProductionSources';

it('rejects a source under dev/', () => {
  expect(() =>
    assertProductionSources('web', [
      path.resolve('dev/fixtures/testLogins.ts'),
    ]),
  ).toThrow('dev/fixtures/testLogins.ts');
});

it("accepts a dependency's own dev directory", () => {
  expect(() =>
    assertProductionSources('web', ['node_modules/library/dev/index.js']),
  ).not.toThrow();
});
