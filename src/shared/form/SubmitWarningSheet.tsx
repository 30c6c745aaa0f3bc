import {Button} from '@/shared/ui/Button';
import {Sheet} from '@/shared/ui/Sheet';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {WarnedSubmission} from './useWarnedSubmission';

/** Checking again is the primary action, because the value is probably wrong. */
export function SubmitWarningSheet({
  submission: {warning, confirmWarning, closeWarning},
}: {
  submission: WarnedSubmission;
}): React.JSX.Element | null {
  const {t} = useTranslation();
  if (!warning) {
    return null;
  }
  return (
    <Sheet
      icon={TriangleAlert}
      tone="warning"
      title={warning.title}
      message={warning.message}
      onClose={closeWarning}>
      <View className="flex-row gap-2">
        <Button
          title={t('common.submitWarning.confirm')}
          variant="neutral"
          className="flex-1"
          onPress={confirmWarning}
        />
        <Button
          title={t('common.submitWarning.cancel')}
          className="flex-1"
          onPress={closeWarning}
        />
      </View>
    </Sheet>
  );
}
