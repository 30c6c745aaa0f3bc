import type {LocalTrip} from '@/entities/trip/model/applyPendingOperations';
import {formatKm} from '@/shared/i18n/formatters';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {useIsWideScreen} from '@/shared/lib/useIsWideScreen';
import {SectionHeading} from '@/shared/ui/SectionHeading';
import {TableHeader} from '@/shared/ui/Table';
import {cn} from '@gluestack-ui/utils/nativewind-utils';
import type {ReactElement, ReactNode} from 'react';
import {SectionList, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {DaySection} from '../../model/groupTripsByDay';
import {usePlateLookup} from '../../model/usePlateLookup';
import {TripRow} from './TripRow';
import {TripTableRow, useTripColumns} from './TripTable';

// NativeWind maps no `contentContainerClassName` for a SectionList.
const styles = StyleSheet.create({
  content: {
    width: '100%',
    maxWidth: 1152,
    flexGrow: 1,
    alignSelf: 'center',
    padding: 16,
  },
});

interface TripListProps {
  days: DaySection[];
  showsDriver: boolean;
  onTripPress(trip: LocalTrip): void;
  header: ReactNode;
  emptyState: ReactElement;
  footer: ReactNode;
}

/** A virtualised list of trips by day: cards on a phone, and a table on a wide screen. */
export function TripList({
  days,
  showsDriver,
  onTripPress,
  header,
  emptyState,
  footer,
}: TripListProps): React.JSX.Element {
  const insets = useSafeAreaInsets();
  const isWideScreen = useIsWideScreen();
  const {formatDate} = useFormatters();
  const getPlate = usePlateLookup();
  const columns = useTripColumns();

  return (
    <SectionList<LocalTrip, DaySection>
      sections={days}
      keyExtractor={trip => trip.id}
      initialNumToRender={20}
      stickySectionHeadersEnabled={false}
      contentContainerStyle={styles.content}
      renderSectionHeader={({section}) => (
        <View
          className={cn(
            'pb-2',
            isWideScreen && 'border-x border-b border-outline px-4',
          )}>
          <SectionHeading
            title={formatDate(section.key)}
            detail={formatKm(section.distanceKm)}
          />
        </View>
      )}
      renderItem={({item: trip, index, section}) =>
        isWideScreen ? (
          <TripTableRow
            trip={trip}
            columns={columns}
            isLast={trip === days.at(-1)?.data.at(-1)}
            onPress={onTripPress}
          />
        ) : (
          <TripRow
            trip={trip}
            plate={getPlate(trip.vehicleId)}
            showsDriver={showsDriver}
            isFirst={index === 0}
            isLast={index === section.data.length - 1}
            onPress={onTripPress}
          />
        )
      }
      ListHeaderComponent={
        <>
          <View className="gap-3 pb-3">{header}</View>
          {isWideScreen && days.length > 0 && <TableHeader columns={columns} />}
        </>
      }
      ListEmptyComponent={emptyState}
      ListFooterComponent={
        <View style={{paddingBottom: insets.bottom}}>{footer}</View>
      }
    />
  );
}
