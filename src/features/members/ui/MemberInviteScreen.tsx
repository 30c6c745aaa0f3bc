import {FormTextField} from '@/shared/form/FormFields';
import {FormScreen} from '@/shared/form/FormScreen';
import {useDisclosure} from '@/shared/lib/useDisclosure';
import {Card} from '@/shared/ui/Card';
import {StackActions, useNavigation} from '@react-navigation/native';
import {FormProvider} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useMemberInviteScreen} from '../model/useMemberInviteScreen';
import {InviteLinkSheet} from './InviteLinkSheet';
import {MemberFormFields} from './MemberFormFields';

export function MemberInviteScreen(): React.JSX.Element {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const linkSheet = useDisclosure();
  const {form, submission, issuedInvite} = useMemberInviteScreen();

  return (
    <FormScreen
      title={t('members.invite.add')}
      submitTitle={t('members.invite.submit')}
      submission={submission}
      onSaved={linkSheet.open}>
      <Card className="gap-4">
        <FormTextField
          control={form.control}
          name="email"
          label={t('auth.email')}
          hint={t('members.invite.emailHint')}
          inputMode="email"
          autoComplete="off"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="next"
          onSubmitEditing={() => form.setFocus('name')}
        />
        <FormProvider {...form}>
          <MemberFormFields />
        </FormProvider>
      </Card>
      {linkSheet.isOpen && issuedInvite && (
        <InviteLinkSheet
          invite={issuedInvite}
          onClose={() => navigation.dispatch(StackActions.popTo('Members'))}
        />
      )}
    </FormScreen>
  );
}
