import {View} from 'react-native';
import {Text} from './Text';

interface AvatarProps {
  name: string;
  /** A colour that carries white text. */
  color: string;
  size?: number;
}

export function Avatar({
  name,
  color,
  size = 40,
}: AvatarProps): React.JSX.Element {
  const [initial = ''] = name;
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full"
      style={{width: size, height: size, backgroundColor: color}}>
      <Text allowFontScaling={false} className="text-sm font-bold text-onSolid">
        {initial.toUpperCase()}
      </Text>
    </View>
  );
}
