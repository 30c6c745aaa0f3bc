import {FormTextField} from '@/shared/form/FormFields';
import {Button} from '@/shared/ui/Button';
import {Notice} from '@/shared/ui/Notice';
import {Sheet} from '@/shared/ui/Sheet';
import type {Order} from '@domain/model/order';
import MapPinPen from 'lucide-react-native/icons/map-pin-pen';
import Search from 'lucide-react-native/icons/search';
import {useTranslation} from 'react-i18next';
import {useAddressCorrection} from '../../model/useAddressCorrection';

interface AddressCorrectionSheetProps {
  order: Order;
  onClose(): void;
}

export function AddressCorrectionSheet({
  order,
  onClose,
}: AddressCorrectionSheetProps): React.JSX.Element {
  const {t} = useTranslation();
  const {form, submission} = useAddressCorrection(order, onClose);
  return (
    <Sheet
      icon={MapPinPen}
      title={t('orders.location.correctAddress')}
      onClose={onClose}>
      <FormTextField
        control={form.control}
        name="address"
        label={t('orders.fields.address')}
        hint={t('orders.location.correctAddressHint')}
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="search"
        onSubmitEditing={submission.submit}
      />
      {submission.errorMessage !== null && (
        <Notice message={submission.errorMessage} />
      )}
      <Button
        title={t('orders.location.search')}
        icon={Search}
        isLoading={submission.isSubmitting}
        onPress={submission.submit}
      />
    </Sheet>
  );
}
