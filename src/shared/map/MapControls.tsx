import {useAndroidBackButton} from '@/shared/lib/useAndroidBackButton';
import type {Disclosure} from '@/shared/lib/useDisclosure';
import {useIsWideScreen} from '@/shared/lib/useIsWideScreen';
import {IconButton} from '@/shared/ui/IconButton';
import {useIsFocused} from '@react-navigation/native';
import Focus from 'lucide-react-native/icons/focus';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import Minimize2 from 'lucide-react-native/icons/minimize-2';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {MapMode, MapPadding} from './protocol';
import type {MapPage} from './useMapPage';

interface MapControlsProps extends PropsWithChildren {
  page: MapPage;
  mode: MapMode;
  padding: MapPadding;
  fullScreen?: Disclosure;
}

function ExitFullScreenButton({onPress}: {onPress(): void}): React.JSX.Element {
  const {t} = useTranslation();
  useAndroidBackButton(onPress, useIsFocused());
  return (
    <IconButton
      variant="floating"
      icon={Minimize2}
      label={t('map.exitFullScreen')}
      onPress={onPress}
    />
  );
}

export function MapControls({
  page,
  mode,
  padding,
  fullScreen,
  children,
}: MapControlsProps): React.JSX.Element {
  const {t} = useTranslation();
  const isWideScreen = useIsWideScreen();
  const canMoveCamera = mode !== 'static' && page.drawnColorScheme !== null;

  return (
    <View
      className="absolute m-3 gap-2"
      style={{top: padding.top, right: padding.right}}>
      {fullScreen &&
        (fullScreen.isOpen ? (
          <ExitFullScreenButton onPress={fullScreen.close} />
        ) : (
          <IconButton
            variant="floating"
            icon={Maximize2}
            label={t('map.enterFullScreen')}
            onPress={fullScreen.open}
          />
        ))}
      {canMoveCamera && mode === 'browse' && (
        <IconButton
          variant="floating"
          icon={Focus}
          label={t('map.fit')}
          onPress={() => page.sendCommand({type: 'fit'})}
        />
      )}
      {canMoveCamera && (isWideScreen || mode === 'pick') && (
        <>
          <IconButton
            variant="floating"
            icon={Plus}
            label={t('map.zoomIn')}
            onPress={() => page.sendCommand({type: 'zoom', zoomDelta: 1})}
          />
          <IconButton
            variant="floating"
            icon={Minus}
            label={t('map.zoomOut')}
            onPress={() => page.sendCommand({type: 'zoom', zoomDelta: -1})}
          />
        </>
      )}
      {children}
    </View>
  );
}
