import {createFunctions} from '@functions/createFunctions';
import {fakeGeocoder} from './fakeGeocoder';
import {fakePushSender} from './fakePushSender';

export const {api, optimizer, files} = createFunctions({
  geocoder: fakeGeocoder,
  pushSender: fakePushSender,
});
