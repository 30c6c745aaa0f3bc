import {useMembers} from '@/entities/member/model/useMembers';
import {useMembership} from '@/shared/auth/useSession';
import {FormScreen} from '@/shared/form/FormScreen';
import {useOpenScreen} from '@/shared/navigation/useOpenScreen';
import {useScreenParams} from '@/shared/navigation/useScreenParams';
import {Card} from '@/shared/ui/Card';
import {ItemScreen} from '@/shared/ui/ItemScreen';
import {ListGroup, ListRow} from '@/shared/ui/ListRow';
import type {Member} from '@domain/model/member';
import Mail from 'lucide-react-native/icons/mail';
import MapPin from 'lucide-react-native/icons/map-pin';
import {FormProvider} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useMemberForm} from '../model/useMemberForm';
import {DeactivateRow, DeactivatedNotice} from './MemberActivation';
import {MemberFormFields} from './MemberFormFields';

function MemberForm({member}: {member: Member}): React.JSX.Element {
  const {t} = useTranslation();
  const openScreen = useOpenScreen();
  const isSelf = useMembership().member.id === member.id;
  const {form, submission} = useMemberForm(member);

  return (
    <FormScreen title={member.name} submission={submission}>
      {!member.active && <DeactivatedNotice member={member} />}
      <Card className="gap-4">
        <FormProvider {...form}>
          <MemberFormFields />
        </FormProvider>
      </Card>
      <ListGroup>
        <ListRow
          icon={Mail}
          title={t('auth.email')}
          description={member.email}
        />
        <ListRow
          icon={MapPin}
          title={t('members.startPosition.title')}
          value={member.startPosition?.label ?? t('company.position.notSet')}
          onPress={() => openScreen('StartPosition', {memberId: member.id})}
        />
        {member.active && !isSelf && <DeactivateRow member={member} />}
      </ListGroup>
    </FormScreen>
  );
}

export function MemberEditScreen(): React.JSX.Element {
  const {t} = useTranslation();
  const [{memberId}] = useScreenParams('MemberEdit');
  const membersQuery = useMembers();
  return (
    <ItemScreen
      title={t('members.listTitle')}
      query={membersQuery}
      itemId={memberId}>
      {member => <MemberForm member={member} />}
    </ItemScreen>
  );
}
