import {useServices} from '@/shared/services/ServicesContext';
import {ConfirmSheet} from '@/shared/ui/ConfirmSheet';
import {Sheet} from '@/shared/ui/Sheet';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Trash from 'lucide-react-native/icons/trash';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {OutboxItemCard} from './OutboxItemCard';
import type {OutboxOperation} from './outboxOperation';
import {useOutboxItems} from './useOutboxItems';

/** Lists what awaits sync and why. */
export function OutboxSheet({onClose}: {onClose(): void}): React.JSX.Element {
  const {t} = useTranslation();
  const {outbox} = useServices();
  const items = useOutboxItems();
  const [itemToDiscard, setItemToDiscard] = useState<OutboxOperation | null>(
    null,
  );
  const isEmpty = items.length === 0;

  if (itemToDiscard) {
    return (
      <ConfirmSheet
        icon={Trash}
        tone="error"
        title={t('outbox.discard.title')}
        message={t('outbox.discard.message', {
          item: `${t(`outbox.operations.${itemToDiscard.name}`)} (${itemToDiscard.label})`,
        })}
        confirmTitle={t('outbox.discard.action')}
        onConfirm={() => outbox.discard(itemToDiscard)}
        onClose={() => setItemToDiscard(null)}
      />
    );
  }
  return (
    <Sheet
      icon={isEmpty ? CloudCheck : CloudUpload}
      tone={isEmpty ? 'success' : 'warning'}
      title={t('outbox.title')}
      message={t(isEmpty ? 'outbox.empty' : 'outbox.message')}
      onClose={onClose}>
      <View className="gap-2">
        {items.map(item => (
          <OutboxItemCard
            key={item.orderingKey}
            operation={item}
            onDiscard={() => setItemToDiscard(item)}
          />
        ))}
      </View>
    </Sheet>
  );
}
