import {useFormatters} from '@/shared/i18n/useFormatters';
import {Chip} from '@/shared/ui/Chip';
import type {RouteWithStops} from '@domain/deliveries/routeWithStops';
import {sortBy} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

interface RouteDateChipsProps {
  routes: readonly RouteWithStops[];
  selectedRouteId: string;
  onSelect(routeId: string): void;
}

export function RouteDateChips({
  routes,
  selectedRouteId,
  onSelect,
}: RouteDateChipsProps): React.JSX.Element {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  return (
    <View
      role="radiogroup"
      aria-label={t('today.routeDate')}
      className="flex-row flex-wrap gap-x-2">
      {sortBy(routes, ['serviceDate']).map(route => (
        <Chip
          key={route.id}
          text={formatDate(route.serviceDate)}
          isSelected={route.id === selectedRouteId}
          onPress={() => onSelect(route.id)}
        />
      ))}
    </View>
  );
}
