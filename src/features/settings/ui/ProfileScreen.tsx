import {FormTextField} from '@/shared/form/FormFields';
import {FormScreen} from '@/shared/form/FormScreen';
import {Card} from '@/shared/ui/Card';
import {useTranslation} from 'react-i18next';
import {useProfileScreen} from '../model/useProfileScreen';

export function ProfileScreen(): React.JSX.Element {
  const {t} = useTranslation();
  const {form, submission} = useProfileScreen();
  return (
    <FormScreen title={t('settings.profile')} submission={submission}>
      <Card>
        <FormTextField
          control={form.control}
          name="name"
          label={t('members.name')}
          hint={t('settings.nameHint')}
          autoComplete="name"
          onSubmitEditing={submission.submit}
        />
      </Card>
    </FormScreen>
  );
}
