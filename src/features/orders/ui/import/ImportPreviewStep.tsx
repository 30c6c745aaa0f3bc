import {CountProgress} from '@/entities/order/ui/CountProgress';
import {useDisclosure} from '@/shared/lib/useDisclosure';
import {BottomBar} from '@/shared/ui/BottomBar';
import {Button} from '@/shared/ui/Button';
import {Notice} from '@/shared/ui/Notice';
import {MAX_ORDERS_PER_REQUEST} from '@domain/orders/limits';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {ImportDraft} from '../../model/useImportPreview';
import {useImportSubmission} from '../../model/useImportSubmission';
import type {OrderImportScreenModel} from '../../model/useOrderImportScreen';
import {ColumnMappingStep} from './ColumnMappingStep';
import {ImportSummary} from './ImportSummary';
import {PreviewRowList} from './PreviewRowList';
import {SheetSelect} from './SheetSelect';

interface ImportPreviewStepProps {
  draft: ImportDraft;
  model: OrderImportScreenModel;
}

export function ImportPreviewStep({
  draft,
  model,
}: ImportPreviewStepProps): React.JSX.Element {
  const {t} = useTranslation();
  const submission = useImportSubmission(draft, model.finishImport);
  const columnEditor = useDisclosure();
  const count = submission.selectedOrders.length;
  const errorMessage = submission.errorMessage ?? model.errorMessage;

  if (columnEditor.isOpen || draft.preview.mappingStatus === 'incomplete') {
    return (
      <ColumnMappingStep
        draft={draft}
        model={model}
        onCancel={columnEditor.isOpen ? columnEditor.close : model.discardDraft}
      />
    );
  }
  return (
    <>
      <PreviewRowList draft={draft}>
        <SheetSelect draft={draft} model={model} />
        <ImportSummary
          draft={draft}
          submission={submission}
          onEditColumns={columnEditor.open}
        />
      </PreviewRowList>
      <BottomBar>
        {errorMessage !== null && <Notice message={errorMessage} />}
        {submission.isSubmitting && count > MAX_ORDERS_PER_REQUEST && (
          <CountProgress
            title={t('orders.import.saving')}
            completedCount={submission.sentCount}
            totalCount={count}
          />
        )}
        <View className="flex-row gap-2">
          <Button
            title={t('orders.import.changeSource')}
            variant="neutral"
            isDisabled={submission.isSubmitting}
            onPress={model.discardDraft}
          />
          <Button
            title={t('orders.import.submit', {count})}
            className="flex-1"
            isDisabled={count === 0}
            isLoading={submission.isSubmitting || model.isParsing}
            onPress={submission.submit}
          />
        </View>
      </BottomBar>
    </>
  );
}
