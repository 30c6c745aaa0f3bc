import {useServices} from '@/shared/services/ServicesContext';
import {useStore} from 'zustand';
import {isOnline} from './connectionService';

export function useIsOnline(): boolean {
  return useStore(useServices().connection.store, isOnline);
}
