import {toEpochMs, toKstMonth, type KstDate} from '@domain/time/kst';
import {StackActions, useNavigation} from '@react-navigation/native';

/** Returns a function that goes back to the log, at the month of a saved trip's date. */
export function useReturnToLog(): (date: KstDate) => void {
  const navigation = useNavigation();
  return date => {
    const month = toKstMonth(toEpochMs(date));
    navigation.dispatch(StackActions.popTo('TripLog', {month}, {merge: true}));
  };
}
