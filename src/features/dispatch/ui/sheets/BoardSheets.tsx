import {ConfirmSheet} from '@/shared/ui/ConfirmSheet';
import {Sheet} from '@/shared/ui/Sheet';
import {isPending} from '@domain/deliveries/progress';
import type {TFunction} from 'i18next';
import Trash from 'lucide-react-native/icons/trash';
import Users from 'lucide-react-native/icons/users';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import type {BoardModel, BoardProps} from '../../model/useBoard';
import {findStopColumn} from '../../model/useBoardSelection';
import {DaySettingsForm} from '../DaySettingsForm';
import {MoveSheet} from './MoveSheet';
import {StopSheet} from './StopSheet';

/** Returns `null` if no sheet is open, or its stop or draft has left the board. */
function renderSheet(
  t: TFunction,
  board: BoardModel,
): React.JSX.Element | null {
  const {sheet, columns, closeSheet} = board;

  switch (sheet?.type) {
    case undefined:
      return null;
    case 'settings':
      return (
        <Sheet
          title={t('dispatch.settings.title')}
          icon={Users}
          onClose={closeSheet}>
          <DaySettingsForm board={board} />
        </Sheet>
      );
    case 'discard':
      return board.hasDraft ? (
        <ConfirmSheet
          title={t('dispatch.discard.title')}
          message={t('dispatch.discard.message')}
          confirmTitle={t('dispatch.discard.confirm')}
          icon={Trash}
          tone="error"
          onConfirm={() => board.runAction('discardDraft')}
          onClose={closeSheet}
        />
      ) : null;
    case 'stop':
    case 'moveStop': {
      const column = findStopColumn(columns, sheet.orderId);
      const stop = column?.stops.find(({orderId}) => orderId === sheet.orderId);
      if (!column || !stop) {
        return null;
      }
      return sheet.type === 'stop' ? (
        <StopSheet board={board} column={column} stop={stop} />
      ) : (
        <MoveSheet board={board} stops={[stop]} />
      );
    }
    case 'moveColumn': {
      const column = columns.find(({driverId}) => driverId === sheet.driverId);
      const stops = column?.stops.filter(isPending) ?? [];
      return stops.length > 0 ? (
        <MoveSheet board={board} stops={stops} />
      ) : null;
    }
  }
}

export function BoardSheets({board}: BoardProps): React.JSX.Element | null {
  const {t} = useTranslation();
  const {sheet, closeSheet} = board;
  const element = renderSheet(t, board);

  // A sheet that stayed open would reappear with its stop or the next draft.
  const hasLostSubject = sheet !== null && element === null;
  useEffect(() => {
    if (hasLostSubject) {
      closeSheet();
    }
  }, [hasLostSubject, closeSheet]);

  return element;
}
