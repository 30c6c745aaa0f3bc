import {Button, type ButtonProps} from '@/shared/ui/Button';
import Radar from 'lucide-react-native/icons/radar';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Send from 'lucide-react-native/icons/send';
import {useTranslation} from 'react-i18next';
import type {BoardProps} from '../model/useBoard';

type BoardButtonProps = BoardProps & Pick<ButtonProps, 'className' | 'icon'>;

export function AutoDispatchButton({
  board,
  ...buttonProps
}: BoardButtonProps): React.JSX.Element {
  const {t} = useTranslation();
  const isLoading = board.runningAction === 'runAutoDispatch';
  return (
    <Button
      title={t('dispatch.autoDispatch')}
      icon={RefreshCw}
      variant={board.hasDraft && !board.conflict ? 'secondary' : 'primary'}
      isLoading={isLoading}
      isDisabled={!isLoading && (board.isDisabled || !board.canAutoDispatch)}
      onPress={() => board.runAction('runAutoDispatch')}
      {...buttonProps}
    />
  );
}

/** The next step of the day: Auto dispatch, then Publish, then the live map. */
export function PrimaryButton({
  board,
  className,
}: BoardButtonProps): React.JSX.Element {
  const {t} = useTranslation();
  if (board.hasDraft) {
    const isLoading = board.runningAction === 'publishDraft';
    return (
      <Button
        title={t('dispatch.publish')}
        icon={Send}
        className={className}
        isLoading={isLoading}
        isDisabled={!isLoading && (board.isDisabled || board.conflict !== null)}
        onPress={() => board.runAction('publishDraft')}
      />
    );
  }
  if (board.stopCount > 0 && board.readyCount + board.geocodingCount === 0) {
    return (
      <Button
        title={t('dispatch.openLiveMap')}
        icon={Radar}
        variant="secondary"
        className={className}
        onPress={board.openLiveMap}
      />
    );
  }
  return <AutoDispatchButton board={board} className={className} />;
}
