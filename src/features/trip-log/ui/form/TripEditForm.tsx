import type {LocalTrip} from '@/entities/trip/model/applyPendingOperations';
import {FormScreen} from '@/shared/form/FormScreen';
import {SubmitWarningSheet} from '@/shared/form/SubmitWarningSheet';
import {Card} from '@/shared/ui/Card';
import {IconButton} from '@/shared/ui/IconButton';
import {Notice} from '@/shared/ui/Notice';
import type {TripPurpose} from '@domain/model/trip';
import {canMakePurposeRule} from '@domain/trips/purposeRules';
import type {TFunction} from 'i18next';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import LocateOff from 'lucide-react-native/icons/locate-off';
import Trash2 from 'lucide-react-native/icons/trash-2';
import {FormProvider, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useTripEditForm} from '../../model/useTripEditForm';
import {OdometerIssueNotices} from '../OdometerIssueNotices';
import {TripHistory} from '../TripHistory';
import {TripOverviewCard} from '../TripOverviewCard';
import {NoteCard} from './NoteCard';
import {PurposeCard} from './PurposeCard';
import {ReadingFields} from './ReadingFields';
import {ResetReadingsButton} from './ResetReadingsButton';
import {TimeFields} from './TimeFields';
import {VehicleField} from './VehicleField';

function getPurposeHint(
  t: TFunction,
  trip: LocalTrip,
  selectedPurpose: TripPurpose,
): string | undefined {
  const becomesPersonal =
    selectedPurpose === 'personal' && trip.purpose !== 'personal';
  if (becomesPersonal && trip.gpsDistanceKm !== null) {
    return t('tripLog.form.personalHint');
  }
  return canMakePurposeRule(trip) ? t('tripLog.form.purposeHint') : undefined;
}

interface TripEditFormProps {
  trip: LocalTrip;
  onDelete(): void;
}

export function TripEditForm({
  trip,
  onDelete,
}: TripEditFormProps): React.JSX.Element {
  const {t} = useTranslation();
  const {form, submission, returnToLog} = useTripEditForm(trip);
  const [purpose, vehicleId] = useWatch({
    control: form.control,
    name: ['purpose', 'vehicleId'],
  });
  const isVehicleChanged = vehicleId !== trip.vehicleId;

  return (
    <FormProvider {...form}>
      <FormScreen
        title={t('tripLog.edit')}
        submission={submission}
        isSubmitDisabled={!submission.hasUnsavedChanges}
        onSaved={returnToLog}
        actions={
          <IconButton
            icon={Trash2}
            variant="header"
            label={t('tripLog.deletion.action')}
            onPress={onDelete}
          />
        }>
        <TripOverviewCard trip={trip} />
        <PurposeCard hint={getPurposeHint(t, trip, purpose)} />
        <Card className="gap-3">
          <ReadingFields onSubmit={submission.submit} />
          {trip.isPending && (
            <Notice
              tone="warning"
              icon={CloudUpload}
              message={t('tripLog.form.pending')}
            />
          )}
          {trip.hasSignalGap && trip.manualOdometerEndKm === null && (
            <Notice
              tone="warning"
              icon={LocateOff}
              message={t('tripLog.form.signalGap')}
            />
          )}
          <OdometerIssueNotices trip={trip} />
          <ResetReadingsButton trip={trip} />
        </Card>
        <NoteCard />
        <Card className="gap-4">
          <VehicleField
            hint={isVehicleChanged ? t('tripLog.form.vehicleHint') : undefined}
          />
          <TimeFields />
        </Card>
        {trip.status === 'edited' && <TripHistory trip={trip} />}
      </FormScreen>
      <SubmitWarningSheet submission={submission} />
    </FormProvider>
  );
}
