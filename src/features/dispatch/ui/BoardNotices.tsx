import {getErrorMessage} from '@/shared/i18n/getErrorMessage';
import {Notice} from '@/shared/ui/Notice';
import {isPending} from '@domain/deliveries/progress';
import Info from 'lucide-react-native/icons/info';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import UserX from 'lucide-react-native/icons/user-x';
import {useTranslation} from 'react-i18next';
import {getColumnName} from '../model/columnAppearance';
import type {BoardProps} from '../model/useBoard';

const BANNER_CLASS_NAME = 'rounded-none px-4 lg:px-6';

function NoDriversNotice({board}: BoardProps): React.JSX.Element {
  const {t} = useTranslation();
  const hasDrivers = board.activeMembers.some(({role}) => role === 'driver');
  return (
    <Notice
      tone="warning"
      icon={UserX}
      className={BANNER_CLASS_NAME}
      message={t('dispatch.noDrivers.title')}
      action={
        hasDrivers
          ? {
              title: t('dispatch.noDrivers.choose'),
              onPress: () => board.openSheet({type: 'settings'}),
            }
          : {title: t('dispatch.noDrivers.invite'), onPress: board.openMembers}
      }
    />
  );
}

/** Shows only the most urgent message, so that a phone keeps room for the routes. */
export function StatusNotice({board}: BoardProps): React.JSX.Element | null {
  const {t} = useTranslation();
  const error = board.failure ?? board.conflict;
  if (error) {
    return (
      <Notice
        className={BANNER_CLASS_NAME}
        message={getErrorMessage(t, error)}
        action={
          board.failure
            ? {title: t('common.close'), onPress: board.dismissFailure}
            : undefined
        }
      />
    );
  }
  if (board.workingCount === 0) {
    return <NoDriversNotice board={board} />;
  }
  const offDutyColumn = board.columns.find(
    ({status, stops}) => status === 'offDuty' && stops.some(isPending),
  );
  if (offDutyColumn) {
    const {driverId} = offDutyColumn;
    return (
      <Notice
        tone="warning"
        icon={UserX}
        className={BANNER_CLASS_NAME}
        message={t('dispatch.notices.offDuty', {
          name: getColumnName(t, offDutyColumn),
        })}
        action={{
          title: t('dispatch.notices.move'),
          onPress: () => board.openSheet({type: 'moveColumn', driverId}),
        }}
      />
    );
  }
  return board.hasDraft && board.day.lastPublication ? (
    <Notice
      tone="brand"
      icon={Info}
      className={BANNER_CLASS_NAME}
      message={t('dispatch.notices.unpublished')}
    />
  ) : null;
}

export function ExcludedOrdersNotice({
  board,
  className = BANNER_CLASS_NAME,
}: BoardProps & {className?: string}): React.JSX.Element | null {
  const {t} = useTranslation();
  const count = board.excludedOrders.length;
  return count === 0 ? null : (
    <Notice
      tone="warning"
      icon={MapPinOff}
      className={className}
      message={t('dispatch.notices.excluded', {count})}
      action={{
        title: t('dispatch.notices.fix'),
        onPress: board.openExcludedOrders,
      }}
    />
  );
}
