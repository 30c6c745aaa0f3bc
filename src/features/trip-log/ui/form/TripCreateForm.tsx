import {FormSelectField} from '@/shared/form/FormFields';
import {FormScreen} from '@/shared/form/FormScreen';
import {SubmitWarningSheet} from '@/shared/form/SubmitWarningSheet';
import {Card} from '@/shared/ui/Card';
import type {Member} from '@domain/model/member';
import type {Vehicle} from '@domain/model/vehicle';
import {FormProvider} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useTripCreateForm} from '../../model/useTripCreateForm';
import {DistanceCard} from './DistanceCard';
import {NoteCard} from './NoteCard';
import {PurposeCard} from './PurposeCard';
import {TimeFields} from './TimeFields';
import {VehicleField} from './VehicleField';

interface TripCreateFormProps {
  vehicles: Vehicle[];
  members: Member[];
}

export function TripCreateForm({
  vehicles,
  members,
}: TripCreateFormProps): React.JSX.Element {
  const {t} = useTranslation();
  const {form, submission, selectedVehicle, driverOptions, returnToLog} =
    useTripCreateForm(vehicles, members);

  return (
    <FormProvider {...form}>
      <FormScreen
        title={t('tripLog.add')}
        submission={submission}
        onSaved={returnToLog}>
        <Card className="gap-4">
          <View className="flex-row gap-2">
            <VehicleField className="flex-1" />
            {driverOptions && (
              <FormSelectField
                control={form.control}
                name="driverId"
                label={t('tripLog.fields.driverId')}
                options={driverOptions}
                className="flex-1"
              />
            )}
          </View>
          <TimeFields />
        </Card>
        <DistanceCard vehicle={selectedVehicle} onSubmit={submission.submit} />
        <PurposeCard />
        <NoteCard />
      </FormScreen>
      <SubmitWarningSheet submission={submission} />
    </FormProvider>
  );
}
