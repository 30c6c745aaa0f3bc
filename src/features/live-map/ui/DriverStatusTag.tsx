import type {Tone} from '@/shared/theme/tones';
import {Tag} from '@/shared/ui/Tag';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {
  getAbsenceReason,
  mayShowPosition,
  type AbsenceReason,
  type DriverEntry,
} from '../model/driverEntries';
import {formatLastSeen} from '../model/formatLastSeen';
import type {LivePositions} from '../model/livePositions';

const ABSENCE_TONES: Record<AbsenceReason, Tone> = {
  finished: 'brand',
  paused: 'warning',
  noPosition: 'warning',
  noConsent: 'neutral',
  notStarted: 'neutral',
};

interface DriverStatusTagProps {
  entry: DriverEntry;
  livePositions: LivePositions;
  isStale: boolean;
}

/** When the driver was last seen, or why they have no marker. */
export function DriverStatusTag({
  entry,
  livePositions: {store},
  isStale,
}: DriverStatusTagProps): React.JSX.Element | null {
  const {t} = useTranslation();
  const {member} = entry;
  const isLoaded = useStore(store, ({positions}) => positions !== undefined);
  const ageMinutes = useStore(
    store,
    ({positions}) => positions?.get(member.id)?.ageMinutes,
  );

  if (ageMinutes !== undefined && mayShowPosition(member)) {
    return (
      <Tag
        text={formatLastSeen(t, ageMinutes)}
        tone={isStale ? 'neutral' : 'success'}
      />
    );
  }
  const reason = getAbsenceReason(entry);
  return isLoaded ? (
    <Tag text={t(`liveMap.statuses.${reason}`)} tone={ABSENCE_TONES[reason]} />
  ) : null;
}
