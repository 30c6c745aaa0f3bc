import {getErrorMessage} from '@/shared/i18n/getErrorMessage';
import {Card} from '@/shared/ui/Card';
import {Notice} from '@/shared/ui/Notice';
import type {Order} from '@domain/model/order';
import {useTranslation} from 'react-i18next';
import {useGeocoding} from '../../model/useGeocoding';
import {CountProgress} from '@/entities/order/ui/CountProgress';

export function GeocodingProgress({
  pendingOrders,
}: {
  pendingOrders: readonly Order[];
}): React.JSX.Element {
  const {t} = useTranslation();
  const {error, retry, ...counts} = useGeocoding(pendingOrders);
  return (
    <Card className="gap-3">
      <CountProgress title={t('orders.location.progress')} {...counts} />
      {error !== null && (
        <Notice
          message={getErrorMessage(t, error)}
          action={{title: t('common.retry'), onPress: retry}}
        />
      )}
    </Card>
  );
}
