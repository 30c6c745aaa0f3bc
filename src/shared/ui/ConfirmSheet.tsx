import {useAsyncAction} from '@/shared/lib/useAsyncAction';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from './Button';
import {Sheet, type SheetProps} from './Sheet';

interface ConfirmSheetProps extends SheetProps {
  confirmTitle: string;
  cancelTitle?: string;
  /** The sheet closes when this resolves. If it rejects, the sheet stays open and a toast gives the reason. */
  onConfirm(): unknown;
}

/** Asks before an action. With the `error` tone the action is shown as destructive. */
export function ConfirmSheet({
  confirmTitle,
  cancelTitle,
  onConfirm,
  children,
  ...sheetProps
}: ConfirmSheetProps): React.JSX.Element {
  const {t} = useTranslation();
  const confirmation = useAsyncAction(async () => {
    await onConfirm();
    sheetProps.onClose();
  });

  return (
    <Sheet {...sheetProps}>
      {children}
      <View className="flex-row gap-2">
        <Button
          title={cancelTitle ?? t('common.cancel')}
          variant="neutral"
          className="flex-1"
          onPress={sheetProps.onClose}
        />
        <Button
          title={confirmTitle}
          variant={sheetProps.tone === 'error' ? 'danger' : 'primary'}
          className="flex-1"
          isLoading={confirmation.isRunning}
          onPress={confirmation.run}
        />
      </View>
    </Sheet>
  );
}
