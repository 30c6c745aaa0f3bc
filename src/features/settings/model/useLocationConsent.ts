import {useAsyncAction, type AsyncAction} from '@/shared/lib/useAsyncAction';
import {useServices} from '@/shared/services/ServicesContext';

/** Returns the action that stores one answer to the consent question. */
export function useLocationConsent(answer: {isGranted: boolean}): AsyncAction {
  const {callApi} = useServices();
  return useAsyncAction(() => callApi('setLocationConsent', answer));
}
