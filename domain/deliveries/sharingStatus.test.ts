import {buildMember, buildRoute} from '@dev/fixtures/builders';
import {toEpochMs} from '../time/kst';
import {getSharingStatus, requiresSharing} from './sharingStatus';

const toInstant = time => toEpochMs('2027-01-08', time);

const SAME_DAY_ROUTE = buildRoute({
  serviceDate: '2027-01-08',
  publishedAt: toInstant('07:00'),
  departureAt: toInstant('09:00'),
});
const ADVANCE_ROUTE = {
  ...SAME_DAY_ROUTE,
  publishedAt: toEpochMs('2027-01-07', '18:00'),
};

describe('requiresSharing', () => {
  it.each([
    ['07:00', true],
    ['22:59', true],
    ['23:00', false],
  ])('at %s is %s for a route published at 07:00', (time, expected) => {
    expect(requiresSharing(SAME_DAY_ROUTE, toInstant(time))).toBe(expected);
  });

  it.each([
    ['08:59', false],
    ['09:00', true],
  ])('at %s is %s for a route published the day before', (time, expected) => {
    expect(requiresSharing(ADVANCE_ROUTE, toInstant(time))).toBe(expected);
  });

  it("is true from the driver's first action before departureAt", () => {
    const route = {...ADVANCE_ROUTE, startedAt: toInstant('08:00')};

    expect(requiresSharing(route, toInstant('08:00'))).toBe(true);
  });

  it("is true on a phone whose clock is behind the server's", () => {
    expect(requiresSharing(SAME_DAY_ROUTE, toInstant('06:58'))).toBe(true);
  });

  it('is false for a finished route', () => {
    const route = {...SAME_DAY_ROUTE, status: 'done'};

    expect(requiresSharing(route, toInstant('12:00'))).toBe(false);
  });
});

describe('getSharingStatus', () => {
  it.each([
    [{}, true, 'sharing'],
    [{}, false, 'offDuty'],
    [{sharingPaused: true}, true, 'paused'],
    [{locationConsent: null}, true, 'noConsent'],
    [{locationConsent: {isGranted: false, decidedAt: 0}}, true, 'noConsent'],
  ])('for %j with isOnDuty %s is %s', (overrides, isOnDuty, expected) => {
    expect(getSharingStatus(buildMember(overrides), isOnDuty)).toBe(expected);
  });
});
