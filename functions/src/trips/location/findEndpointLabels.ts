import type {CallableRequest} from '@domain/api/callables';
import {computeDistanceM, type Position} from '@domain/geo/position';
import type {LabeledPosition} from '@domain/model/company';
import type {Member} from '@domain/model/member';
import type {RouteStop} from '@domain/model/route';
import type {Trip} from '@domain/model/trip';
import {toKstDate, type KstDate} from '@domain/time/kst';
import {minBy, round} from 'es-toolkit';
import type {MemberContext} from '../../callable/handler';
import {getCollection, readDocuments} from '../../database/database';
import {readCompany} from '../../database/readCompany';
import {findCellLabel} from './cellLabels';

const MAX_LABEL_DISTANCE_M = 150;
// About 100 m, so that the geocoder does not learn the building.
const GEOCODER_DECIMAL_COUNT = 3;

function roundPosition({lat, lng}: Position): Position {
  return {
    lat: round(lat, GEOCODER_DECIMAL_COUNT),
    lng: round(lng, GEOCODER_DECIMAL_COUNT),
  };
}

function findNearestLabel(
  position: Position,
  candidates: readonly LabeledPosition[],
): string | undefined {
  const getDistanceM = (candidate: Position): number =>
    computeDistanceM(position, candidate);
  const nearbyCandidates = candidates.filter(
    candidate => getDistanceM(candidate) <= MAX_LABEL_DISTANCE_M,
  );
  return minBy(nearbyCandidates, getDistanceM)?.label;
}

function readStops(driver: Member, serviceDate: KstDate): Promise<RouteStop[]> {
  return readDocuments(
    getCollection('routeStops')
      .where('companyId', '==', driver.companyId)
      .where('driverId', '==', driver.id)
      .where('serviceDate', '==', serviceDate)
      .where('isDraft', '==', false),
  );
}

export async function findEndpointLabels(
  {origin, destination, startedAt}: CallableRequest<'finishTrip'>,
  {member, geocoder}: MemberContext,
): Promise<Pick<Trip, 'originLabel' | 'destLabel'>> {
  const [{depot}, stops] = await Promise.all([
    readCompany(member.companyId),
    readStops(member, toKstDate(startedAt)),
  ]);

  async function findLabel(position: Position): Promise<string> {
    return (
      (await findCellLabel(position, member)) ??
      findNearestLabel(position, depot ? [depot] : []) ??
      findNearestLabel(position, stops) ??
      (await geocoder.findNeighborhoodName(roundPosition(position))) ??
      ''
    );
  }

  const [originLabel, destLabel] = await Promise.all([
    origin ? findLabel(origin) : '',
    destination ? findLabel(destination) : '',
  ]);
  return {originLabel, destLabel};
}
