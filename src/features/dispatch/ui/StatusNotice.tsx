import {getErrorMessage} from '@/shared/i18n/getErrorMessage';
import {Notice} from '@/shared/ui/Notice';
import {isPending} from '@domain/deliveries/progress';
import type {TFunction} from 'i18next';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Inbox from 'lucide-react-native/icons/inbox';
import Info from 'lucide-react-native/icons/info';
import UserX from 'lucide-react-native/icons/user-x';
import type {ComponentProps} from 'react';
import {useTranslation} from 'react-i18next';
import {getColumnName} from '../model/columnAppearance';
import type {BoardModel, BoardProps} from '../model/useBoard';
import {BANNER_CLASS_NAME} from './LocationNotices';

type NoticeContent = ComponentProps<typeof Notice>;

function findErrorNotice(
  t: TFunction,
  board: BoardModel,
): NoticeContent | null {
  if (board.failure) {
    return {
      message: getErrorMessage(t, board.failure),
      action: {title: t('common.close'), onPress: board.dismissFailure},
    };
  }
  return board.conflict && {message: getErrorMessage(t, board.conflict)};
}

function findNoDriversNotice(
  t: TFunction,
  board: BoardModel,
): NoticeContent | null {
  if (board.workingCount > 0) {
    return null;
  }
  return {
    tone: 'warning',
    icon: UserX,
    message: t('dispatch.noDrivers.title'),
    action: board.activeMembers.some(({role}) => role === 'driver')
      ? {
          title: t('dispatch.noDrivers.choose'),
          onPress: () => board.openSheet({type: 'settings'}),
        }
      : {title: t('dispatch.noDrivers.invite'), onPress: board.openMembers},
  };
}

function findOffDutyNotice(
  t: TFunction,
  board: BoardModel,
): NoticeContent | null {
  const column = board.columns.find(
    ({status, stops}) => status === 'offDuty' && stops.some(isPending),
  );
  if (!column) {
    return null;
  }
  const {driverId} = column;
  return {
    tone: 'warning',
    icon: UserX,
    message: t('dispatch.notices.offDuty', {name: getColumnName(t, column)}),
    action: {
      title: t('dispatch.notices.move'),
      onPress: () => board.openSheet({type: 'moveColumn', driverId}),
    },
  };
}

/** Names the orders that Publish or Auto dispatch would leave undelivered. */
function findOmittedOrdersNotice(
  t: TFunction,
  board: BoardModel,
): NoticeContent | null {
  const rescheduleNotice = {
    tone: 'brand',
    icon: CalendarClock,
    action: {title: t('dispatch.notices.review'), onPress: board.openOrders},
  } as const;
  if (board.isPastDate && board.readyCount > 0) {
    return {...rescheduleNotice, message: t('dispatch.notices.pastDate')};
  }
  if (board.hasDraft && board.readyCount > 0) {
    return {
      tone: 'warning',
      icon: Inbox,
      message: t('dispatch.notices.notInDraft', {count: board.readyCount}),
    };
  }
  if (board.overdueCount > 0 && !board.day.lastPublication) {
    return {
      ...rescheduleNotice,
      message: t('orders.list.overdue', {count: board.overdueCount}),
    };
  }
  return null;
}

function findUnpublishedNotice(
  t: TFunction,
  board: BoardModel,
): NoticeContent | null {
  return board.hasDraft && board.day.lastPublication
    ? {tone: 'brand', icon: Info, message: t('dispatch.notices.unpublished')}
    : null;
}

/** Shows only the most urgent message, so that a phone keeps room for the routes. */
export function StatusNotice({board}: BoardProps): React.JSX.Element | null {
  const {t} = useTranslation();
  const content =
    findErrorNotice(t, board) ??
    findNoDriversNotice(t, board) ??
    findOffDutyNotice(t, board) ??
    findOmittedOrdersNotice(t, board) ??
    findUnpublishedNotice(t, board);
  return content && <Notice className={BANNER_CLASS_NAME} {...content} />;
}
