import type {ApiClient} from '@/shared/api/apiClient';
import {useIsOnline} from '@/shared/connection/useIsOnline';
import {useAsyncAction} from '@/shared/lib/useAsyncAction';
import {useServices} from '@/shared/services/ServicesContext';
import type {CallableRequest} from '@domain/api/callables';
import type {DispatchDay} from '@domain/model/dispatchDay';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {BoardColumn} from './boardColumn';
import {previewEdit, type DraftEdit} from './draftEdit';

type DraftCommand =
  'runAutoDispatch' | 'undoDraftChange' | 'discardDraft' | 'publishDraft';

type DraftAction = DraftCommand | DraftEdit;

export interface DraftActions {
  /** The stored columns, or their preview while an edit is being saved. */
  columns: BoardColumn[];
  runningAction: DraftAction | null;
  /** The app is offline or an action is running. */
  isDisabled: boolean;
  /** The error of the last action, or `null`. */
  failure: unknown;
  runAction(action: DraftAction): Promise<void>;
  dismissFailure(): void;
}

function sendAction(
  callApi: ApiClient,
  action: DraftAction,
  request: CallableRequest<DraftCommand>,
): Promise<{version: number}> {
  if (typeof action === 'string') {
    return callApi(action, request);
  }
  return action.type === 'move'
    ? callApi('moveStops', {...request, ...action})
    : callApi('reorderStop', {...request, ...action});
}

export function useDraftActions(
  {serviceDate, version}: DispatchDay,
  storedColumns: BoardColumn[],
  callApi: ApiClient,
): DraftActions {
  const {t} = useTranslation();
  const {toasts} = useServices();
  const [runningAction, setRunningAction] = useState<DraftAction | null>(null);
  const [failure, setFailure] = useState<unknown>(null);
  // A response can arrive before the listener reports its version.
  const [responseVersion, setResponseVersion] = useState(0);
  const [preview, setPreview] = useState<{
    columns: BoardColumn[];
    baseVersion: number;
  } | null>(null);
  const columns =
    preview && version <= preview.baseVersion ? preview.columns : storedColumns;

  const {run: runAction} = useAsyncAction(async (action: DraftAction) => {
    const expectedVersion = Math.max(version, responseVersion);
    setRunningAction(action);
    setFailure(null);
    if (typeof action !== 'string') {
      setPreview({
        columns: previewEdit(columns, action),
        baseVersion: expectedVersion,
      });
    }
    try {
      const request = {serviceDate, expectedVersion};
      setResponseVersion((await sendAction(callApi, action, request)).version);
      if (action === 'publishDraft') {
        toasts.showToast(t('dispatch.toasts.published'));
      } else if (action === 'discardDraft') {
        toasts.showToast(t('dispatch.toasts.discarded'));
      }
    } catch (error) {
      setPreview(null);
      setFailure(error);
    }
    setRunningAction(null);
  });

  return {
    columns,
    runningAction,
    isDisabled: !useIsOnline() || runningAction !== null,
    failure,
    runAction,
    dismissFailure: () => setFailure(null),
  };
}
