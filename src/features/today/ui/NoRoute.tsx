import {useFormatters} from '@/shared/i18n/useFormatters';
import {EmptyState} from '@/shared/ui/EmptyState';
import {Notice} from '@/shared/ui/Notice';
import type {Route} from '@domain/model/route';
import {toKstTime} from '@domain/time/kst';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';

interface NoRouteProps {
  upcomingRoute: Route | undefined;
}

export function NoRoute({upcomingRoute}: NoRouteProps): React.JSX.Element {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  return (
    <ScrollView contentContainerClassName="grow">
      <EmptyState
        icon={MapPinned}
        title={t('today.empty.title')}
        message={t('today.empty.message')}>
        {upcomingRoute && (
          <Notice
            tone="brand"
            icon={CalendarClock}
            className="shrink"
            message={t('today.empty.upcoming', {
              date: formatDate(upcomingRoute.serviceDate),
              time: toKstTime(upcomingRoute.departureAt),
              count: upcomingRoute.stopCount,
            })}
          />
        )}
      </EmptyState>
    </ScrollView>
  );
}
