import {useInvites} from '@/entities/member/model/useInvites';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {useDisclosure} from '@/shared/lib/useDisclosure';
import {useNow} from '@/shared/lib/useNow';
import {ListGroup, ListRow} from '@/shared/ui/ListRow';
import {SectionHeading} from '@/shared/ui/SectionHeading';
import {Tag} from '@/shared/ui/Tag';
import {isInviteExpired, type Invite} from '@domain/model/invite';
import {toKstDate} from '@domain/time/kst';
import {MS_PER_MINUTE} from '@domain/time/units';
import {sortBy} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import {PendingInviteSheet} from './PendingInviteSheet';

function InviteRow({invite}: {invite: Invite}): React.JSX.Element {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  const sheet = useDisclosure();
  const isExpired = isInviteExpired(invite, useNow(MS_PER_MINUTE));
  return (
    <>
      <ListRow
        title={`${invite.name} · ${t(`common.roles.${invite.role}`)}`}
        description={invite.email}
        trailing={
          isExpired ? (
            <Tag tone="warning" text={t('members.invite.expired')} />
          ) : (
            <Tag
              text={t('members.invite.validUntil', {
                date: formatDate(toKstDate(invite.expiresAt)),
              })}
            />
          )
        }
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <PendingInviteSheet invite={invite} onClose={sheet.close} />
      )}
    </>
  );
}

export function PendingInvites(): React.JSX.Element | null {
  const {t} = useTranslation();
  const invites = useInvites().data ?? [];
  if (invites.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeading
        title={t('members.invite.listTitle')}
        detail={String(invites.length)}
      />
      <ListGroup>
        {sortBy(invites, ['name']).map(invite => (
          <InviteRow key={invite.id} invite={invite} />
        ))}
      </ListGroup>
    </>
  );
}
