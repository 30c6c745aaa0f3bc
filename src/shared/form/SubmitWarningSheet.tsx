import {ConfirmSheet} from '@/shared/ui/ConfirmSheet';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useTranslation} from 'react-i18next';
import type {WarnedSubmission} from './useWarnedSubmission';

interface SubmitWarningSheetProps {
  submission: WarnedSubmission;
  title: string;
  message: string;
  confirmTitle: string;
}

export function SubmitWarningSheet({
  submission,
  ...texts
}: SubmitWarningSheetProps): React.JSX.Element | null {
  const {t} = useTranslation();
  if (!submission.warning.isOpen) {
    return null;
  }
  return (
    <ConfirmSheet
      {...texts}
      icon={TriangleAlert}
      tone="warning"
      cancelTitle={t('common.discard.cancel')}
      onConfirm={submission.confirmWarning}
      onClose={submission.warning.close}
    />
  );
}
