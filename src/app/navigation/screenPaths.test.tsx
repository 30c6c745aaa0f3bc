import {SCREEN_PATHS} from './screenPaths';
import {SECTIONS} from './sections';

it.each(SECTIONS)(
  'lists a path for each screen of section $id, in order',
  ({id, screens}) => {
    expect(Object.keys(SCREEN_PATHS[id])).toEqual(
      screens.map(screen => screen.name),
    );
  },
);
