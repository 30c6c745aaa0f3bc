import type {Tone} from '@/shared/theme/tones';
import type {LucideIcon} from 'lucide-react-native';
import {View} from 'react-native';
import {IconBox} from './IconBox';
import {Text} from './Text';

interface InfoRowProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  message: string;
}

/** One point of an explanation. */
export function InfoRow({
  icon,
  tone,
  title,
  message,
}: InfoRowProps): React.JSX.Element {
  return (
    <View accessible className="flex-row gap-3">
      <IconBox icon={icon} tone={tone} />
      <View className="flex-1">
        <Text className="font-bold">{title}</Text>
        <Text className="text-sm text-foregroundMuted">{message}</Text>
      </View>
    </View>
  );
}
