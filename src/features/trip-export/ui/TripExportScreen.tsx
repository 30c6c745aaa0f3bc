import {UnsyncedTripsNotice} from '@/entities/trip/ui/UnsyncedTripsNotice';
import {useIsOnline} from '@/shared/connection/useIsOnline';
import {BottomBar} from '@/shared/ui/BottomBar';
import {Button} from '@/shared/ui/Button';
import {Card} from '@/shared/ui/Card';
import {Field} from '@/shared/ui/Field';
import {IconBox} from '@/shared/ui/IconBox';
import {Notice} from '@/shared/ui/Notice';
import {QueryView} from '@/shared/ui/QueryView';
import {Screen} from '@/shared/ui/Screen';
import {ScrollContent} from '@/shared/ui/ScrollContent';
import {Select} from '@/shared/ui/Select';
import {SkeletonList} from '@/shared/ui/Skeleton';
import {Text} from '@/shared/ui/Text';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Info from 'lucide-react-native/icons/info';
import Share from 'lucide-react-native/icons/share';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useTripExportScreen} from '../model/useTripExportScreen';
import {ExportPreview} from './ExportPreview';
import {PeriodFields} from './PeriodFields';

export function TripExportScreen(): React.JSX.Element {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const model = useTripExportScreen();
  const vehicleLabel = t('reports.tripExport.vehicle');

  return (
    <Screen title={t('reports.tripExport.title')}>
      <ScrollContent>
        <UnsyncedTripsNotice />
        <Card className="gap-3">
          <PeriodFields
            period={model.period}
            maxMonth={model.currentMonth}
            onChange={model.setPeriod}
          />
          <Field label={vehicleLabel}>
            <Select
              label={vehicleLabel}
              options={model.vehicleOptions}
              value={model.vehicleId}
              onChange={model.setVehicleId}
            />
          </Field>
        </Card>
        <QueryView
          query={model.previewQuery}
          skeleton={<SkeletonList rowCount={1} className="p-0" />}>
          {preview => (
            <ExportPreview preview={preview} onReview={model.openTripLog} />
          )}
        </QueryView>
        {model.isPartial && (
          <Notice
            tone="brand"
            icon={Info}
            message={t('reports.tripExport.partial')}
          />
        )}
        <Card className="flex-row items-center gap-3">
          <IconBox icon={FileSpreadsheet} tone="success" />
          <View className="flex-1">
            <Text className="font-bold">
              {t('reports.tripExport.formName')}
            </Text>
            <Text className="text-sm text-foregroundMuted">
              {t('reports.tripExport.formDescription')}
            </Text>
          </View>
        </Card>
      </ScrollContent>
      <BottomBar>
        <Button
          title={t('reports.tripExport.submit')}
          icon={Share}
          isDisabled={!isOnline}
          isLoading={model.fileExport.isRunning}
          onPress={model.fileExport.run}
        />
      </BottomBar>
    </Screen>
  );
}
