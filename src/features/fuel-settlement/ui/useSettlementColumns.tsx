import {formatKm} from '@/shared/i18n/formatters';
import {useFormatters} from '@/shared/i18n/useFormatters';
import type {TableColumn} from '@/shared/ui/Table';
import {Text} from '@/shared/ui/Text';
import {useTranslation} from 'react-i18next';
import type {SettlementRow} from '../model/useFuelSettlementScreen';
import {DriverAvatar, ReviewTags} from './SettlementRowParts';

export function useSettlementColumns(): TableColumn<SettlementRow>[] {
  const {t} = useTranslation();
  const {formatKrw} = useFormatters();
  return [
    {
      title: t('reports.settlement.driver'),
      flex: 1.4,
      renderCell: row => (
        <>
          <DriverAvatar row={row} size={32} />
          <Text numberOfLines={1} className="shrink font-bold">
            {row.driverName}
          </Text>
        </>
      ),
    },
    {
      title: t('reports.settlement.remarks'),
      flex: 1.4,
      renderCell: row => <ReviewTags row={row} />,
    },
    {
      title: t('common.purposes.business'),
      isNumeric: true,
      renderCell: row => formatKm(row.businessKm),
    },
    {
      title: t('common.purposes.commute'),
      isNumeric: true,
      renderCell: row => formatKm(row.commuteKm),
    },
    {
      title: t('reports.settlement.rate'),
      isNumeric: true,
      renderCell: row => formatKrw(row.rateKrwPerKm),
    },
    {
      title: t('reports.settlement.amount'),
      isNumeric: true,
      renderCell: row => (
        <Text className="font-bold">{formatKrw(row.amountKrw)}</Text>
      ),
    },
  ];
}
