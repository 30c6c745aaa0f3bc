import {useServices} from '@/shared/services/ServicesContext';
import {useStore} from 'zustand';
import type {Preferences} from './preferencesService';

export function usePreferences(): Preferences {
  return useStore(useServices().preferences.store);
}
