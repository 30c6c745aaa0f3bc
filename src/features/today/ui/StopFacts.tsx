import {formatTimeWindow} from '@/entities/order/model/formatTimeWindow';
import {formatStopTime} from '@/entities/route/model/formatStopTime';
import {Notice} from '@/shared/ui/Notice';
import {Tag} from '@/shared/ui/Tag';
import {isLate, isPending} from '@domain/deliveries/progress';
import type {RouteStop} from '@domain/model/route';
import {toKstTime} from '@domain/time/kst';
import Clock from 'lucide-react-native/icons/clock';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Warehouse from 'lucide-react-native/icons/warehouse';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useIsAwaitingSync} from '../model/useIsAwaitingSync';

interface StopProps {
  stop: RouteStop;
}

function TimeTag({stop}: StopProps): React.JSX.Element {
  const {t} = useTranslation();
  const time = toKstTime(stop.eta);
  if (!isPending(stop)) {
    const tone = stop.status === 'failed' ? 'error' : 'success';
    return <Tag text={formatStopTime(t, stop)} tone={tone} />;
  }
  return isLate(stop) ? (
    <Tag text={t('today.stop.lateEta', {time})} tone="warning" />
  ) : (
    <Tag text={t('today.stop.eta', {time})} />
  );
}

export function TimeWindowTag({stop}: StopProps): React.JSX.Element | null {
  const {t} = useTranslation();
  const text = formatTimeWindow(t, stop);
  return text ? <Tag text={text} tone="brand" icon={Clock} /> : null;
}

export function SyncTag({stop}: StopProps): React.JSX.Element | null {
  const {t} = useTranslation();
  return useIsAwaitingSync(stop) ? (
    <Tag text={t('today.stop.awaitingSync')} tone="warning" />
  ) : null;
}

export function StopTags({stop}: StopProps): React.JSX.Element {
  return (
    <View className="flex-row flex-wrap gap-1.5">
      <TimeWindowTag stop={stop} />
      <TimeTag stop={stop} />
      <SyncTag stop={stop} />
    </View>
  );
}

export function StopNotes({stop}: StopProps): React.JSX.Element {
  const {t} = useTranslation();
  return (
    <>
      {stop.requiresPickup && isPending(stop) && (
        <Notice
          tone="warning"
          icon={Warehouse}
          message={t('today.stop.pickup')}
        />
      )}
      {stop.instructions !== null && (
        <Notice
          tone="neutral"
          icon={MessageSquareText}
          message={stop.instructions}
        />
      )}
      {stop.failReason !== null && <Notice message={stop.failReason} />}
    </>
  );
}
