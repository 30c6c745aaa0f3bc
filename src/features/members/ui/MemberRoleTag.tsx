import {Tag} from '@/shared/ui/Tag';
import type {Member} from '@domain/model/member';
import {useTranslation} from 'react-i18next';

export function MemberRoleTag({member}: {member: Member}): React.JSX.Element {
  const {t} = useTranslation();
  if (!member.active) {
    return <Tag tone="warning" text={t('members.inactive')} />;
  }
  return (
    <Tag
      tone={member.role === 'driver' ? 'neutral' : 'brand'}
      text={t(`common.roles.${member.role}`)}
    />
  );
}
