import {Card} from '@/shared/ui/Card';
import {Field} from '@/shared/ui/Field';
import {Select} from '@/shared/ui/Select';
import {useTranslation} from 'react-i18next';
import type {
  ImportDraft,
  ImportPreviewModel,
} from '../../model/useImportPreview';

interface SheetSelectProps {
  draft: ImportDraft;
  model: ImportPreviewModel;
}

export function SheetSelect({
  draft,
  model,
}: SheetSelectProps): React.JSX.Element | null {
  const {t} = useTranslation();
  const {sheetNames, sheetIndex} = draft.preview;
  if (sheetNames.length < 2) {
    return null;
  }
  return (
    <Card>
      <Field
        label={t('orders.import.sheet')}
        hint={t('orders.import.sheetHint')}>
        <Select
          label={t('orders.import.sheet')}
          options={sheetNames.map((label, value) => ({label, value}))}
          value={sheetIndex}
          onChange={index => model.changeOptions(draft, {sheetIndex: index})}
        />
      </Field>
    </Card>
  );
}
