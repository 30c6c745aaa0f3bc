import {Button} from '@/shared/ui/Button';
import {EmptyState} from '@/shared/ui/EmptyState';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Package from 'lucide-react-native/icons/package';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import {useTranslation} from 'react-i18next';
import type {OrdersScreenModel} from '../../model/useOrdersScreen';

export function OrdersEmptyState({
  model,
}: {
  model: OrdersScreenModel;
}): React.JSX.Element {
  const {t} = useTranslation();
  if (model.isFiltered) {
    return (
      <EmptyState
        icon={SearchX}
        tone="neutral"
        title={t('orders.list.noMatch')}>
        <Button
          title={t('orders.list.showAll')}
          variant="secondary"
          onPress={model.clearFilters}
        />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon={Package}
      title={t('orders.list.empty')}
      message={t('orders.list.emptyMessage')}>
      <Button
        title={t('orders.import.open')}
        icon={ClipboardPaste}
        onPress={model.openImport}
      />
      <Button
        title={t('orders.form.add')}
        icon={Plus}
        variant="secondary"
        onPress={model.openCreateForm}
      />
    </EmptyState>
  );
}
