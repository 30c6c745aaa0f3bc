import {LabeledPositionEditor} from '@/entities/company/ui/LabeledPositionEditor';
import {useMembership} from '@/shared/auth/useSession';
import {useServices} from '@/shared/services/ServicesContext';
import {Screen} from '@/shared/ui/Screen';
import type {LabeledPosition} from '@domain/model/company';
import {useTranslation} from 'react-i18next';

export function DepotScreen(): React.JSX.Element {
  const {t} = useTranslation();
  const {callApi, toasts} = useServices();
  const {company} = useMembership();

  async function saveDepot(depot: LabeledPosition | null): Promise<void> {
    await callApi('setDepot', {depot});
    toasts.showToast(
      t(depot ? 'company.depot.saved' : 'company.depot.removed'),
    );
  }

  return (
    <Screen title={t('company.depot.title')}>
      <LabeledPositionEditor
        savedPosition={company.depot}
        defaultLabel={t('company.depot.title')}
        hint={t('company.depot.hint')}
        onSave={saveDepot}
      />
    </Screen>
  );
}
