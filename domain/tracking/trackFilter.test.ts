import {SEOUL_CITY_HALL} from '@dev/fixtures/builders';
import {
  buildDriveFixes,
  buildStationaryFix,
  replayFixes,
} from '@dev/fixtures/gpsFixes';
import {range} from 'es-toolkit';
import * as fc from 'fast-check';
import {computePathLengthKm, offsetPosition} from '../geo/position';
import {MS_PER_MINUTE} from '../time/units';
import {filterGpsFix, finishTrack, startTrack} from './trackFilter';

/** Eastwards, one fix a second. */
const buildDrive = (distanceM, speedMps = 10) =>
  buildDriveFixes(SEOUL_CITY_HALL, 0, {distanceM, speedMps});
const buildStandstill = seconds =>
  range(seconds).map(second =>
    buildStationaryFix(SEOUL_CITY_HALL, second * 1000),
  );
const displace = (fix, northM, eastM = 0) => ({
  ...fix,
  ...offsetPosition(fix, northM, eastM),
});
const changeRange = (fixes, start, end, change) =>
  fixes.map((fix, index) =>
    index >= start && index < end ? change(fix) : fix,
  );
const measureM = fixes =>
  Math.round(replayFixes(fixes).track.distanceKm * 1000);
const listPointSeconds = fixes =>
  replayFixes(fixes).acceptedPoints.map(point => point.timestampMs / 1000);

describe('distance', () => {
  it('measures a drive from its first to its last fix', () => {
    expect(measureM(buildDrive(3205))).toBe(3205);
  });

  it('is 0 without a fix', () => {
    expect(measureM([])).toBe(0);
  });

  it('drops a fix with accuracyM > 50', () => {
    expect(
      measureM(buildDrive(1000).map(fix => ({...fix, accuracyM: 50.1}))),
    ).toBe(0);
  });

  it('keeps a fix with accuracyM = 50', () => {
    expect(
      measureM(buildDrive(1000).map(fix => ({...fix, accuracyM: 50}))),
    ).toBe(1000);
  });

  it('measures a drive at 198 km/h', () => {
    expect(measureM(buildDrive(5500, 55))).toBe(5500);
  });

  it('drops fixes that imply more than 200 km/h', () => {
    expect(
      measureM(
        changeRange(buildDrive(1000), 30, 70, fix => displace(fix, 5000)),
      ),
    ).toBe(1000);
  });

  it('follows a drive without reported speeds to within 50 m', () => {
    expect(
      measureM(buildDrive(1000).map(fix => ({...fix, speedMps: null}))),
    ).toBeGreaterThanOrEqual(950);
  });

  it('follows the turns of a drive without reported speeds', () => {
    // Ten legs of 40 m, alternately east and north, with a fix at each corner.
    const fixes = range(11).map(index => ({
      ...displace(
        buildStationaryFix(SEOUL_CITY_HALL, index * 5000),
        40 * Math.floor(index / 2),
        40 * Math.ceil(index / 2),
      ),
      speedMps: null,
    }));

    expect(measureM(fixes)).toBe(400);
  });

  it('measures a crawl in traffic', () => {
    expect(measureM(buildDrive(300, 1.5))).toBe(300);
  });

  it('counts a tunnel as the straight line across it', () => {
    expect(measureM(buildDrive(3000).toSpliced(100, 100))).toBe(3000);
  });

  it('counts a tunnel in which the provider repeats the position of the entrance', () => {
    const fixes = buildDrive(3000);
    const repeatEntrance = fix =>
      buildStationaryFix(fixes[99], fix.timestampMs);

    expect(measureM(changeRange(fixes, 100, 200, repeatEntrance))).toBe(3000);
  });

  it('ignores repeated and out-of-order fixes', () => {
    const fixes = buildDrive(1000);

    expect(measureM(fixes.flatMap(fix => [fix, fix, fixes[0]]))).toBe(1000);
  });

  it('ignores a fix from before the start', () => {
    const track = startTrack(1000);

    expect(
      filterGpsFix(track, buildStationaryFix(SEOUL_CITY_HALL, 999)).track,
    ).toEqual(track);
  });
});

describe('sampling', () => {
  it('takes a point every 5 s at low speed', () => {
    expect(listPointSeconds(buildDrive(45, 3))).toEqual([0, 5, 10, 15]);
  });

  it('takes a point every 20 m at higher speed', () => {
    expect(listPointSeconds(buildDrive(66, 11))).toEqual([0, 2, 4, 6]);
  });
});

describe('wrong positions', () => {
  it.each([1, 10])('adds nothing for %i wrong first fixes', fixCount => {
    expect(
      measureM(
        changeRange(buildStandstill(120), 0, fixCount, fix =>
          displace(fix, 800),
        ),
      ),
    ).toBe(0);
  });

  it.each([1, 3])('adds nothing for %i outliers while parked', fixCount => {
    expect(
      measureM(
        changeRange(buildStandstill(600), 300, 300 + fixCount, fix =>
          displace(fix, 500),
        ),
      ),
    ).toBe(0);
  });

  it('adds nothing for an outlier at the end of a tunnel', () => {
    const fixes = changeRange(buildDrive(3000), 200, 201, fix =>
      displace(fix, 600),
    );

    expect(measureM(fixes.toSpliced(100, 100))).toBe(3000);
  });

  it('adds nothing for a wrong last fix', () => {
    expect(
      measureM(
        changeRange(buildStandstill(120), 119, 120, fix => displace(fix, 500)),
      ),
    ).toBe(0);
  });

  it('adds nothing for one outlier anywhere in a drive', async () => {
    const property = fc.property(
      fc.nat(100),
      fc.integer({min: 100, max: 20_000}),
      (index, errorM) => {
        const distanceM = measureM(
          changeRange(buildDrive(1000), index, index + 1, fix =>
            displace(fix, errorM),
          ),
        );

        expect(distanceM).toBeLessThanOrEqual(1000);
        expect(distanceM).toBeGreaterThanOrEqual(940);
      },
    );

    await fc.assert(property, {seed: 1});
  });
});

describe('position noise', () => {
  const errorArbitrary = fc.tuple(
    fc.integer({min: -15, max: 15}),
    fc.integer({min: -15, max: 15}),
  );
  const addNoise = (fixes, errors) =>
    fixes.map((fix, index) => displace(fix, ...errors[index]));
  const errorsArbitrary = fc.array(errorArbitrary, {
    minLength: 101,
    maxLength: 101,
  });

  it('adds no distance while standing still', async () => {
    const property = fc.property(errorsArbitrary, errors => {
      expect(measureM(addNoise(buildStandstill(101), errors))).toBe(0);
    });

    await fc.assert(property, {seed: 1});
  });

  it('leaves distanceKm equal to the length of the accepted points', async () => {
    const property = fc.property(errorsArbitrary, errors => {
      const {track, acceptedPoints} = replayFixes(
        addNoise(buildDrive(1000), errors),
      );

      expect(track.distanceKm).toBeCloseTo(
        computePathLengthKm(acceptedPoints),
        9,
      );
    });

    await fc.assert(property, {seed: 1});
  });
});

describe('hasSignalGap', () => {
  const hasSignalGap = fixes => replayFixes(fixes).track.hasSignalGap;
  const degrade = fix => ({...fix, accuracyM: 300});

  it('is false after a tunnel of 100 s', () => {
    expect(hasSignalGap(buildDrive(3000).toSpliced(100, 100))).toBe(false);
  });

  it('is true after 3 minutes of driving without a fix', () => {
    expect(hasSignalGap(buildDrive(3000).toSpliced(100, 180))).toBe(true);
  });

  it('is true after 3 minutes of driving with only inaccurate fixes', () => {
    expect(hasSignalGap(changeRange(buildDrive(3000), 100, 280, degrade))).toBe(
      true,
    );
  });

  it.each([
    ['first', 0, 60],
    ['last', 241, 301],
  ])(
    'is true if the %s minute of a drive has only inaccurate fixes',
    (_name, start, end) => {
      expect(
        hasSignalGap(changeRange(buildDrive(3000), start, end, degrade)),
      ).toBe(true);
    },
  );

  it('is false after an inaccurate first fix at a wrong position', () => {
    const fixes = changeRange(buildDrive(3000), 0, 1, fix =>
      degrade(displace(fix, 2000)),
    );

    expect(hasSignalGap(fixes)).toBe(false);
  });

  it('is false after 20 minutes indoors with only inaccurate fixes', () => {
    expect(
      hasSignalGap(changeRange(buildStandstill(1300), 50, 1250, degrade)),
    ).toBe(false);
  });

  it('is true after 20 minutes without any fix, which can hide a round trip', () => {
    expect(hasSignalGap(buildStandstill(1300).toSpliced(50, 1200))).toBe(true);
  });

  it('is true if the signal ends 3 minutes before Stop while driving', () => {
    const {track} = replayFixes(buildDrive(1000));

    expect(
      finishTrack(track, track.lastFixAt + 3 * MS_PER_MINUTE).track
        .hasSignalGap,
    ).toBe(true);
  });
});
