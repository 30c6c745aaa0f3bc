import {useScreenParams} from '@/shared/navigation/useScreenParams';
import {FuelRatesScreen} from './FuelRatesScreen';

/** Starts at the month of the settlement that opened it. */
export function MonthFuelRateScreen(): React.JSX.Element {
  const [params] = useScreenParams('MonthFuelRate');
  return <FuelRatesScreen monthParam={params?.month} />;
}
