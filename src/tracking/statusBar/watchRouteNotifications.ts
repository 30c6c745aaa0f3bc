import {watchActiveMember} from '@/shared/auth/watchActiveMember';
import {createFormatters} from '@/shared/i18n/formatters';
import type {Unsubscribe} from '@/shared/platform/adapters';
import type {PhoneAdapters} from '@/shared/platform/phoneAdapters';
import type {Services} from '@/shared/services/createServices';
import type {DriverNotification} from '@domain/model/notification';
import {toKstDate} from '@domain/time/kst';
import {uniqBy} from 'es-toolkit';
import pLimit from 'p-limit';

const MAX_NOTIFICATION_COUNT = 10;

/** A route of an earlier date can still be open, as after midnight, so today's messages about it count. */
function isCurrent({serviceDate, createdAt}: DriverNotification): boolean {
  const today = toKstDate(Date.now());
  return serviceDate >= today || toKstDate(createdAt) >= today;
}

/** Shows a local notification, once, for the newest message about each current or future route. */
export function watchRouteNotifications(
  {session, queries, i18n, platform: {storage}}: Services,
  phone: PhoneAdapters,
): Unsubscribe {
  const runExclusive = pLimit(1);

  function showNotification({
    type,
    serviceDate,
    stopCount,
  }: DriverNotification): Promise<void> {
    const {t, language} = i18n;
    const date = createFormatters(t, language).formatDate(serviceDate);
    return phone.notifications.showMessage({
      id: `route-${serviceDate}`,
      title: t(`today.notification.${type}`),
      body: t('today.notification.body', {date, count: stopCount}),
      channelName: t('tracking.channels.messages'),
    });
  }

  async function showNewNotifications(
    memberId: string,
    notifications: readonly DriverNotification[],
  ): Promise<void> {
    const storageKey = `lastRouteNotificationAt/${memberId}`;
    const lastShownAt = Number(await storage.getItem(storageKey));
    const newNotifications = uniqBy(
      notifications,
      ({serviceDate}) => serviceDate,
    ).filter(
      notification =>
        notification.createdAt > lastShownAt && isCurrent(notification),
    );
    if (newNotifications.length > 0) {
      await storage.setItem(storageKey, String(newNotifications[0].createdAt));
      await Promise.all(newNotifications.map(showNotification));
    }
  }

  return watchActiveMember(session.store, member =>
    queries
      .getQuery({
        collection: 'notifications',
        filters: [
          ['companyId', '==', member.companyId],
          ['driverId', '==', member.id],
        ],
        orderBy: ['createdAt', 'desc'],
        limit: MAX_NOTIFICATION_COUNT,
      })
      .subscribe(({data = []}) =>
        runExclusive(showNewNotifications, member.id, data).catch(console.warn),
      ),
  );
}
