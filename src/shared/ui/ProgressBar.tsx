import {View} from 'react-native';

interface ProgressBarProps {
  /** `fraction` is the segment's share of the full width, from 0 to 1. */
  segments: readonly {fraction: number; color: string}[];
}

/** Decorative: the text beside it states the numbers. */
export function ProgressBar({segments}: ProgressBarProps): React.JSX.Element {
  return (
    <View
      aria-hidden
      className="h-2 flex-row gap-0.5 overflow-hidden rounded-full bg-outline">
      {segments
        .filter(segment => segment.fraction > 0)
        .map(({fraction, color}) => (
          <View
            key={color}
            className="shrink"
            style={{width: `${fraction * 100}%`, backgroundColor: color}}
          />
        ))}
    </View>
  );
}
