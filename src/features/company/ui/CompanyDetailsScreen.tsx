import {FormScreen} from '@/shared/form/FormScreen';
import {Card} from '@/shared/ui/Card';
import {Notice} from '@/shared/ui/Notice';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import {FormProvider} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useCompanyDetailsScreen} from '../model/useCompanyDetailsScreen';
import {CompanyDetailsFields} from './CompanyDetailsFields';

export function CompanyDetailsScreen(): React.JSX.Element {
  const {t} = useTranslation();
  const {form, submission} = useCompanyDetailsScreen();
  return (
    <FormScreen title={t('company.details')} submission={submission}>
      <Card className="gap-4">
        <FormProvider {...form}>
          <CompanyDetailsFields submission={submission} />
        </FormProvider>
      </Card>
      <Notice
        tone="brand"
        icon={NotebookText}
        message={t('company.detailsHint')}
      />
    </FormScreen>
  );
}
