import {useMembership} from '@/shared/auth/useSession';
import {useToday} from '@/shared/lib/useNow';
import {useLiveQuery} from '@/shared/query/useLiveQuery';
import {Card} from '@/shared/ui/Card';
import {EmptyState} from '@/shared/ui/EmptyState';
import {QueryList} from '@/shared/ui/QueryList';
import {Screen} from '@/shared/ui/Screen';
import {Text} from '@/shared/ui/Text';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import {useTranslation} from 'react-i18next';

export function TodayScreen(): React.JSX.Element {
  const {t} = useTranslation();
  const {member} = useMembership();
  const stopsQuery = useLiveQuery({
    collection: 'routeStops',
    filters: [
      ['companyId', '==', member.companyId],
      ['driverId', '==', member.id],
      ['isDraft', '==', false],
      ['serviceDate', '==', useToday()],
    ],
    orderBy: ['seq', 'asc'],
  });

  return (
    <Screen title={t('navigation.sections.today')}>
      <QueryList
        query={stopsQuery}
        emptyState={
          <EmptyState
            icon={MapPinned}
            title={t('today.empty.title')}
            message={t('today.empty.message')}
          />
        }
        renderItem={stop => (
          <Card>
            <Text className="font-bold">{stop.label}</Text>
            <Text className="text-sm text-foregroundMuted">{stop.address}</Text>
          </Card>
        )}
      />
    </Screen>
  );
}
