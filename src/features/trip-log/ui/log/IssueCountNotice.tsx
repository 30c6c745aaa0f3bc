import type {Disclosure} from '@/shared/lib/useDisclosure';
import {Notice} from '@/shared/ui/Notice';
import type {TripSummary} from '@domain/trips/summarizeTrips';
import {compact} from 'es-toolkit';
import Gauge from 'lucide-react-native/icons/gauge';
import {useTranslation} from 'react-i18next';

interface IssueCountNoticeProps {
  summary: TripSummary;
  review: Disclosure;
}

export function IssueCountNotice({
  summary: {gapCount, overlapCount},
  review,
}: IssueCountNoticeProps): React.JSX.Element | null {
  const {t} = useTranslation();
  const counts = compact([
    gapCount > 0 && t('tripLog.summary.gaps', {count: gapCount}),
    overlapCount > 0 && t('tripLog.summary.overlaps', {count: overlapCount}),
  ]);
  if (counts.length === 0) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon={Gauge}
      message={counts.join(' · ')}
      action={
        review.isOpen
          ? {title: t('tripLog.clearFilters'), onPress: review.close}
          : {title: t('tripLog.summary.showIssues'), onPress: review.open}
      }
    />
  );
}
