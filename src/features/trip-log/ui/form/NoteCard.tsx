import {FormTextField} from '@/shared/form/FormFields';
import {Card} from '@/shared/ui/Card';
import {useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {TripFormInput} from '../../model/tripForm';

export function NoteCard(): React.JSX.Element {
  const {t} = useTranslation();
  const {control} = useFormContext<TripFormInput>();
  return (
    <Card>
      <FormTextField
        control={control}
        name="note"
        label={t('tripLog.fields.note')}
        placeholder={t('tripLog.form.notePlaceholder')}
        multiline
      />
    </Card>
  );
}
