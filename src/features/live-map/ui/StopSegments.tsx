import {useTheme} from '@/shared/theme/ThemeProvider';
import type {RouteStop} from '@domain/model/route';
import {cn} from '@gluestack-ui/utils/nativewind-utils';
import {View} from 'react-native';

const MAX_SEPARATED_SEGMENT_COUNT = 30;

interface StopSegmentsProps {
  stops: readonly RouteStop[];
  deliveredColor: string;
}

/** A progress bar with one segment per stop. It is decorative: the text beside it states the numbers. */
export function StopSegments({
  stops,
  deliveredColor,
}: StopSegmentsProps): React.JSX.Element {
  const {colors} = useTheme();
  const stylesByStatus = {
    pending: {backgroundColor: colors.outline},
    delivered: {backgroundColor: deliveredColor},
    // An outline, because some route colours are close to red.
    failed: {borderWidth: 1.5, borderColor: colors.error},
  };
  const isSeparated = stops.length <= MAX_SEPARATED_SEGMENT_COUNT;
  return (
    <View
      aria-hidden
      className={cn('h-1.5 flex-row', isSeparated && 'gap-0.5')}>
      {stops.map(stop => (
        <View
          key={stop.id}
          className={cn('flex-1', isSeparated && 'rounded-full')}
          style={stylesByStatus[stop.status]}
        />
      ))}
    </View>
  );
}
