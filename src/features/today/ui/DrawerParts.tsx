import {Tag} from '@/shared/ui/Tag';
import {isOpen} from '@domain/deliveries/currentRoutes';
import {countPendingStops} from '@domain/deliveries/progress';
import type {RouteWithStops} from '@domain/deliveries/routeWithStops';
import {useTranslation} from 'react-i18next';
import {useDriverDay} from '../model/useDriverDay';
import {FinishDayButton} from './FinishDayButton';

function useOpenRoutes(): RouteWithStops[] {
  return useDriverDay().data?.currentRoutes.filter(isOpen) ?? [];
}

export function StopsLeftBadge(): React.JSX.Element | null {
  const {t} = useTranslation();
  const count = countPendingStops(useOpenRoutes());
  return count > 0 ? (
    <Tag
      text={t('today.stopsLeft', {count})}
      tone="brand"
      className="bg-card"
    />
  ) : null;
}

export function FinishDayDrawerItem(): React.JSX.Element | null {
  const routes = useOpenRoutes();
  return routes.length > 0 ? <FinishDayButton routes={routes} /> : null;
}
