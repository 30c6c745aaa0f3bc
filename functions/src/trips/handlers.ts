import type {tripCallables} from '@domain/api/trips';
import type {Handlers} from '../callable/handler';
import {addTrip} from './addTrip';
import {deleteTrip} from './deleteTrip';
import {discardTrip} from './discardTrip';
import {editTrip} from './editTrip';
import {finishTrip} from './finishTrip';
import {getTripTrack} from './getTripTrack';
import {startTrip} from './startTrip';
import {uploadTrackChunk} from './uploadTrackChunk';

export const tripHandlers: Handlers<typeof tripCallables> = {
  addTrip,
  deleteTrip,
  discardTrip,
  editTrip,
  finishTrip,
  getTripTrack,
  startTrip,
  uploadTrackChunk,
};
