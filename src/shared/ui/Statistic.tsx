import {View} from 'react-native';
import {Text} from './Text';

interface StatisticProps {
  label: string;
  value: string;
  className?: string;
}

export function Statistic({
  label,
  value,
  className,
}: StatisticProps): React.JSX.Element {
  return (
    <View accessible className={className}>
      <Text className="text-xs text-foregroundMuted">{label}</Text>
      <Text className="text-lg font-bold">{value}</Text>
    </View>
  );
}
