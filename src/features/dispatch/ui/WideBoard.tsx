import {useDisclosure} from '@/shared/lib/useDisclosure';
import {Button} from '@/shared/ui/Button';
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
import {WideColumns} from './columns/WideColumns';
import {ExcludedOrdersNotice, GeocodingBanner} from './LocationNotices';
import {RunningIndicator} from './RunningIndicator';
import {SetupPanel} from './SetupPanel';
import {StatusNotice} from './StatusNotice';

function Toolbar({board}: BoardProps): React.JSX.Element {
  const {t} = useTranslation();
  return (
    <View className="flex-row flex-wrap items-center gap-x-6 gap-y-2 border-b border-outline bg-card py-3 pl-6 pr-4">
      <BoardStatistics board={board} />
      <ExcludedOrdersNotice board={board} className="rounded-full pr-4" />
      <View className="grow flex-row items-center justify-end gap-2">
        {board.hasDraft && (
          <IconButton
            icon={Trash}
            label={t('dispatch.discard.action')}
            isDisabled={board.isDisabled}
            onPress={() => board.openSheet({type: 'discard'})}
          />
        )}
        {board.day.undoSteps.length > 0 && (
          <Button
            title={t('dispatch.undo')}
            icon={Undo2}
            variant="neutral"
            isDisabled={board.isDisabled}
            onPress={() => board.runAction('undoDraftChange')}
          />
        )}
        {board.hasDraft && <AutoDispatchButton board={board} />}
        <PrimaryButton board={board} />
      </View>
    </View>
  );
}

export function WideBoard({board}: BoardProps): React.JSX.Element {
  const {t} = useTranslation();
  const fullScreen = useDisclosure();
  const hasRoutes = board.stopCount > 0;
  const hasMap = hasRoutes || board.readyCount > 0;

  return (
    <>
      <Toolbar board={board} />
      <GeocodingBanner board={board} />
      <StatusNotice board={board} />
      <View className={hasRoutes ? 'flex-1 flex-col' : 'flex-1 flex-row'}>
        {hasMap && (
          <View className="flex-[5]">
            <BoardMap
              board={board}
              fullScreen={hasRoutes ? fullScreen : undefined}
            />
            {hasRoutes && (
              <Button
                title={t('dispatch.settings.title')}
                icon={Users}
                variant="neutral"
                size="small"
                className="absolute left-3 top-3 border border-outline bg-card shadow-md"
                onPress={() => board.openSheet({type: 'settings'})}
              />
            )}
            {board.runningAction === 'runAutoDispatch' && <RunningIndicator />}
          </View>
        )}
        {hasRoutes ? (
          !fullScreen.isOpen && <WideColumns board={board} />
        ) : (
          <View className={hasMap ? 'w-96 border-l border-outline' : 'flex-1'}>
            <SetupPanel board={board} />
          </View>
        )}
      </View>
    </>
  );
}
