import {useMembership} from '@/shared/auth/useSession';
import {useAsyncAction} from '@/shared/lib/useAsyncAction';
import {getInvitePath} from '@/shared/navigation/rootNavigation';
import {useServices} from '@/shared/services/ServicesContext';
import {INVITE_VALIDITY_DAYS} from '@domain/model/invite';
import {useTranslation} from 'react-i18next';

export interface IssuedInvite {
  name: string;
  email: string;
  token: string;
}

interface InviteSharing {
  url: string;
  /** Absent where the platform has no share sheet. */
  shareLink?(): Promise<void>;
  emailLink(): Promise<void>;
  copyLink(): Promise<void>;
}

/** RFC 6068 needs CRLF line breaks, and `%20` where URLSearchParams would write `+`. */
function buildMailUrl(email: string, subject: string, body: string): string {
  const recipient = email.split('@').map(encodeURIComponent).join('@');
  const encodedBody = encodeURIComponent(body.replaceAll('\n', '\r\n'));
  return `mailto:${recipient}?subject=${encodeURIComponent(subject)}&body=${encodedBody}`;
}

export function useInviteSharing({
  name,
  email,
  token,
}: IssuedInvite): InviteSharing {
  const {t} = useTranslation();
  const {webUrl, platform, toasts} = useServices();
  const {sharing} = platform;
  const companyName = useMembership().company.name;
  const url = `${webUrl}/${getInvitePath(token)}`;
  const subject = t('members.invite.messageSubject', {companyName});
  const body = t('members.invite.messageBody', {
    name,
    companyName,
    url,
    dayCount: INVITE_VALIDITY_DAYS,
  });

  const share = useAsyncAction(async () => sharing.shareText?.(body));
  const copy = useAsyncAction(async () => {
    await sharing.copyText(url);
    toasts.showToast(t('members.invite.copied'));
  });

  return {
    url,
    shareLink: sharing.shareText && share.run,
    emailLink: () =>
      sharing
        .openUrl(buildMailUrl(email, subject, body))
        .catch(() => toasts.showToast(t('members.invite.noMailApp'), 'error')),
    copyLink: copy.run,
  };
}
