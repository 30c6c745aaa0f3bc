import {spawnSync} from 'node:child_process';

function lintImport(filePath, specifier) {
  const {stdout} = spawnSync(
    'node_modules/.bin/eslint',
    ['--stdin', `--stdin-filename=${filePath}`, '--format=json'],
    {input: `import '${specifier}';\n`, encoding: 'utf8'},
  );
  return JSON.parse(stdout)[0].messages.map(({message}) => message);
}

it.each([
  [
    'src/shared/ui/Example.ts',
    '@/entities/vehicle/model/useVehicles',
    'Imports point one way',
  ],
  [
    'src/features/orders/example.ts',
    '../vehicles/section',
    'A feature imports no other feature',
  ],
  [
    'functions/src/example.ts',
    '@dev/fixtures/builders',
    'Production code imports no development code',
  ],
  ['domain/example.ts', 'firebase/firestore', 'domain/ is pure TypeScript'],
])('%s may not import %s', (filePath, specifier, reason) => {
  expect(lintImport(filePath, specifier)).toEqual([
    expect.stringContaining(reason),
  ]);
});
