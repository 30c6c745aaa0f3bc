import {buildRoute, buildRouteStop} from '@dev/fixtures/builders';
import {range} from 'es-toolkit';
import {buildDispatchDay} from '../../model/dispatchDay';
import {appendUndoStep} from './appendUndoStep';

function appendSteps({stepCount, stopCount}) {
  const stops = range(stopCount).map(() => buildRouteStop());
  const draftRoutes = [{...buildRoute(), stops}];
  const day = buildDispatchDay('company-1', '2027-01-08');
  for (let index = 0; index < stepCount; index++) {
    day.undoSteps = appendUndoStep({day, draftRoutes}, draftRoutes);
  }
  return day.undoSteps;
}

it('keeps at most 20 steps', () => {
  expect(appendSteps({stepCount: 21, stopCount: 10})).toHaveLength(20);
});

it('keeps fewer steps of a draft that would exceed the document size', () => {
  expect(appendSteps({stepCount: 21, stopCount: 4000})).toHaveLength(4);
});
