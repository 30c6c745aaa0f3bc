import {Button} from '@/shared/ui/Button';
import {EmptyState} from '@/shared/ui/EmptyState';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import {useTranslation} from 'react-i18next';

interface EmptyTripLogProps {
  isFiltered: boolean;
  onClearFilters(): void;
  onAdd(): void;
}

export function EmptyTripLog({
  isFiltered,
  onClearFilters,
  onAdd,
}: EmptyTripLogProps): React.JSX.Element {
  const {t} = useTranslation();
  if (isFiltered) {
    return (
      <EmptyState icon={SearchX} title={t('tripLog.noMatch')}>
        <Button
          title={t('tripLog.clearFilters')}
          variant="secondary"
          onPress={onClearFilters}
        />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon={NotebookText}
      title={t('tripLog.empty')}
      message={t('tripLog.emptyMessage')}>
      <Button title={t('tripLog.add')} icon={Plus} onPress={onAdd} />
    </EmptyState>
  );
}
