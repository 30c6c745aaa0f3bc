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

interface ActionRun {
  action: DraftAction;
  /** The day's `version` before the action. */
  baseVersion: number;
  previewColumns: BoardColumn[] | null;
}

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
): Promise<unknown> {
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
  const [lastRun, setLastRun] = useState<ActionRun | null>(null);
  const [failure, setFailure] = useState<unknown>(null);

  const {run: runAction, isRunning} = useAsyncAction(
    async (action: DraftAction) => {
      setLastRun({
        action,
        baseVersion: version,
        previewColumns:
          typeof action === 'string'
            ? null
            : previewEdit(storedColumns, action),
      });
      setFailure(null);
      try {
        await sendAction(callApi, action, {
          serviceDate,
          expectedVersion: version,
        });
        if (action === 'publishDraft') {
          toasts.showToast(t('dispatch.toasts.published'));
        } else if (action === 'discardDraft') {
          toasts.showToast(t('dispatch.toasts.discarded'));
        }
      } catch (error) {
        setLastRun(null);
        setFailure(error);
      }
    },
  );

  // The response and the listener's update arrive in either order, and an action ends with the later one.
  const unreportedRun = lastRun?.baseVersion === version ? lastRun : null;
  const runningAction = (isRunning ? lastRun : unreportedRun)?.action ?? null;

  return {
    columns: unreportedRun?.previewColumns ?? storedColumns,
    runningAction,
    isDisabled: !useIsOnline() || runningAction !== null,
    failure,
    runAction,
    dismissFailure: () => setFailure(null),
  };
}
