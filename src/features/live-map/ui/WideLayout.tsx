import {formatInteger} from '@/shared/i18n/formatters';
import {Card} from '@/shared/ui/Card';
import {Statistic} from '@/shared/ui/Statistic';
import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, View} from 'react-native';
import {computeFleetProgress, type DriverEntry} from '../model/driverEntries';
import type {Fleet} from '../model/useLiveMapScreen';
import {DriverCard} from './DriverCard';
import {FleetMap} from './FleetMap';
import {FleetNotices} from './FleetNotices';

/** With its margin. The cards above the selected one are collapsed. */
const COLLAPSED_CARD_HEIGHT = 100;

function FleetTotals({fleet}: {fleet: Fleet}): React.JSX.Element {
  const {t} = useTranslation();
  const progress = computeFleetProgress(fleet.entries);
  const totals = [
    {label: t('liveMap.delivered'), count: progress.deliveredCount},
    {label: t('liveMap.failed'), count: progress.failedCount},
    {label: t('liveMap.remaining'), count: progress.pendingCount},
  ];
  return (
    <Card className="mx-4 mb-3 mt-4 flex-row">
      {totals.map(({label, count}) => (
        <Statistic
          key={label}
          label={label}
          value={formatInteger(count)}
          className="flex-1"
        />
      ))}
    </Card>
  );
}

/** The driver list beside the map. */
export function WideLayout({fleet}: {fleet: Fleet}): React.JSX.Element {
  const listRef = useRef<FlatList<DriverEntry>>(null);
  const selectedIndex = fleet.entries.findIndex(
    entry => entry === fleet.selectedEntry,
  );

  // A driver who was selected on the map may be outside the visible part of the list.
  useEffect(() => {
    if (selectedIndex >= 0) {
      listRef.current?.scrollToOffset({
        offset: selectedIndex * COLLAPSED_CARD_HEIGHT,
      });
    }
  }, [selectedIndex]);

  return (
    <View className="flex-1 flex-row">
      <View className="w-[380px]">
        <FleetTotals fleet={fleet} />
        <FlatList
          ref={listRef}
          data={fleet.entries}
          keyExtractor={entry => entry.member.id}
          renderItem={({item}) => <DriverCard entry={item} fleet={fleet} />}
          ListHeaderComponent={<FleetNotices fleet={fleet} />}
          contentContainerClassName="px-4 pb-2"
        />
      </View>
      <FleetMap fleet={fleet} />
    </View>
  );
}
