import {ListGroup} from '@/shared/ui/ListRow';
import {Notice} from '@/shared/ui/Notice';
import {SectionHeading} from '@/shared/ui/SectionHeading';
import {SkeletonList} from '@/shared/ui/Skeleton';
import {Text} from '@/shared/ui/Text';
import type {Trip} from '@domain/model/trip';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useTripHistory} from '../model/useTripHistory';

export function TripHistory({trip}: {trip: Trip}): React.JSX.Element | null {
  const {t} = useTranslation();
  const {data: entries, error, retry} = useTripHistory(trip);

  if (!entries) {
    return error ? (
      <Notice
        tone="neutral"
        message={t('tripLog.history.loadFailed')}
        action={{title: t('common.retry'), onPress: retry}}
      />
    ) : (
      <SkeletonList rowCount={1} className="p-0" />
    );
  }
  if (entries.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeading title={t('tripLog.history.title')} />
      <ListGroup>
        {entries.map(({id, title, time, changes}) => (
          <View
            key={id}
            accessible
            className="gap-0.5 border-t border-outline px-4 py-3">
            <View className="flex-row flex-wrap items-center justify-between gap-x-3">
              <Text className="shrink font-medium">{title}</Text>
              <Text className="text-xs text-foregroundMuted">{time}</Text>
            </View>
            {changes.map(change => (
              <Text key={change} className="text-sm text-foregroundMuted">
                {change}
              </Text>
            ))}
          </View>
        ))}
      </ListGroup>
    </>
  );
}
