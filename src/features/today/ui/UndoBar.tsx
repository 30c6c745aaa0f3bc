import {Icon} from '@/shared/ui/Icon';
import {Text} from '@/shared/ui/Text';
import type {RouteStop} from '@domain/model/route';
import Undo2 from 'lucide-react-native/icons/undo-2';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';

interface UndoBarProps {
  stop: RouteStop;
  onUndo(stop: RouteStop): void;
}

/** Confirms the result that was just recorded. It floats over the map, so it neither moves nor covers the next stop's buttons. */
export function UndoBar({stop, onUndo}: UndoBarProps): React.JSX.Element {
  const {t} = useTranslation();
  const result = stop.status === 'failed' ? 'failed' : 'delivered';
  return (
    <View className="absolute inset-x-4 bottom-5 flex-row items-center rounded-2xl bg-foreground pl-4 shadow-lg">
      <Text
        aria-live="polite"
        numberOfLines={1}
        ellipsizeMode="middle"
        className="flex-1 text-sm font-medium text-background">
        {t(`today.stop.recorded.${result}`, {label: stop.label})}
      </Text>
      <Pressable
        role="button"
        onPress={() => onUndo(stop)}
        className="min-h-12 flex-row items-center gap-1.5 px-4 active:opacity-60">
        <Icon icon={Undo2} size={16} color="background" />
        <Text className="text-sm font-bold text-background">
          {t('today.stop.undo')}
        </Text>
      </Pressable>
    </View>
  );
}
