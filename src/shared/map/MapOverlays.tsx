import {useTheme} from '@/shared/theme/ThemeProvider';
import {Button} from '@/shared/ui/Button';
import {Icon} from '@/shared/ui/Icon';
import {Text} from '@/shared/ui/Text';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';
import type {MapPadding} from './protocol';
import type {MapFailure} from './useMapPage';

interface OverlayProps {
  padding: MapPadding;
}

/** Covers the map and centres its children in the part that is not padding. */
function Overlay({
  padding,
  children,
}: PropsWithChildren<OverlayProps>): React.JSX.Element {
  return (
    <View className="absolute inset-0 bg-control">
      <View
        className="absolute items-center justify-center gap-1 px-14"
        style={padding}>
        {children}
      </View>
    </View>
  );
}

export function MapLoadingOverlay({padding}: OverlayProps): React.JSX.Element {
  const {t} = useTranslation();
  const {colors} = useTheme();
  return (
    <Overlay padding={padding}>
      <ActivityIndicator
        testID="map-loading"
        aria-label={t('map.loading')}
        color={colors.foregroundMuted}
      />
    </Overlay>
  );
}

interface MapFailureOverlayProps extends OverlayProps {
  failure: MapFailure;
  onRetry(): void;
}

export function MapFailureOverlay({
  failure,
  padding,
  onRetry,
}: MapFailureOverlayProps): React.JSX.Element {
  const {t} = useTranslation();
  return (
    <Overlay padding={padding}>
      <Icon icon={MapPinOff} size={24} color="foregroundMuted" />
      <Text
        role="alert"
        className="max-w-sm text-center text-sm text-foregroundMuted">
        {t(`map.failures.${failure}`)}
      </Text>
      <Button
        title={t('map.reload')}
        variant="link"
        size="small"
        onPress={onRetry}
      />
    </Overlay>
  );
}
