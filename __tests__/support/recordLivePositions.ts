import {loadLivePositionKey} from '@dev/fixtures/saveLivePosition';
import {decryptPosition} from '@domain/deliveries/positionCipher';
import {getCollection} from '@functions/database/database';
import {registerCleanup} from './cleanup';

/** Returns a list that starts with the driver's stored position and receives each later one. */
export async function recordLivePositions(callApi, driver) {
  const key = await loadLivePositionKey(callApi, driver);
  const positions = [];
  await new Promise(resolve => {
    const unsubscribe = getCollection('live')
      .doc(driver.id)
      .onSnapshot(snapshot => {
        positions.push(
          decryptPosition(snapshot.get('coordCipher'), key, driver.id),
        );
        resolve();
      });
    registerCleanup(unsubscribe);
  });
  return positions;
}
