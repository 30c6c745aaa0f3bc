import {Skeleton, SkeletonList} from '@/shared/ui/Skeleton';
import {range} from 'es-toolkit';
import {View} from 'react-native';

export function BoardSkeleton(): React.JSX.Element {
  return (
    <View className="flex-1 overflow-hidden">
      <View className="flex-row gap-6 border-b border-outline bg-card px-4 py-3">
        {range(4).map(index => (
          <Skeleton key={index} className="h-9 w-16" />
        ))}
      </View>
      <Skeleton className="h-2/5 rounded-none" />
      <SkeletonList rowCount={3} />
    </View>
  );
}
