import {formatInteger, formatKm} from '@/shared/i18n/formatters';
import {Card} from '@/shared/ui/Card';
import {Notice} from '@/shared/ui/Notice';
import {Statistic} from '@/shared/ui/Statistic';
import type {TripLogPreview} from '@domain/api/reports';
import type {KstMonth} from '@domain/time/kst';
import Info from 'lucide-react-native/icons/info';
import {useTranslation} from 'react-i18next';

interface ExportPreviewProps {
  preview: TripLogPreview;
  onReview(month: KstMonth): void;
}

/** The figures that the form will have, and whatever should be corrected first. */
export function ExportPreview({
  preview,
  onReview,
}: ExportPreviewProps): React.JSX.Element {
  const {t} = useTranslation();
  const {
    tripCount,
    totalKm,
    businessUsePercent,
    recordingTripCount,
    unrecordedKm,
    overlapCount,
    firstIssueMonth,
  } = preview;
  const reviewAction = firstIssueMonth
    ? {
        title: t('reports.tripExport.review'),
        onPress: () => onReview(firstIssueMonth),
      }
    : undefined;

  return (
    <>
      <Card className="flex-row flex-wrap justify-between gap-3">
        <Statistic
          label={t('reports.tripExport.tripCount')}
          value={t('reports.tripExport.tripCountValue', {
            value: formatInteger(tripCount),
          })}
        />
        <Statistic
          label={t('reports.tripExport.totalDistance')}
          value={formatKm(totalKm)}
        />
        <Statistic
          label={t('reports.tripExport.businessUse')}
          value={
            businessUsePercent === null
              ? '–'
              : `${businessUsePercent.toFixed(1)}%`
          }
        />
      </Card>
      {tripCount === 0 && (
        <Notice
          tone="neutral"
          icon={Info}
          message={t('reports.tripExport.noTrips')}
        />
      )}
      {recordingTripCount > 0 && (
        <Notice
          tone="warning"
          message={t('reports.tripExport.recording', {
            count: recordingTripCount,
          })}
        />
      )}
      {unrecordedKm > 0 && (
        <Notice
          tone="warning"
          message={t('reports.tripExport.gaps', {
            distance: formatKm(unrecordedKm),
          })}
          action={reviewAction}
        />
      )}
      {overlapCount > 0 && (
        <Notice
          tone="warning"
          message={t('reports.tripExport.overlaps', {count: overlapCount})}
          action={reviewAction}
        />
      )}
    </>
  );
}
