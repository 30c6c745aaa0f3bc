import {ConfirmSheet} from '@/shared/ui/ConfirmSheet';
import {Sheet} from '@/shared/ui/Sheet';
import {isPending} from '@domain/deliveries/progress';
import Trash from 'lucide-react-native/icons/trash';
import Users from 'lucide-react-native/icons/users';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {BoardProps} from '../../model/useBoard';
import {findStopColumn} from '../../model/useBoardSelection';
import {DaySettingsForm} from '../DaySettingsForm';
import {MoveSheet} from './MoveSheet';
import {StopSheet} from './StopSheet';

/** Renders the open sheet, unless its subject has left the board. */
export function BoardSheets({board}: BoardProps): ReactNode {
  const {t} = useTranslation();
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
      return (
        <ConfirmSheet
          title={t('dispatch.discard.title')}
          message={t('dispatch.discard.message')}
          confirmTitle={t('dispatch.discard.confirm')}
          icon={Trash}
          tone="error"
          onConfirm={() => board.runAction('discardDraft')}
          onClose={closeSheet}
        />
      );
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
      return stops.length > 0 && <MoveSheet board={board} stops={stops} />;
    }
  }
}
