import {BottomBar} from '@/shared/ui/BottomBar';
import {Button} from '@/shared/ui/Button';
import {ListGroup, ListRow} from '@/shared/ui/ListRow';
import {Notice} from '@/shared/ui/Notice';
import type {Option} from '@/shared/ui/option';
import {ScrollContent} from '@/shared/ui/ScrollContent';
import {Select} from '@/shared/ui/Select';
import {toColumnLetters} from '@domain/orders/import/columnLetters';
import {
  IMPORT_FIELDS,
  isMappingComplete,
  type ColumnSummary,
} from '@domain/orders/import/types';
import {compact} from 'es-toolkit';
import type {TFunction} from 'i18next';
import Columns3 from 'lucide-react-native/icons/columns-3';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {
  ImportDraft,
  ImportPreviewModel,
} from '../../model/useImportPreview';
import {SheetSelect} from './SheetSelect';

interface ColumnMappingStepProps {
  draft: ImportDraft;
  model: ImportPreviewModel;
  onCancel(): void;
}

function toColumnOption(
  t: TFunction,
  {index, title, sample}: ColumnSummary,
): Option<number | undefined> {
  const columnName = t('orders.import.columns.name', {
    letters: toColumnLetters(index + 1),
  });
  return {
    value: index,
    label: title || columnName,
    description: compact([title && columnName, sample]).join(' · '),
  };
}

export function ColumnMappingStep({
  draft,
  model,
  onCancel,
}: ColumnMappingStepProps): React.JSX.Element {
  const {t} = useTranslation();
  const {columns, sheetIndex} = draft.preview;
  const [mapping, setMapping] = useState(draft.preview.mapping);
  const columnOptions = columns.map(column => toColumnOption(t, column));
  const optionalOptions = [
    {value: undefined, label: t('orders.import.columns.unused')},
    ...columnOptions,
  ];

  return (
    <>
      <ScrollContent>
        <Notice
          tone="brand"
          icon={Columns3}
          message={t('orders.import.columns.message')}
        />
        <SheetSelect draft={draft} model={model} />
        <ListGroup>
          {IMPORT_FIELDS.map(field => {
            const isRequired = field === 'label' || field === 'address';
            const select = (
              <Select
                label={t(`orders.fields.${field}`)}
                options={isRequired ? columnOptions : optionalOptions}
                value={mapping[field]}
                isInvalid={isRequired && mapping[field] === undefined}
                onChange={index => setMapping({...mapping, [field]: index})}
                className="w-3/5"
              />
            );
            return (
              <ListRow
                key={field}
                title={t(`orders.fields.${field}`)}
                trailing={select}
              />
            );
          })}
        </ListGroup>
      </ScrollContent>
      <BottomBar>
        {model.errorMessage !== null && <Notice message={model.errorMessage} />}
        <View className="flex-row gap-2">
          <Button
            title={t('common.cancel')}
            variant="neutral"
            className="min-w-24"
            onPress={onCancel}
          />
          <Button
            title={t('orders.import.columns.apply')}
            className="flex-1"
            isDisabled={!isMappingComplete(mapping)}
            isLoading={model.isParsing}
            onPress={() => model.changeOptions(draft, {sheetIndex, mapping})}
          />
        </View>
      </BottomBar>
    </>
  );
}
