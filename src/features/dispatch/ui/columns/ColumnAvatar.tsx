import {useTheme} from '@/shared/theme/ThemeProvider';
import {Avatar} from '@/shared/ui/Avatar';
import {Icon} from '@/shared/ui/Icon';
import Inbox from 'lucide-react-native/icons/inbox';
import UserX from 'lucide-react-native/icons/user-x';
import {View} from 'react-native';
import type {BoardColumn} from '../../model/boardColumn';
import {getColumnColor} from '../../model/columnAppearance';

export function ColumnAvatar({
  column,
  size,
}: {
  column: BoardColumn;
  size: number;
}): React.JSX.Element {
  const color = getColumnColor(useTheme().colors, column);
  if (column.driver) {
    return <Avatar name={column.driver.name} color={color} size={size} />;
  }
  return (
    <View
      className="items-center justify-center rounded-full"
      style={{width: size, height: size, backgroundColor: color}}>
      <Icon icon={column.driverId ? UserX : Inbox} size={16} color="onSolid" />
    </View>
  );
}
