import {useAndroidBackButton} from '@/shared/lib/useAndroidBackButton';
import {useIsWideScreen} from '@/shared/lib/useIsWideScreen';
import type {Tone} from '@/shared/theme/tones';
import {OverlayContainer} from '@gluestack-ui/core/overlay/aria';
import {FocusScope} from '@gluestack-ui/utils/aria';
import {NavigationContext} from '@react-navigation/native';
import type {LucideIcon} from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import {
  lazy,
  Suspense,
  useContext,
  useEffect,
  type PropsWithChildren,
} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, View} from 'react-native';
import {DialogFrame} from './DialogFrame';
import {IconBox} from './IconBox';
import {IconButton} from './IconButton';
import {Text} from './Text';

// The web's sign-in loads without the animation and gesture libraries.
const BottomSheetFrame = lazy(async () => ({
  default: (await import('./BottomSheetFrame')).BottomSheetFrame,
}));

export interface SheetProps extends PropsWithChildren {
  title: string;
  onClose(): void;
  icon?: LucideIcon;
  tone?: Tone;
  message?: string;
}

/**
 * A bottom sheet, or a dialog on a wide screen. It is open while it is mounted.
 *
 * Its children render in a portal, one render after their parent. Keep the state of a text input
 * in a child component (FormTextField does), or Hangul composition breaks.
 */
export function Sheet({
  title,
  onClose,
  icon,
  tone,
  message,
  children,
}: SheetProps): React.JSX.Element {
  const {t} = useTranslation();
  const Frame = useIsWideScreen() ? DialogFrame : BottomSheetFrame;
  const navigation = useContext(NavigationContext);
  useAndroidBackButton(onClose);
  useEffect(() => Keyboard.dismiss(), []);
  // A link or the browser's Back can leave a screen, which stays mounted with its sheet on top.
  useEffect(
    () => navigation?.addListener('blur', onClose),
    [navigation, onClose],
  );

  return (
    <OverlayContainer accessibilityViewIsModal>
      <FocusScope contain restoreFocus autoFocus>
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          tabIndex={0}
          onAccessibilityEscape={onClose}
          onKeyUp={event => event.nativeEvent.key === 'Escape' && onClose()}
          className="flex-1 overflow-hidden web:overflow-clip web:outline-none">
          <Suspense>
            <Frame onClose={onClose}>
              <View className="gap-4">
                <View className="flex-row items-center gap-3">
                  {icon && <IconBox icon={icon} tone={tone} />}
                  <Text
                    role="heading"
                    aria-level={2}
                    className="flex-1 text-xl font-bold">
                    {title}
                  </Text>
                  <IconButton
                    icon={X}
                    label={t('common.close')}
                    onPress={onClose}
                    className="-mr-2"
                  />
                </View>
                {message !== undefined && (
                  <Text className="text-foregroundMuted">{message}</Text>
                )}
                {children}
              </View>
            </Frame>
          </Suspense>
        </View>
      </FocusScope>
    </OverlayContainer>
  );
}
