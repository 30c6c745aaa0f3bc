import {useServices} from '@/shared/services/ServicesContext';
import {useStore} from 'zustand';
import {useShallow} from 'zustand/react/shallow';
import {listOutboxItems} from './listOutboxItems';
import type {OutboxOperation} from './outboxOperation';

export function useOutboxItems(): OutboxOperation[] {
  return useStore(
    useServices().outbox.store,
    useShallow(state => listOutboxItems(state.queuedOperations)),
  );
}
