import type {ApiClient} from '@/shared/api/apiClient';
import {useServices} from '@/shared/services/ServicesContext';
import pLimit from 'p-limit';
import {useMemo} from 'react';

/** Sends one request at a time, so that auto dispatch sees a switch that was pressed just before it. */
export function useSequentialApi(): ApiClient {
  const {callApi} = useServices();
  return useMemo<ApiClient>(() => {
    const limit = pLimit(1);
    return (name, request) => limit(() => callApi(name, request));
  }, [callApi]);
}
