import {useIsOnline} from '@/shared/connection/useIsOnline';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {Card} from '@/shared/ui/Card';
import {Notice} from '@/shared/ui/Notice';
import {Tag} from '@/shared/ui/Tag';
import {Text} from '@/shared/ui/Text';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {OutboxOperation} from './outboxOperation';

interface OutboxItemCardProps {
  operation: OutboxOperation;
  onDiscard(): void;
}

export function OutboxItemCard({
  operation,
  onDiscard,
}: OutboxItemCardProps): React.JSX.Element {
  const {t} = useTranslation();
  const {formatDateTime} = useFormatters();
  const isOnline = useIsOnline();
  const {name, label, queuedAt, refusal} = operation;

  return (
    <Card className="gap-0.5 py-3">
      <View className="flex-row items-center gap-2">
        <Text className="flex-1 font-bold">{label}</Text>
        {refusal ? (
          <Tag tone="error" text={t('outbox.rejected')} />
        ) : (
          <Tag
            tone="warning"
            text={t(
              isOnline ? 'outbox.sending' : 'outbox.waitingForConnection',
            )}
          />
        )}
      </View>
      <Text className="text-sm text-foregroundMuted">
        {`${t(`outbox.operations.${name}`)} · ${formatDateTime(queuedAt)}`}
      </Text>
      {refusal && (
        <Notice
          className="mt-2"
          message={t(`errors.${refusal.errorCode}`, refusal.params)}
          action={{title: t('outbox.discard.action'), onPress: onDiscard}}
        />
      )}
    </Card>
  );
}
