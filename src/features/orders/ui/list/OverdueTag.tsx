import {useFormatters} from '@/shared/i18n/useFormatters';
import {Tag} from '@/shared/ui/Tag';
import type {KstDate} from '@domain/time/kst';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';

export function OverdueTag({
  serviceDate,
}: {
  serviceDate: KstDate;
}): React.JSX.Element {
  const {formatDate} = useFormatters();
  return (
    <Tag tone="brand" icon={CalendarClock} text={formatDate(serviceDate)} />
  );
}
