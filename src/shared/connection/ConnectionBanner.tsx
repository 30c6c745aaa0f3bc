import {useDisclosure} from '@/shared/lib/useDisclosure';
import {OutboxSheet} from '@/shared/outbox/OutboxSheet';
import {useOutboxItems} from '@/shared/outbox/useOutboxItems';
import {useServices} from '@/shared/services/ServicesContext';
import {TONE_STYLES} from '@/shared/theme/tones';
import {Icon} from '@/shared/ui/Icon';
import {Text} from '@/shared/ui/Text';
import {cn} from '@gluestack-ui/utils/nativewind-utils';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {useStore} from 'zustand';
import {useIsOnline} from './useIsOnline';

const BANNERS = {
  offline: {icon: CloudOff, tone: 'warning', messageKey: 'common.offline'},
  refused: {icon: CloudAlert, tone: 'error', messageKey: 'outbox.refused'},
  delayed: {icon: CloudUpload, tone: 'warning', messageKey: 'outbox.delayed'},
} as const;

const BADGE_STYLES = {
  warning: {className: 'bg-warning', textClassName: 'text-warningSubtle'},
  error: {className: 'bg-error', textClassName: 'text-errorSubtle'},
};

type BannerType = keyof typeof BANNERS;

/** An operation that is sent at once shows no banner, so that the screen does not jump on each save. */
function useBannerType(): BannerType | null {
  const isOnline = useIsOnline();
  const items = useOutboxItems();
  const isDelayed = useStore(
    useServices().outbox.store,
    state => state.isDelayed,
  );
  if (!isOnline) {
    return 'offline';
  }
  if (items.some(item => item.refusal)) {
    return 'refused';
  }
  return isDelayed && items.length > 0 ? 'delayed' : null;
}

interface BannerProps {
  type: BannerType;
  onBadgePress(): void;
}

function Banner({type, onBadgePress}: BannerProps): React.JSX.Element {
  const {t} = useTranslation();
  const pendingCount = useOutboxItems().length;
  const {icon, tone, messageKey} = BANNERS[type];
  const {backgroundClassName, textClassName, iconColor} = TONE_STYLES[tone];

  return (
    <View
      aria-live="polite"
      className={cn(
        'min-h-11 flex-row items-center gap-2 px-4',
        backgroundClassName,
      )}>
      <Icon icon={icon} size={18} color={iconColor} />
      <Text className={cn('flex-1 py-2 text-sm font-medium', textClassName)}>
        {t(messageKey)}
      </Text>
      {pendingCount > 0 && (
        <Pressable
          role="button"
          onPress={onBadgePress}
          className="min-h-11 justify-center active:opacity-70">
          <View
            className={cn(
              'rounded-full px-2.5 py-1',
              BADGE_STYLES[tone].className,
            )}>
            <Text
              className={cn(
                'text-xs font-bold',
                BADGE_STYLES[tone].textClassName,
              )}>
              {t('outbox.badge', {pendingCount})}
            </Text>
          </View>
        </Pressable>
      )}
    </View>
  );
}

export function ConnectionBanner(): React.JSX.Element {
  const bannerType = useBannerType();
  const sheet = useDisclosure();
  return (
    <>
      {bannerType && <Banner type={bannerType} onBadgePress={sheet.open} />}
      {sheet.isOpen && <OutboxSheet onClose={sheet.close} />}
    </>
  );
}
