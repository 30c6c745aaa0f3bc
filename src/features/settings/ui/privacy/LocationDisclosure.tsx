import {InfoRow} from '@/shared/ui/InfoRow';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Users from 'lucide-react-native/icons/users';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

const TOPICS = [
  {id: 'what', icon: MapPin},
  {id: 'when', icon: Clock},
  {id: 'who', icon: Users},
  {id: 'control', icon: ShieldCheck},
] as const;

/** What a member is told before they consent. */
export function LocationDisclosure({
  companyName,
}: {
  companyName: string;
}): React.JSX.Element {
  const {t} = useTranslation();
  return (
    <View className="gap-4">
      {TOPICS.map(({id, icon}) => (
        <InfoRow
          key={id}
          icon={icon}
          title={t(`privacy.disclosure.${id}.title`)}
          message={t(`privacy.disclosure.${id}.message`, {companyName})}
        />
      ))}
    </View>
  );
}
