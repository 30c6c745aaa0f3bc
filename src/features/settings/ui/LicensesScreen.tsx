import {useAsyncAction} from '@/shared/lib/useAsyncAction';
import {useServices} from '@/shared/services/ServicesContext';
import {ListRow} from '@/shared/ui/ListRow';
import {Screen} from '@/shared/ui/Screen';
import {ScrollContent} from '@/shared/ui/ScrollContent';
import {useTranslation} from 'react-i18next';
import {ATTRIBUTION_GROUPS} from '../model/attributions';
import {SettingsGroup} from './SettingsGroup';

export function LicensesScreen(): React.JSX.Element {
  const {t} = useTranslation();
  const openUrl = useAsyncAction(useServices().platform.sharing.openUrl).run;
  return (
    <Screen title={t('settings.licenses.title')}>
      <ScrollContent>
        {ATTRIBUTION_GROUPS.map(({id, attributions}) => (
          <SettingsGroup key={id} title={t(`settings.licenses.${id}`)}>
            {attributions.map(({name, license, url}) => (
              <ListRow
                key={name}
                title={name}
                description={license}
                onPress={() => openUrl(url)}
              />
            ))}
          </SettingsGroup>
        ))}
      </ScrollContent>
    </Screen>
  );
}
