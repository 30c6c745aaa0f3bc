import {AccountFooter} from '@/entities/member/ui/AccountFooter';
import {FormCard} from '@/shared/form/FormCard';
import {FormTextField} from '@/shared/form/FormFields';
import {CenteredScreen} from '@/shared/ui/CenteredScreen';
import {Notice} from '@/shared/ui/Notice';
import MailOpen from 'lucide-react-native/icons/mail-open';
import {FormProvider} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useCompanySetupScreen} from '../model/useCompanySetupScreen';
import {CompanyDetailsFields} from './CompanyDetailsFields';

interface CompanySetupScreenProps {
  email: string;
  onSubmit(): void;
}

export function CompanySetupScreen({
  email,
  onSubmit,
}: CompanySetupScreenProps): React.JSX.Element {
  const {t} = useTranslation();
  const {form, submission} = useCompanySetupScreen(onSubmit);

  return (
    <CenteredScreen
      title={t('company.setup.title')}
      message={t('company.setup.message')}>
      <FormCard submission={submission} submitTitle={t('company.setup.submit')}>
        <FormTextField
          control={form.control}
          name="adminName"
          label={t('company.setup.adminName')}
          autoComplete="name"
          returnKeyType="next"
          onSubmitEditing={() => form.setFocus('name')}
        />
        <FormProvider {...form}>
          <CompanyDetailsFields submission={submission} />
        </FormProvider>
        <FormTextField
          control={form.control}
          name="rateKrwPerKm"
          label={t('company.fuelRate.title')}
          hint={t('company.fuelRate.hint')}
          unit={t('company.fuelRate.unit')}
          inputMode="numeric"
          onSubmitEditing={submission.submit}
        />
      </FormCard>
      <Notice tone="brand" icon={MailOpen} message={t('auth.invitedHint')} />
      <AccountFooter email={email} />
    </CenteredScreen>
  );
}
