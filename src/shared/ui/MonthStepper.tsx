import {useFormatters} from '@/shared/i18n/useFormatters';
import {useDisclosure} from '@/shared/lib/useDisclosure';
import {addMonths, type KstMonth} from '@domain/time/kst';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {useTranslation} from 'react-i18next';
import {Pressable} from 'react-native';
import {Icon} from './Icon';
import {MonthSheet} from './MonthSheet';
import {Stepper, type PeriodProps} from './Stepper';
import {Text} from './Text';

const MIN_MONTH = '2000-01';

export function MonthStepper(
  props: Omit<PeriodProps<KstMonth>, 'min'>,
): React.JSX.Element {
  const {t} = useTranslation();
  const {formatMonth} = useFormatters();
  const sheet = useDisclosure();
  return (
    <Stepper
      {...props}
      min={MIN_MONTH}
      previousLabel={t('common.previousMonth')}
      nextLabel={t('common.nextMonth')}
      addPeriods={addMonths}>
      <Pressable
        role="button"
        onPress={sheet.open}
        className="min-h-11 shrink grow flex-row items-center justify-center gap-0.5 rounded-xl hover:bg-control active:opacity-60">
        <Text aria-live="polite" className="shrink text-center font-bold">
          {formatMonth(props.value)}
        </Text>
        <Icon icon={ChevronDown} size={14} color="foregroundMuted" />
      </Pressable>
      {sheet.isOpen && (
        <MonthSheet
          value={props.value}
          min={MIN_MONTH}
          max={props.max}
          onSelect={props.onChange}
          onClose={sheet.close}
        />
      )}
    </Stepper>
  );
}
