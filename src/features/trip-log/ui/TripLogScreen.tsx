import {IconButton} from '@/shared/ui/IconButton';
import {QueryView} from '@/shared/ui/QueryView';
import {Screen} from '@/shared/ui/Screen';
import {SkeletonList} from '@/shared/ui/Skeleton';
import Plus from 'lucide-react-native/icons/plus';
import Share from 'lucide-react-native/icons/share';
import {useTranslation} from 'react-i18next';
import {useTripLogScreen} from '../model/useTripLogScreen';
import {DeletedTrips} from './log/DeletedTrips';
import {EmptyTripLog} from './log/EmptyTripLog';
import {IssueCountNotice} from './log/IssueCountNotice';
import {TripFilterBar} from './log/TripFilterBar';
import {TripList} from './log/TripList';
import {TripSummaryCard} from './log/TripSummaryCard';

export function TripLogScreen(): React.JSX.Element {
  const {t} = useTranslation();
  const model = useTripLogScreen();
  const {filters, days, summary, deletedTrips, openTrip} = model;

  return (
    <Screen
      title={t('navigation.sections.tripLog')}
      actions={
        <>
          <IconButton
            icon={Plus}
            variant="header"
            label={t('tripLog.add')}
            onPress={model.openCreateForm}
          />
          <IconButton
            icon={Share}
            variant="header"
            label={t('tripLog.export')}
            onPress={model.openExport}
          />
        </>
      }>
      <TripList
        days={days}
        showsDriver={filters.driver !== null}
        onTripPress={openTrip}
        header={
          <>
            <TripFilterBar filters={filters} />
            {days.length > 0 && <TripSummaryCard summary={summary} />}
            <IssueCountNotice summary={summary} review={model.issueReview} />
          </>
        }
        emptyState={
          <QueryView
            query={model.tripsQuery}
            skeleton={<SkeletonList className="p-0" />}>
            {() => (
              <EmptyTripLog
                isFiltered={model.isFiltered}
                onClearFilters={filters.clear}
                onAdd={model.openCreateForm}
              />
            )}
          </QueryView>
        }
        footer={
          deletedTrips.length > 0 && (
            <DeletedTrips trips={deletedTrips} onTripPress={openTrip} />
          )
        }
      />
    </Screen>
  );
}
