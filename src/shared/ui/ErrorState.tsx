import {getErrorMessage} from '@/shared/i18n/getErrorMessage';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import {useTranslation} from 'react-i18next';
import {Button} from './Button';
import {EmptyState} from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry(): void;
}

export function ErrorState({
  error,
  onRetry,
}: ErrorStateProps): React.JSX.Element {
  const {t} = useTranslation();
  return (
    <EmptyState
      icon={CloudAlert}
      tone="error"
      title={t('common.loadFailed')}
      message={getErrorMessage(t, error)}>
      <Button title={t('common.retry')} variant="secondary" onPress={onRetry} />
    </EmptyState>
  );
}
