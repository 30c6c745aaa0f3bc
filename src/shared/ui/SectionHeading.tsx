import {View} from 'react-native';
import {Text} from './Text';

interface SectionHeadingProps {
  title: string;
  detail?: string;
}

export function SectionHeading({
  title,
  detail,
}: SectionHeadingProps): React.JSX.Element {
  return (
    <View className="flex-row items-center justify-between gap-3 px-1 pt-2">
      <Text role="heading" aria-level={2} className="text-sm font-bold">
        {title}
      </Text>
      {detail !== undefined && (
        <Text className="shrink text-right text-sm text-foregroundMuted">
          {detail}
        </Text>
      )}
    </View>
  );
}
