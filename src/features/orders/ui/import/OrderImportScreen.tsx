import {DiscardGuard} from '@/shared/form/DiscardGuard';
import {Screen} from '@/shared/ui/Screen';
import {useTranslation} from 'react-i18next';
import {useOrderImportScreen} from '../../model/useOrderImportScreen';
import {ImportInputStep} from './ImportInputStep';
import {ImportPreviewStep} from './ImportPreviewStep';

export function OrderImportScreen(): React.JSX.Element {
  const {t} = useTranslation();
  const model = useOrderImportScreen();
  const {draft} = model;
  return (
    <Screen
      title={t(draft ? 'orders.import.preview' : 'orders.import.title')}
      subtitle={
        draft && 'fileName' in draft.source ? draft.source.fileName : undefined
      }>
      {draft ? (
        <ImportPreviewStep key={draft.importId} draft={draft} model={model} />
      ) : (
        <ImportInputStep model={model} />
      )}
      <DiscardGuard hasUnsavedChanges={model.hasUnsavedInput} />
    </Screen>
  );
}
