import {spawnSync} from 'node:child_process';

it('names a missing prerequisite in one line', () => {
  const {status, stderr} = spawnSync(
    process.execPath,
    ['--import=tsx', 'scripts/dev.ts'],
    {env: {PATH: ''}, encoding: 'utf8'},
  );

  expect({status, stderr}).toEqual({
    status: 1,
    stderr: '"java" is not on PATH: install Java 17 or later.\n',
  });
});
