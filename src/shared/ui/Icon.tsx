import type {ColorToken} from '@/shared/theme/palette';
import {useTheme} from '@/shared/theme/ThemeProvider';
import type {LucideIcon} from 'lucide-react-native';
import {View} from 'react-native';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorToken;
}

/** An icon is decorative: the control or text beside it carries the accessible name. */
export function Icon({
  icon: Glyph,
  size = 20,
  color = 'foreground',
}: IconProps): React.JSX.Element {
  const {colors} = useTheme();
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} />
    </View>
  );
}
