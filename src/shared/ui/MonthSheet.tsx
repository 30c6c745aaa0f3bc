import {useFormatters} from '@/shared/i18n/useFormatters';
import {addMonths, getYear, type KstMonth} from '@domain/time/kst';
import {chunk, range} from 'es-toolkit';
import Calendar from 'lucide-react-native/icons/calendar';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from './Button';
import {Sheet} from './Sheet';
import {Stepper} from './Stepper';
import {Text} from './Text';

const MONTHS_PER_YEAR = 12;
const COLUMN_COUNT = 4;

interface MonthSheetProps {
  value: KstMonth;
  min: KstMonth;
  max?: KstMonth;
  onSelect(month: KstMonth): void;
  onClose(): void;
}

function addYears(year: string, yearCount: number): string {
  return String(Number(year) + yearCount);
}

export function MonthSheet({
  value,
  min,
  max,
  onSelect,
  onClose,
}: MonthSheetProps): React.JSX.Element {
  const {t} = useTranslation();
  const {formatMonthName} = useFormatters();
  const [year, setYear] = useState(getYear(value));
  const months = range(MONTHS_PER_YEAR).map(index =>
    addMonths(`${year}-01`, index),
  );

  function selectMonth(month: KstMonth): void {
    onClose();
    onSelect(month);
  }

  return (
    <Sheet icon={Calendar} title={t('common.selectMonth')} onClose={onClose}>
      <Stepper
        value={year}
        min={getYear(min)}
        max={max && getYear(max)}
        previousLabel={t('common.previousYear')}
        nextLabel={t('common.nextYear')}
        addPeriods={addYears}
        onChange={setYear}>
        <Text aria-live="polite" className="grow text-center font-bold">
          {t('common.formats.year', {year})}
        </Text>
      </Stepper>
      <View className="gap-2">
        {chunk(months, COLUMN_COUNT).map(rowMonths => (
          <View key={rowMonths[0]} className="flex-row gap-2">
            {rowMonths.map(month => (
              <Button
                key={month}
                title={formatMonthName(month)}
                variant={month === value ? 'primary' : 'secondary'}
                isDisabled={max !== undefined && month > max}
                className="flex-1 px-0"
                onPress={() => selectMonth(month)}
              />
            ))}
          </View>
        ))}
      </View>
    </Sheet>
  );
}
