import {formatKm} from '@/shared/i18n/formatters';
import {Statistic} from '@/shared/ui/Statistic';
import {useTranslation} from 'react-i18next';
import type {BoardProps} from '../model/useBoard';

export function BoardStatistics({board}: BoardProps): React.JSX.Element {
  const {t} = useTranslation();
  const unassignedCount =
    board.readyCount + board.geocodingCount + board.excludedCount;
  return (
    <>
      <Statistic
        label={t('dispatch.unassigned')}
        value={t('dispatch.statistics.orders', {value: unassignedCount})}
      />
      <Statistic
        label={t(
          `dispatch.statistics.${board.hasDraft ? 'draft' : 'published'}`,
        )}
        value={t('dispatch.statistics.orders', {value: board.stopCount})}
      />
      <Statistic
        label={t('dispatch.statistics.working')}
        value={t('dispatch.statistics.drivers', {value: board.workingCount})}
      />
      <Statistic
        label={t('dispatch.statistics.distance')}
        value={formatKm(board.totalKm)}
      />
    </>
  );
}
