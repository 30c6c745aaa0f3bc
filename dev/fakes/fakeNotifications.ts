import type {
  MessageNotification,
  NotificationActionId,
  NotificationsAdapter,
  StatusNotification,
} from '@/shared/platform/phoneAdapters';
import {createStore, type StoreApi} from 'zustand/vanilla';

interface PostedNotifications {
  status: StatusNotification | null;
  messages: MessageNotification[];
}

type ActionListener = (actionId: NotificationActionId) => Promise<void>;

export interface FakeNotifications extends NotificationsAdapter {
  store: StoreApi<PostedNotifications>;
  /** Resolves when the app has handled the action. */
  pressAction: ActionListener;
}

export function createFakeNotifications(): FakeNotifications {
  const store = createStore<PostedNotifications>(() => ({
    status: null,
    messages: [],
  }));
  const listeners = new Set<ActionListener>();
  const listOtherMessages = (id: string): MessageNotification[] =>
    store.getState().messages.filter(message => message.id !== id);

  return {
    store,
    setStatus: async status => store.setState({status}),
    showMessage: async message =>
      store.setState({messages: [...listOtherMessages(message.id), message]}),
    cancelMessage: async id =>
      store.setState({messages: listOtherMessages(id)}),
    subscribeToActions(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async pressAction(actionId) {
      await Promise.all([...listeners].map(listener => listener(actionId)));
    },
  };
}
