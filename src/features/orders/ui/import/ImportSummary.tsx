import {useFormatters} from '@/shared/i18n/useFormatters';
import {Card} from '@/shared/ui/Card';
import {ListGroup, ListRow} from '@/shared/ui/ListRow';
import {Notice} from '@/shared/ui/Notice';
import {Tag} from '@/shared/ui/Tag';
import {Text} from '@/shared/ui/Text';
import {IMPORT_FIELDS} from '@domain/orders/import/types';
import Columns3 from 'lucide-react-native/icons/columns-3';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {ImportDraft} from '../../model/useImportPreview';
import type {ImportSubmission} from '../../model/useImportSubmission';
import {SkipSwitches} from './SkipSwitches';

interface ImportTotalsProps {
  draft: ImportDraft;
  submission: ImportSubmission;
}

function ImportTotals({
  draft: {preview, serviceDate},
  submission,
}: ImportTotalsProps): React.JSX.Element {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  const counts = [
    {name: 'errorCount', value: preview.errors.length, tone: 'error'},
    {
      name: 'importedCount',
      value: submission.alreadyImportedCount,
      tone: 'neutral',
    },
    {name: 'mergedCount', value: preview.mergedRowCount, tone: 'brand'},
  ] as const;
  return (
    <Card className="items-center gap-1 rounded-3xl pt-5">
      <Text className="text-sm text-foregroundMuted">
        {t('orders.import.summary', {date: formatDate(serviceDate)})}
      </Text>
      <Text className="text-3xl font-bold">
        {t('orders.import.orderCount', {
          count: submission.selectedOrders.length,
        })}
      </Text>
      <View className="flex-row flex-wrap justify-center gap-1.5 self-stretch">
        {counts.map(
          ({name, value, tone}) =>
            value > 0 && (
              <Tag
                key={name}
                tone={tone}
                text={t(`orders.import.${name}`, {value})}
              />
            ),
        )}
      </View>
    </Card>
  );
}

export function ImportSummary({
  draft,
  submission,
  onEditColumns,
}: ImportTotalsProps & {onEditColumns(): void}): React.JSX.Element {
  const {t} = useTranslation();
  const {columns, mapping, mappingStatus} = draft.preview;
  const mappedFields = IMPORT_FIELDS.filter(
    field => mapping[field] !== undefined,
  );
  return (
    <>
      <ImportTotals draft={draft} submission={submission} />
      {mappingStatus === 'inferred' && (
        <Notice tone="warning" message={t('orders.import.columns.inferred')} />
      )}
      {columns.length > 0 && (
        <ListGroup>
          <ListRow
            icon={Columns3}
            title={t('orders.import.columns.title')}
            description={mappedFields
              .map(field => t(`orders.fields.${field}`))
              .join(' · ')}
            onPress={onEditColumns}
          />
        </ListGroup>
      )}
      <SkipSwitches submission={submission} />
    </>
  );
}
