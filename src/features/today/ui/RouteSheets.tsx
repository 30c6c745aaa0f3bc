import {NAVIGATION_APPS} from '@/shared/preferences/preferencesService';
import {OptionSheet} from '@/shared/ui/OptionSheet';
import Navigation from 'lucide-react-native/icons/navigation';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {RouteViewModel} from '../model/useRouteView';
import {FailureSheet} from './FailureSheet';
import {StopSheet} from './StopSheet';

/** Shows at most one sheet. */
export function RouteSheets({
  model,
}: {
  model: RouteViewModel;
}): React.JSX.Element | null {
  const {t} = useTranslation();
  const {sheet, closeSheet, commands, navigationApp} = model;
  const {destination} = navigationApp;
  // A swipe closes a sheet easily, so a typed reason is kept for when it is opened again.
  const [draft, setDraft] = useState({stopId: '', failReason: ''});

  if (destination) {
    return (
      <OptionSheet
        title={t('today.navigationApp.title')}
        message={t('today.navigationApp.message')}
        icon={Navigation}
        options={NAVIGATION_APPS.map(app => ({
          value: app,
          label: t(`common.navigationApps.${app}`),
        }))}
        onSelect={app => navigationApp.openApp(app, destination)}
        onClose={navigationApp.cancelChoice}
      />
    );
  }
  if (!sheet) {
    return null;
  }
  const {stop} = sheet;
  return sheet.name === 'details' ? (
    <StopSheet stop={stop} commands={commands} onClose={closeSheet} />
  ) : (
    <FailureSheet
      stop={stop}
      initialReason={draft.stopId === stop.id ? draft.failReason : ''}
      onSubmit={failReason => model.markFailed(stop, failReason)}
      onCancel={failReason => {
        setDraft({stopId: stop.id, failReason});
        closeSheet();
      }}
    />
  );
}
