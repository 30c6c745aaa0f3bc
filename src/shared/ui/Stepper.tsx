import {useFormatters} from '@/shared/i18n/useFormatters';
import {useToday} from '@/shared/lib/useNow';
import {addDays, type KstDate} from '@domain/time/kst';
import {cn} from '@gluestack-ui/utils/nativewind-utils';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {IconButton} from './IconButton';
import {Text} from './Text';

/** Dates, months and years are ISO strings, so they compare as text. */
export interface PeriodProps<TPeriod extends string> {
  value: TPeriod;
  onChange(value: TPeriod): void;
  min?: TPeriod;
  max?: TPeriod;
  className?: string;
}

interface StepperProps extends PeriodProps<string>, PropsWithChildren {
  previousLabel: string;
  nextLabel: string;
  addPeriods(value: string, count: number): string;
}

/** Shows its children between the buttons for the previous and the next period. */
export function Stepper({
  value,
  onChange,
  min,
  max,
  className,
  previousLabel,
  nextLabel,
  addPeriods,
  children,
}: StepperProps): React.JSX.Element {
  return (
    <View
      className={cn(
        'min-h-12 flex-row items-center rounded-xl border border-outline bg-card px-px',
        className,
      )}>
      <IconButton
        icon={ChevronLeft}
        label={previousLabel}
        isDisabled={min !== undefined && value <= min}
        onPress={() => onChange(addPeriods(value, -1))}
      />
      {children}
      <IconButton
        icon={ChevronRight}
        label={nextLabel}
        isDisabled={max !== undefined && value >= max}
        onPress={() => onChange(addPeriods(value, 1))}
      />
    </View>
  );
}

export function DateStepper(props: PeriodProps<KstDate>): React.JSX.Element {
  const {t} = useTranslation();
  const dateText = useFormatters().formatDate(props.value);
  const text =
    props.value === useToday()
      ? `${t('common.today')} · ${dateText}`
      : dateText;
  return (
    <Stepper
      {...props}
      previousLabel={t('common.previousDay')}
      nextLabel={t('common.nextDay')}
      addPeriods={addDays}>
      <Text aria-live="polite" className="shrink grow text-center font-bold">
        {text}
      </Text>
    </Stepper>
  );
}
