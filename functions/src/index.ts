import {createFunctions} from './createFunctions';
import {createProductionGeocoder} from './geocoding/createProductionGeocoder';
import {firestorePushSender} from './push/firestorePushSender';

export const {api, optimizer, files} = createFunctions({
  geocoder: createProductionGeocoder(process.env.GEOCODER_URL),
  pushSender: firestorePushSender,
});
