import {enqueueRouteOperation} from '@/entities/route/model/routeCommands';
import {useDisclosure} from '@/shared/lib/useDisclosure';
import {useServices} from '@/shared/services/ServicesContext';
import {ConfirmSheet} from '@/shared/ui/ConfirmSheet';
import {DrawerItem} from '@/shared/ui/DrawerItem';
import {Notice} from '@/shared/ui/Notice';
import {useIsRecording} from '@/tracking/useTrackingState';
import {countPendingStops} from '@domain/deliveries/progress';
import type {RouteWithStops} from '@domain/deliveries/routeWithStops';
import Moon from 'lucide-react-native/icons/moon';
import {useTranslation} from 'react-i18next';

interface FinishDayProps {
  /** The open routes to finish. */
  routes: readonly RouteWithStops[];
}

function FinishDaySheet({
  routes,
  onClose,
}: FinishDayProps & {onClose(): void}): React.JSX.Element {
  const {t} = useTranslation();
  const services = useServices();
  const isRecording = useIsRecording();

  async function finishDay(): Promise<void> {
    await Promise.all(
      routes.map(route => enqueueRouteOperation(services, 'finishDay', route)),
    );
    services.toasts.showToast(t('today.finishDay.done'));
  }

  return (
    <ConfirmSheet
      title={t('today.finishDay.title')}
      message={t('today.finishDay.message', {count: countPendingStops(routes)})}
      icon={Moon}
      confirmTitle={t('today.finishDay.confirm')}
      onConfirm={finishDay}
      onClose={onClose}>
      {isRecording && (
        <Notice tone="warning" message={t('today.finishDay.tripContinues')} />
      )}
    </ConfirmSheet>
  );
}

export function FinishDayButton({routes}: FinishDayProps): React.JSX.Element {
  const {t} = useTranslation();
  const confirmation = useDisclosure();
  return (
    <>
      <DrawerItem
        icon={Moon}
        title={t('today.finishDay.action')}
        onPress={confirmation.open}
      />
      {confirmation.isOpen && (
        <FinishDaySheet routes={routes} onClose={confirmation.close} />
      )}
    </>
  );
}
