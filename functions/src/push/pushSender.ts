import type {PushMessage} from '@domain/model/notification';

export interface PushSender {
  sendMessages(messages: readonly PushMessage[]): Promise<void>;
}
