import {useFormatters} from '@/shared/i18n/useFormatters';
import {ListGroup, ListRow} from '@/shared/ui/ListRow';
import type {FuelRatePeriod} from '@domain/company/fuelRates';
import {uniq} from 'es-toolkit';
import {useTranslation} from 'react-i18next';

export function FuelRateHistory({
  periods,
}: {
  periods: readonly FuelRatePeriod[];
}): React.JSX.Element {
  const {t} = useTranslation();
  const {formatMonth, formatKrw} = useFormatters();

  function formatPeriod({firstMonth, lastMonth}: FuelRatePeriod): string {
    if (firstMonth && lastMonth) {
      return uniq([firstMonth, lastMonth]).map(formatMonth).join(' – ');
    }
    if (firstMonth) {
      return t('company.fuelRate.fromMonth', {month: formatMonth(firstMonth)});
    }
    return lastMonth
      ? t('company.fuelRate.untilMonth', {month: formatMonth(lastMonth)})
      : t('company.fuelRate.allMonths');
  }

  return (
    <ListGroup>
      {periods.map(period => (
        <ListRow
          key={String(period.firstMonth)}
          title={formatPeriod(period)}
          value={t('company.fuelRate.perKm', {
            amount: formatKrw(period.rateKrwPerKm),
          })}
        />
      ))}
    </ListGroup>
  );
}
