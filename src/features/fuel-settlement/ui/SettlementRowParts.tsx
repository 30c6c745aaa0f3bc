import {MemberAvatar} from '@/entities/member/ui/MemberAvatar';
import {Tag} from '@/shared/ui/Tag';
import Pencil from 'lucide-react-native/icons/pencil';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {SettlementRow} from '../model/useFuelSettlementScreen';

export function DriverAvatar({
  row,
  size,
}: {
  row: SettlementRow;
  size?: number;
}): React.JSX.Element {
  return (
    <MemberAvatar
      member={{name: row.driverName, colorIndex: row.colorIndex ?? 0}}
      isMuted={row.colorIndex === null}
      size={size}
    />
  );
}

/** Marks a row whose amount includes edited or overlapping trips. */
export function ReviewTags({
  row,
}: {
  row: SettlementRow;
}): React.JSX.Element | null {
  const {t} = useTranslation();
  const {editedTripCount, overlappingTripCount} = row;
  if (editedTripCount + overlappingTripCount === 0) {
    return null;
  }
  return (
    <View className="shrink flex-row flex-wrap gap-1.5">
      {editedTripCount > 0 && (
        <Tag
          icon={Pencil}
          text={t('reports.settlement.edited', {count: editedTripCount})}
        />
      )}
      {overlappingTripCount > 0 && (
        <Tag
          icon={TriangleAlert}
          tone="warning"
          text={t('reports.settlement.overlapping', {
            count: overlappingTripCount,
          })}
        />
      )}
    </View>
  );
}
