import {cn} from '@gluestack-ui/utils/nativewind-utils';
import {range} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from './Card';

/** A placeholder block. `className` gives its size. */
export function Skeleton({className}: {className: string}): React.JSX.Element {
  return <View className={cn('rounded-lg bg-control', className)} />;
}

interface SkeletonListProps {
  rowCount?: number;
  className?: string;
}

export function SkeletonList({
  rowCount = 4,
  className,
}: SkeletonListProps): React.JSX.Element {
  const {t} = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      className={cn('w-full max-w-6xl gap-2 self-center p-4', className)}>
      {range(rowCount).map(index => (
        <Card key={index} className="flex-row items-center gap-3">
          <Skeleton className="h-11 w-11 rounded-xl" />
          <View className="flex-1 gap-2">
            <Skeleton className="h-4 w-2/5" />
            <Skeleton className="h-3 w-3/4" />
          </View>
        </Card>
      ))}
    </View>
  );
}
