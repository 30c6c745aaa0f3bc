import {useIsWideScreen} from '@/shared/lib/useIsWideScreen';
import {Notice} from '@/shared/ui/Notice';
import {TableHeader, TableRow, type TableColumn} from '@/shared/ui/Table';
import {Text} from '@/shared/ui/Text';
import type {TFunction} from 'i18next';
import {useMemo, type PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, View} from 'react-native';
import {buildPreviewRows, type PreviewRow} from '../../model/buildPreviewRows';
import type {ImportDraft} from '../../model/useImportPreview';
import {PreviewRowCard} from './PreviewRowCard';

function createColumns(t: TFunction): TableColumn<PreviewRow>[] {
  return [
    {
      title: t('orders.import.table.row'),
      flex: 0.3,
      renderCell: row => String(row.rowNumber),
    },
    {
      title: t('orders.fields.label'),
      flex: 1.3,
      renderCell: row => (
        <Text numberOfLines={3} className="shrink font-bold">
          {row.title}
        </Text>
      ),
    },
    {
      title: t('orders.fields.address'),
      flex: 2,
      renderCell: row => <Text className="shrink text-sm">{row.address}</Text>,
    },
    {
      title: t('orders.import.table.details'),
      flex: 1.7,
      renderCell: row => row.details,
    },
    {
      title: t('orders.import.table.remark'),
      flex: 1.7,
      renderCell: ({remark}) =>
        remark && (
          <Notice
            tone={remark.tone}
            message={remark.text}
            className="min-h-0 flex-1"
          />
        ),
    },
  ];
}

/** Its children scroll above the rows. */
export function PreviewRowList({
  draft,
  children,
}: PropsWithChildren<{draft: ImportDraft}>): React.JSX.Element {
  const {t} = useTranslation();
  const isWideScreen = useIsWideScreen();
  const rows = useMemo(() => buildPreviewRows(t, draft), [t, draft]);
  const columns = createColumns(t);
  return (
    <FlatList
      data={rows}
      renderItem={({item, index}) =>
        isWideScreen ? (
          <TableRow
            columns={columns}
            item={item}
            isLast={index === rows.length - 1}
          />
        ) : (
          <PreviewRowCard row={item} />
        )
      }
      // The rows have no control, so a keyboard scrolls them only if the list takes focus.
      tabIndex={0}
      contentContainerClassName="w-full max-w-6xl self-center p-4"
      ListHeaderComponent={
        <>
          <View className="gap-3 pb-3">{children}</View>
          {isWideScreen && <TableHeader columns={columns} />}
        </>
      }
    />
  );
}
