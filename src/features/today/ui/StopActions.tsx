import {Button} from '@/shared/ui/Button';
import {isPending} from '@domain/deliveries/progress';
import type {RouteStop} from '@domain/model/route';
import Check from 'lucide-react-native/icons/check';
import Navigation from 'lucide-react-native/icons/navigation';
import Undo2 from 'lucide-react-native/icons/undo-2';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {StopCommands} from '../model/useRouteView';

interface StopActionsProps {
  stop: RouteStop;
  commands: StopCommands;
}

export function StopActions({
  stop,
  commands,
}: StopActionsProps): React.JSX.Element {
  const {t} = useTranslation();
  if (!isPending(stop)) {
    return (
      <Button
        title={t('today.stop.undo')}
        icon={Undo2}
        variant="neutral"
        onPress={() => commands.undoResult(stop)}
      />
    );
  }
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        title={t('today.stop.navigate')}
        icon={Navigation}
        variant="secondary"
        className="grow gap-1.5 px-1.5"
        onPress={() => commands.startNavigation(stop)}
      />
      <Button
        title={t('today.stop.failed')}
        variant="dangerSubtle"
        className="grow px-1.5"
        onPress={() => commands.askFailReason(stop)}
      />
      <Button
        title={t('today.stop.delivered')}
        icon={Check}
        className="grow-[2] gap-1.5 px-1.5"
        onPress={() => commands.markDelivered(stop)}
      />
    </View>
  );
}
