import {FormTextField} from '@/shared/form/FormFields';
import {useFormSubmission} from '@/shared/form/useFormSubmission';
import {useSchemaForm} from '@/shared/form/useSchemaForm';
import {useServices} from '@/shared/services/ServicesContext';
import {Button} from '@/shared/ui/Button';
import {Notice} from '@/shared/ui/Notice';
import {Sheet} from '@/shared/ui/Sheet';
import {addressSearchSchema} from '@domain/api/accountFields';
import type {Position} from '@domain/geo/position';
import Search from 'lucide-react-native/icons/search';
import {useTranslation} from 'react-i18next';

interface AddressSearchSheetProps {
  onFound(position: Position): void;
  onClose(): void;
}

export function AddressSearchSheet({
  onFound,
  onClose,
}: AddressSearchSheetProps): React.JSX.Element {
  const {t} = useTranslation();
  const {callApi, toasts} = useServices();
  const form = useSchemaForm(addressSearchSchema, {address: ''});
  const submission = useFormSubmission(form, async request => {
    const {position, isExact} = await callApi('findAddress', request);
    if (!isExact) {
      toasts.showToast(t('company.position.approximate'), 'info');
    }
    onFound(position);
    onClose();
  });

  return (
    <Sheet
      icon={Search}
      title={t('company.position.findAddress')}
      onClose={onClose}>
      <FormTextField
        control={form.control}
        name="address"
        label={t('company.position.address')}
        placeholder="서울 강남구 테헤란로 152"
        autoComplete="street-address"
        autoCorrect={false}
        returnKeyType="search"
        onSubmitEditing={submission.submit}
      />
      {submission.errorMessage !== null && (
        <Notice message={submission.errorMessage} />
      )}
      <Button
        title={t('company.position.search')}
        isLoading={submission.isSubmitting}
        onPress={submission.submit}
      />
    </Sheet>
  );
}
