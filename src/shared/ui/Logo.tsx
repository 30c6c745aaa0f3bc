import {LIGHT_PALETTE} from '@/shared/theme/palette';
import Route from 'lucide-react-native/icons/route';
import {View} from 'react-native';

interface LogoProps {
  size: number;
  /** Swaps the colours, for use on the brand header. */
  isInverted?: boolean;
}

export function Logo({size, isInverted = false}: LogoProps): React.JSX.Element {
  const {brand, onSolid} = LIGHT_PALETTE;
  return (
    <View
      aria-hidden
      className="items-center justify-center"
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.28,
        backgroundColor: isInverted ? onSolid : brand,
      }}>
      <Route size={size * 0.58} color={isInverted ? brand : onSolid} />
    </View>
  );
}
