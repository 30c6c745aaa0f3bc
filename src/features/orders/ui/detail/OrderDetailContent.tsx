import {useIsWideScreen} from '@/shared/lib/useIsWideScreen';
import {ScrollContent} from '@/shared/ui/ScrollContent';
import type {Order} from '@domain/model/order';
import {ScrollView, View} from 'react-native';
import {OrderFacts} from './OrderFacts';
import {OrderSummary} from './OrderSummary';
import {OrderTimeline} from './OrderTimeline';

export function OrderDetailContent({order}: {order: Order}): React.JSX.Element {
  const isWideScreen = useIsWideScreen();
  const details = (
    <>
      <OrderFacts order={order} />
      <OrderTimeline events={order.events} />
    </>
  );
  if (!isWideScreen) {
    return (
      <ScrollContent>
        <OrderSummary order={order} mapClassName="h-56" />
        {details}
      </ScrollContent>
    );
  }
  return (
    <ScrollView contentContainerClassName="w-full max-w-6xl flex-row gap-4 self-center p-4">
      <View className="w-7/12 gap-3">
        <OrderSummary order={order} mapClassName="h-[440px]" />
      </View>
      <View className="flex-1 gap-3">{details}</View>
    </ScrollView>
  );
}
