import {formatInteger} from '@/shared/i18n/formatters';
import type {Tone} from '@/shared/theme/tones';
import {Chip} from '@/shared/ui/Chip';
import {ORDER_STATUSES, type OrderStatus} from '@domain/model/order';
import {sum} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';

/** Only the statuses that call for an action stand out. */
const CHIP_TONES: Partial<Record<OrderStatus, Tone>> = {
  needs_location: 'warning',
  failed: 'error',
};

interface StatusFilterProps {
  counts: Partial<Record<OrderStatus, number>>;
  value: OrderStatus | undefined;
  onChange(status: OrderStatus | undefined): void;
}

export function StatusFilter({
  counts,
  value,
  onChange,
}: StatusFilterProps): React.JSX.Element | null {
  const {t} = useTranslation();
  const statuses = ORDER_STATUSES.filter(
    status => counts[status] || status === value,
  );
  if (statuses.length === 0) {
    return null;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4 -mb-1">
      <View
        role="radiogroup"
        aria-label={t('orders.fields.status')}
        className="flex-row gap-1.5 px-4">
        <Chip
          text={`${t('orders.list.all')} ${formatInteger(sum(Object.values(counts)))}`}
          isSelected={value === undefined}
          onPress={() => onChange(undefined)}
        />
        {statuses.map(status => (
          <Chip
            key={status}
            text={`${t(`orders.statuses.${status}`)} ${formatInteger(counts[status] ?? 0)}`}
            tone={CHIP_TONES[status]}
            isSelected={value === status}
            onPress={() => onChange(status)}
          />
        ))}
      </View>
    </ScrollView>
  );
}
