import {useStore} from 'zustand';
import type {FakePhoneAdapters} from '../fakes/fakePhoneAdapters';

export function NotificationList({
  phone,
}: {
  phone: FakePhoneAdapters;
}): React.JSX.Element | null {
  const {status, messages} = useStore(phone.notifications.store);
  const {areNotificationsEnabled} = useStore(phone.permissions.store);
  if (!areNotificationsEnabled) {
    return null;
  }
  return (
    <ul aria-label="Status bar">
      {status && (
        <li>
          <p>
            <b>
              {status.title} {status.progress?.distanceText}
            </b>
            {status.body}
          </p>
          <button
            onClick={() => phone.notifications.pressAction(status.action.id)}>
            {status.action.title}
          </button>
        </li>
      )}
      {messages.map(message => (
        <li key={message.id}>
          <p>
            <b>{message.title}</b>
            {message.body}
          </p>
          <button onClick={() => phone.notifications.cancelMessage(message.id)}>
            Dismiss
          </button>
        </li>
      ))}
    </ul>
  );
}
