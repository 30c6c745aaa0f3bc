import {usePlatformComponents} from '@/shared/platform/components';
import {ConfirmSheet} from '@/shared/ui/ConfirmSheet';
import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import PencilOff from 'lucide-react-native/icons/pencil-off';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

/** Asks before the user leaves a screen with unsaved input. */
export function DiscardGuard({
  hasUnsavedChanges,
}: {
  hasUnsavedChanges: boolean;
}): React.JSX.Element {
  const {t} = useTranslation();
  const {UnloadGuard} = usePlatformComponents();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );
  usePreventRemove(hasUnsavedChanges, ({data}) =>
    setBlockedAction(data.action),
  );

  return (
    <>
      {hasUnsavedChanges && UnloadGuard && <UnloadGuard />}
      {blockedAction && (
        <ConfirmSheet
          icon={PencilOff}
          tone="error"
          title={t('common.discard.title')}
          message={t('common.discard.message')}
          cancelTitle={t('common.discard.cancel')}
          confirmTitle={t('common.discard.confirm')}
          onConfirm={() => navigation.dispatch(blockedAction)}
          onClose={() => setBlockedAction(null)}
        />
      )}
    </>
  );
}
