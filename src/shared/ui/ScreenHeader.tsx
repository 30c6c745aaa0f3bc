import {useIsWideScreen} from '@/shared/lib/useIsWideScreen';
import {cn} from '@gluestack-ui/utils/nativewind-utils';
import {
  DrawerActions,
  useNavigation,
  useNavigationState,
  useRoute,
} from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Menu from 'lucide-react-native/icons/menu';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {IconButton} from './IconButton';
import {Text} from './Text';

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** IconButtons with the `header` variant. */
  actions?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  actions,
}: ScreenHeaderProps): React.JSX.Element {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const route = useRoute();
  const isFirstScreen = useNavigationState(
    state => state.routes[0].key === route.key,
  );
  const hasMenuButton = !useIsWideScreen() && isFirstScreen;

  return (
    <View className="bg-header" style={{paddingTop: insets.top}}>
      <View
        className={cn(
          'min-h-14 flex-row items-center gap-2 px-1.5',
          isFirstScreen && !hasMenuButton && 'pl-6 pr-4',
        )}>
        {hasMenuButton && (
          <IconButton
            icon={Menu}
            variant="navigation"
            label={t('navigation.openMenu')}
            onPress={() => navigation.dispatch(DrawerActions.openDrawer())}
          />
        )}
        {!isFirstScreen && (
          <IconButton
            icon={ArrowLeft}
            variant="navigation"
            label={t('common.back')}
            onPress={navigation.goBack}
          />
        )}
        <View className="flex-1 flex-row items-baseline gap-3">
          <Text
            role="heading"
            numberOfLines={1}
            className="shrink text-lg font-bold text-onSolid">
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text numberOfLines={1} className="flex-1 text-sm text-white/90">
              {subtitle}
            </Text>
          )}
        </View>
        <View className="flex-row items-center">{actions}</View>
      </View>
    </View>
  );
}
