import {useServices} from '@/shared/services/ServicesContext';
import {Icon} from '@/shared/ui/Icon';
import {Text} from '@/shared/ui/Text';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import {useEffect} from 'react';
import {AccessibilityInfo, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useStore} from 'zustand';

const ICONS = {success: CircleCheck, info: Info, error: CircleAlert};
const DURATIONS_MS = {success: 3500, info: 5000, error: 7000};
// Below the header, where neither the keyboard nor a bottom bar is.
const TOP_OFFSET = 68;

export function ToastHost(): React.JSX.Element | null {
  const {toasts} = useServices();
  const {toast} = useStore(toasts.store);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(toasts.dismissToast, DURATIONS_MS[toast.type]);
    return () => clearTimeout(timer);
  }, [toast, toasts]);

  if (!toast) {
    return null;
  }
  return (
    <View
      className="absolute inset-x-4 items-center"
      style={{top: insets.top + TOP_OFFSET, pointerEvents: 'none'}}>
      <View
        role="alert"
        className="max-w-lg flex-row items-center gap-2.5 rounded-2xl bg-foreground px-4 py-3 shadow-lg">
        <Icon icon={ICONS[toast.type]} color="background" />
        <Text className="shrink text-sm font-medium text-background">
          {toast.message}
        </Text>
      </View>
    </View>
  );
}
