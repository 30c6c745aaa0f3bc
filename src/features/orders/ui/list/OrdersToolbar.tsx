import type {Disclosure} from '@/shared/lib/useDisclosure';
import {useIsWideScreen} from '@/shared/lib/useIsWideScreen';
import {Button} from '@/shared/ui/Button';
import {IconButton} from '@/shared/ui/IconButton';
import {Input} from '@/shared/ui/Input';
import {DateStepper} from '@/shared/ui/Stepper';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {OrdersScreenModel} from '../../model/useOrdersScreen';
import {BulkActionsButton} from './BulkActionsButton';

interface OrdersToolbarProps {
  model: OrdersScreenModel;
  /** While it is open, the search input takes the date's place. A wide screen shows both. */
  phoneSearch: Disclosure;
}

export function OrdersToolbar({
  model,
  phoneSearch,
}: OrdersToolbarProps): React.JSX.Element {
  const {t} = useTranslation();
  const isWideScreen = useIsWideScreen();
  const isSearching = phoneSearch.isOpen || model.searchText !== '';

  function closeSearch(): void {
    phoneSearch.close();
    model.setSearchText('');
  }

  return (
    <View className="z-10 -mb-3 w-full max-w-6xl flex-row items-center gap-2 self-center bg-background px-4 pb-1 pt-3">
      {(isWideScreen || !isSearching) && (
        <DateStepper
          value={model.serviceDate}
          onChange={model.setServiceDate}
          className={isWideScreen ? 'w-60' : 'flex-1'}
        />
      )}
      {(isWideScreen || isSearching) && (
        <Input
          icon={Search}
          label={t('orders.list.search')}
          placeholder={t('orders.list.searchPlaceholder')}
          value={model.searchText}
          onChangeText={model.setSearchText}
          autoFocus={phoneSearch.isOpen}
          autoCorrect={false}
          returnKeyType="search"
          trailing={
            isSearching && (
              <IconButton
                icon={X}
                label={t('orders.list.closeSearch')}
                onPress={closeSearch}
              />
            )
          }
          className="flex-1"
        />
      )}
      {isWideScreen && (
        <>
          <Button
            title={t('orders.form.add')}
            icon={Plus}
            variant="secondary"
            onPress={model.openCreateForm}
          />
          <Button
            title={t('orders.import.open')}
            icon={ClipboardPaste}
            onPress={model.openImport}
          />
        </>
      )}
      <BulkActionsButton listedOrders={model.ordersQuery.data ?? []} />
    </View>
  );
}
