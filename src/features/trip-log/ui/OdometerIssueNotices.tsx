import type {LocalTrip} from '@/entities/trip/model/applyPendingOperations';
import {formatKm} from '@/shared/i18n/formatters';
import {useDisclosure} from '@/shared/lib/useDisclosure';
import {ConfirmSheet} from '@/shared/ui/ConfirmSheet';
import {Notice} from '@/shared/ui/Notice';
import {
  listOdometerIssues,
  type OdometerIssue,
} from '@domain/trips/odometerIssues';
import {cn} from '@gluestack-ui/utils/nativewind-utils';
import Gauge from 'lucide-react-native/icons/gauge';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useAddPersonalTrip} from '../model/useAddPersonalTrip';

/** Provisional readings can show a gap that syncing removes. */
export function listVisibleIssues(trip: LocalTrip): OdometerIssue[] {
  return trip.isPending ? [] : listOdometerIssues(trip);
}

interface IssueNoticeProps {
  trip: LocalTrip;
  issue: OdometerIssue;
}

function IssueNotice({trip, issue}: IssueNoticeProps): React.JSX.Element {
  const {t} = useTranslation();
  const sheet = useDisclosure();
  const addPersonalTrip = useAddPersonalTrip(trip, issue);
  const distance = formatKm(issue.distanceKm);
  const action = {
    title: t('tripLog.odometerIssues.addPersonalTrip'),
    onPress: sheet.open,
  };
  return (
    <>
      <Notice
        tone="warning"
        icon={Gauge}
        message={t(`tripLog.odometerIssues.${issue.type}`, {distance})}
        action={issue.type === 'overlap' ? undefined : action}
      />
      {sheet.isOpen && (
        <ConfirmSheet
          icon={Gauge}
          title={t('tripLog.odometerIssues.confirmTitle', {distance})}
          message={t('tripLog.odometerIssues.confirmMessage')}
          confirmTitle={t('common.add')}
          onConfirm={addPersonalTrip}
          onClose={sheet.close}
        />
      )}
    </>
  );
}

interface OdometerIssueNoticesProps {
  trip: LocalTrip;
  className?: string;
}

export function OdometerIssueNotices({
  trip,
  className,
}: OdometerIssueNoticesProps): React.JSX.Element | null {
  const issues = listVisibleIssues(trip);
  if (issues.length === 0) {
    return null;
  }
  return (
    <View className={cn('gap-2', className)}>
      {issues.map(issue => (
        <IssueNotice key={issue.type} trip={trip} issue={issue} />
      ))}
    </View>
  );
}
