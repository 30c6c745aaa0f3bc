import type {Tone} from '@/shared/theme/tones';
import {Tag} from '@/shared/ui/Tag';
import type {OrderStatus} from '@domain/model/order';
import {useTranslation} from 'react-i18next';

const STATUS_TONES: Record<OrderStatus, Tone> = {
  new: 'neutral',
  needs_location: 'warning',
  ready: 'neutral',
  assigned: 'brand',
  delivered: 'success',
  failed: 'error',
};

export function OrderStatusTag({
  status,
}: {
  status: OrderStatus;
}): React.JSX.Element {
  const {t} = useTranslation();
  return (
    <Tag text={t(`orders.statuses.${status}`)} tone={STATUS_TONES[status]} />
  );
}
