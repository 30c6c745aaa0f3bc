import {useDisclosure} from '@/shared/lib/useDisclosure';
import {BottomBar} from '@/shared/ui/BottomBar';
import {IconButton} from '@/shared/ui/IconButton';
import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Users from 'lucide-react-native/icons/users';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {BoardProps} from '../model/useBoard';
import {AutoDispatchButton, PrimaryButton} from './BoardButtons';
import {BoardMap} from './BoardMap';
import {BoardStatistics} from './BoardStatistics';
import {PhoneColumns} from './columns/PhoneColumns';
import {ExcludedOrdersNotice, GeocodingBanner} from './LocationNotices';
import {RunningIndicator} from './RunningIndicator';
import {SetupPanel} from './SetupPanel';
import {StatusNotice} from './StatusNotice';

function FloatingControls({board}: BoardProps): React.JSX.Element {
  const {t} = useTranslation();
  return (
    <View className="absolute left-3 top-3 gap-2">
      <IconButton
        variant="floating"
        icon={Users}
        label={t('dispatch.settings.title')}
        onPress={() => board.openSheet({type: 'settings'})}
      />
      {board.hasDraft && (
        <IconButton
          variant="floating"
          icon={Trash}
          label={t('dispatch.discard.action')}
          isDisabled={board.isDisabled}
          onPress={() => board.openSheet({type: 'discard'})}
        />
      )}
    </View>
  );
}

function ActionBar({board}: BoardProps): React.JSX.Element {
  const {t} = useTranslation();
  return (
    <BottomBar>
      <View className="flex-row gap-2">
        {board.day.undoSteps.length > 0 && (
          <IconButton
            icon={Undo2}
            label={t('dispatch.undo')}
            className="h-auto w-12 bg-control"
            isDisabled={board.isDisabled}
            onPress={() => board.runAction('undoDraftChange')}
          />
        )}
        {board.hasDraft && (
          <AutoDispatchButton
            board={board}
            icon={undefined}
            className="shrink"
          />
        )}
        <PrimaryButton board={board} className="grow" />
      </View>
    </BottomBar>
  );
}

export function PhoneBoard({board}: BoardProps): React.JSX.Element {
  const fullScreen = useDisclosure();
  const hasRoutes = board.stopCount > 0;
  const hasMap = hasRoutes || board.readyCount > 0;

  return (
    <>
      <View className="flex-row flex-wrap justify-between gap-x-3 border-b border-outline bg-card px-4 py-2">
        <BoardStatistics board={board} />
      </View>
      <GeocodingBanner board={board} />
      <StatusNotice board={board} />
      <ExcludedOrdersNotice board={board} />
      {hasMap && (
        <View className="min-h-[120px] flex-[5]">
          <BoardMap
            board={board}
            fullScreen={hasRoutes ? fullScreen : undefined}
          />
          {(hasRoutes || board.hasDraft) && <FloatingControls board={board} />}
          {board.runningAction === 'runAutoDispatch' && <RunningIndicator />}
        </View>
      )}
      {hasRoutes ? (
        !fullScreen.isOpen && <PhoneColumns board={board} />
      ) : (
        <View className="flex-[10]">
          <SetupPanel board={board} />
        </View>
      )}
      {(hasMap || board.hasDraft) && <ActionBar board={board} />}
    </>
  );
}
