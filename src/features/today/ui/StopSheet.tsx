import {IconButton} from '@/shared/ui/IconButton';
import {ListGroup, ListRow} from '@/shared/ui/ListRow';
import {Sheet} from '@/shared/ui/Sheet';
import type {RouteStop} from '@domain/model/route';
import Copy from 'lucide-react-native/icons/copy';
import MapPin from 'lucide-react-native/icons/map-pin';
import Phone from 'lucide-react-native/icons/phone';
import {useTranslation} from 'react-i18next';
import type {StopCommands} from '../model/useRouteView';
import {useStopContact} from '../model/useStopContact';
import {StopActions} from './StopActions';
import {StopNotes, StopTags} from './StopFacts';

interface StopSheetProps {
  stop: RouteStop;
  commands: StopCommands;
  onClose(): void;
}

export function StopSheet({
  stop,
  commands,
  onClose,
}: StopSheetProps): React.JSX.Element {
  const {t} = useTranslation();
  const {callRecipient, copyAddress} = useStopContact();
  const {address, phoneNumber} = stop;

  return (
    <Sheet title={`${stop.seq}. ${stop.label}`} icon={MapPin} onClose={onClose}>
      <StopTags stop={stop} />
      <ListGroup>
        <ListRow
          title={address}
          trailing={
            <IconButton
              icon={Copy}
              variant="subtle"
              label={t('today.stop.copyAddress')}
              onPress={() => copyAddress(address)}
            />
          }
        />
        {phoneNumber !== null && (
          <ListRow
            title={phoneNumber}
            trailing={
              <IconButton
                icon={Phone}
                variant="subtle"
                label={t('today.stop.call', {phoneNumber})}
                onPress={() => callRecipient(phoneNumber)}
              />
            }
          />
        )}
      </ListGroup>
      <StopNotes stop={stop} />
      <StopActions stop={stop} commands={commands} />
    </Sheet>
  );
}
