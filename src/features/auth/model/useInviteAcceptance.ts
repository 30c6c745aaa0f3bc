import type {Session} from '@/shared/auth/session';
import {useSession} from '@/shared/auth/useSession';
import {useLanguage} from '@/shared/i18n/useLanguage';
import {useAsyncAction, type AsyncAction} from '@/shared/lib/useAsyncAction';
import {useServices} from '@/shared/services/ServicesContext';
import {newPasswordField} from '@domain/api/accountFields';
import type {InvitePreview} from '@domain/model/invite';
import {signInWithEmailAndPassword} from 'firebase/auth';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {object, string} from 'yup';
import {useAuthForm, type AuthForm} from './useAuthForm';

const newPasswordSchema = object({password: newPasswordField});
const currentPasswordSchema = object({password: string().required()});

export interface InviteAcceptanceOptions {
  token: string;
  invite: InvitePreview;
  onAccepted(): void;
  onReload(): void;
}

interface InviteAcceptance {
  /** The session from before a running attempt, which signs in and joins in several steps. */
  session: Session;
  passwordForm: AuthForm<{password: string}>;
  joinAsCurrentUser: AsyncAction;
}

export function useInviteAcceptance({
  token,
  invite,
  onAccepted,
  onReload,
}: InviteAcceptanceOptions): InviteAcceptance {
  const {t} = useTranslation();
  const {firebase, callApi, toasts} = useServices();
  const language = useLanguage();
  const session = useSession();
  const [attemptSession, setAttemptSession] = useState<Session | null>(null);

  async function joinCompany(signIn?: () => Promise<void>): Promise<void> {
    setAttemptSession(session);
    try {
      await signIn?.();
      await callApi('acceptInvite', {token, language});
    } catch (error) {
      setAttemptSession(null);
      // The attempt may have created the account, or found that the link is no longer valid.
      onReload();
      throw error;
    }
    onAccepted();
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

  return {
    session: attemptSession ?? session,
    passwordForm,
    joinAsCurrentUser: {run, isRunning: attemptSession !== null},
  };
}
