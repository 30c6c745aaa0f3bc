import type {Session} from '@/shared/auth/session';
import {getErrorMessage} from '@/shared/i18n/getErrorMessage';
import {waitForState} from '@/shared/lib/waitForState';
import type {Unsubscribe} from '@/shared/platform/adapters';
import type {
  NotificationActionId,
  PhoneAdapters,
} from '@/shared/platform/phoneAdapters';
import type {Services} from '@/shared/services/createServices';
import type {StoreApi} from 'zustand/vanilla';
import type {EndedTrip, RecordingState} from '../recording/recordingState';
import type {TripControls} from './tripControls';

function forbidsRecording(session: Session): boolean {
  return (
    'member' in session &&
    !(session.member.active && session.member.locationConsent?.isGranted)
  );
}

/** Connects Start and Stop to what happens outside the screens: notification actions, Settings and the session. */
export function handleTripEvents(
  {session, outbox, toasts, i18n}: Services,
  {appState, notifications}: PhoneAdapters,
  controls: TripControls,
  recordingStore: StoreApi<RecordingState>,
): Unsubscribe {
  /** Nobody sees a toast while the app is in the background. */
  function showResult(message: string, type: 'info' | 'error'): void {
    if (appState.isActive()) {
      toasts.showToast(message, type);
      return;
    }
    notifications
      .showMessage({
        id: 'tripResult',
        title: i18n.t('common.appName'),
        body: message,
        channelName: i18n.t('tracking.channels.messages'),
      })
      .catch(console.warn);
  }

  function showFailure(error: unknown): void {
    showResult(getErrorMessage(i18n.t, error), 'error');
  }

  function showEndedTrip(trip: EndedTrip): void {
    if (trip.isDiscarded) {
      showResult(
        i18n.t(
          trip.hasSignalGap
            ? 'tracking.discardedWithoutSignal'
            : 'tracking.discarded',
        ),
        'info',
      );
    } else if (session.store.getState().status === 'deactivated') {
      showResult(i18n.t('tracking.summary.title'), 'info');
    } else {
      controls.setPrompt({type: 'summary', trip});
    }
  }

  /** The process may be suspended after a background action, and the outbox closes at sign-out. */
  async function stopAndSync(): Promise<void> {
    await controls.requestStop();
    await outbox.flush();
  }

  async function runAction(actionId: NotificationActionId): Promise<void> {
    if (actionId === 'stopTrip') {
      return stopAndSync();
    }
    // The action opens the app: Android starts a location service only from the foreground.
    await waitForState(
      {getState: appState.isActive, subscribe: appState.subscribe},
      isActive => isActive,
    );
    return controls.requestStart();
  }

  function retryStartAfterSettings(isActive: boolean): void {
    const {prompt} = controls.store.getState();
    if (isActive && prompt?.type === 'permission') {
      controls.requestStart({vehicle: prompt.vehicle}).catch(showFailure);
    }
  }

  function handleSession(currentSession: Session): void {
    if (currentSession.status === 'signedOut') {
      controls.setPrompt(null);
    } else if (forbidsRecording(currentSession)) {
      controls.requestStop().catch(showFailure);
    }
  }

  const subscriptions = [
    notifications.subscribeToActions(actionId =>
      runAction(actionId).catch(showFailure),
    ),
    appState.subscribe(retryStartAfterSettings),
    session.addSignOutTask(stopAndSync),
    session.store.subscribe(handleSession),
    recordingStore.subscribe(({lastEndedTrip}, previous) => {
      if (lastEndedTrip && lastEndedTrip !== previous.lastEndedTrip) {
        showEndedTrip(lastEndedTrip);
      }
    }),
  ];
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}
