import {Card} from '@/shared/ui/Card';
import {Notice} from '@/shared/ui/Notice';
import {Text} from '@/shared/ui/Text';
import {compact} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {PreviewRow} from '../../model/buildPreviewRows';

export function PreviewRowCard({row}: {row: PreviewRow}): React.JSX.Element {
  const {t} = useTranslation();
  const {rowNumber, title, address, details, remark} = row;
  return (
    <Card className="mb-2 gap-0.5 py-3">
      <View className="flex-row items-baseline gap-3">
        <Text numberOfLines={2} className="flex-1 font-bold">
          {title}
        </Text>
        <Text className="text-xs text-foregroundMuted">
          {t('orders.import.rowNumber', {rowNumber})}
        </Text>
      </View>
      {compact([address, details]).map((detail, index) => (
        <Text
          key={index}
          numberOfLines={2}
          className="text-sm text-foregroundMuted">
          {detail}
        </Text>
      ))}
      {remark && (
        <Notice
          tone={remark.tone}
          message={remark.text}
          className="mt-1.5 min-h-0"
        />
      )}
    </Card>
  );
}
