import type {Session} from '@/shared/auth/session';
import {useSession} from '@/shared/auth/useSession';
import {useLanguage} from '@/shared/i18n/useLanguage';
import {useAsyncAction, type AsyncAction} from '@/shared/lib/useAsyncAction';
import {useLeaveRootScreen} from '@/shared/navigation/rootNavigation';
import {useServices} from '@/shared/services/ServicesContext';
import {newPasswordField} from '@domain/api/accountFields';
import type {InvitePreview} from '@domain/model/invite';
import {signInWithEmailAndPassword} from 'firebase/auth';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {object, string} from 'yup';
import {useAuthForm, type AuthForm} from './useAuthForm';

const newPasswordSchema = object({password: newPasswordField});
const currentPasswordSchema = object({password: string().required()});

interface InviteAcceptance {
  /** The session from before a running attempt, which signs in and joins in several steps. */
  session: Session;
  passwordForm: AuthForm<{password: string}>;
  joinAsCurrentUser: AsyncAction;
}

export function useInviteAcceptance(
  token: string,
  invite: InvitePreview,
  reloadInvite: () => void,
): InviteAcceptance {
  const {t} = useTranslation();
  const {firebase, callApi, toasts} = useServices();
  const language = useLanguage();
  const session = useSession();
  const leaveScreen = useLeaveRootScreen();
  const [attemptSession, setAttemptSession] = useState<Session | null>(null);
  const [isAccepted, setIsAccepted] = useState(false);

  async function joinCompany(signIn?: () => Promise<void>): Promise<void> {
    setAttemptSession(session);
    try {
      await signIn?.();
      await callApi('acceptInvite', {token, language});
    } catch (error) {
      setAttemptSession(null);
      // The attempt may have created the account, or found that the link is no longer valid.
      reloadInvite();
      throw error;
    }
    setIsAccepted(true);
    toasts.showToast(
      t('auth.invite.joined', {companyName: invite.companyName}),
    );
  }

  const passwordForm = useAuthForm(
    invite.hasAccount ? currentPasswordSchema : newPasswordSchema,
    ({password}) =>
      joinCompany(async () => {
        if (!invite.hasAccount) {
          await callApi('createInvitedUser', {token, password});
        }
        await signInWithEmailAndPassword(firebase.auth, invite.email, password);
      }),
  );
  const {run} = useAsyncAction(() => joinCompany());

  useEffect(() => {
    if (
      isAccepted &&
      session.status !== 'signedOut' &&
      session.status !== 'withoutCompany'
    ) {
      leaveScreen();
    }
  }, [isAccepted, session.status, leaveScreen]);

  return {
    session: attemptSession ?? session,
    passwordForm,
    joinAsCurrentUser: {run, isRunning: attemptSession !== null},
  };
}
