import * as fc from 'fast-check';
import {offsetPosition} from '../geo/position';
import {listNearbyCells, toGridCell} from './gridCell';

const positionInKorea = fc.record({
  lat: fc.double({min: 33, max: 38.6, noNaN: true}),
  lng: fc.double({min: 125, max: 131, noNaN: true}),
});
const bearingRadians = fc
  .integer({min: 0, max: 359})
  .map(degrees => (degrees * Math.PI) / 180);

function movePosition(position, distanceM, bearing) {
  return offsetPosition(
    position,
    distanceM * Math.cos(bearing),
    distanceM * Math.sin(bearing),
  );
}

it('listNearbyCells includes the cell of any position 74 m away', async () => {
  await fc.assert(
    fc.property(positionInKorea, bearingRadians, (position, bearing) => {
      expect(listNearbyCells(position)).toContainEqual(
        toGridCell(movePosition(position, 74, bearing)),
      );
    }),
    {seed: 1},
  );
});

it('listNearbyCells excludes the cell of any position 300 m away', async () => {
  await fc.assert(
    fc.property(positionInKorea, bearingRadians, (position, bearing) => {
      expect(listNearbyCells(position)).not.toContainEqual(
        toGridCell(movePosition(position, 300, bearing)),
      );
    }),
    {seed: 1},
  );
});
