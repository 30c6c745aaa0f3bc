import {formatInteger} from '@/shared/i18n/formatters';
import {useTheme} from '@/shared/theme/ThemeProvider';
import {ProgressBar} from '@/shared/ui/ProgressBar';
import {Text} from '@/shared/ui/Text';
import {View} from 'react-native';

interface CountProgressProps {
  title: string;
  completedCount: number;
  totalCount: number;
}

export function CountProgress({
  title,
  completedCount,
  totalCount,
}: CountProgressProps): React.JSX.Element {
  const {colors} = useTheme();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={title}
      aria-valuemin={0}
      aria-valuemax={totalCount}
      aria-valuenow={completedCount}
      className="gap-2">
      <View className="flex-row gap-3">
        <Text className="flex-1 text-sm font-medium">{title}</Text>
        <Text className="text-sm font-bold">{`${formatInteger(completedCount)} / ${formatInteger(totalCount)}`}</Text>
      </View>
      <ProgressBar
        segments={[
          {
            fraction: completedCount / Math.max(totalCount, 1),
            color: colors.brand,
          },
        ]}
      />
    </View>
  );
}
