import {useMembership} from '@/shared/auth/useSession';
import {useSections} from '@/shared/navigation/section';
import {DrawerItem} from '@/shared/ui/DrawerItem';
import {Text} from '@/shared/ui/Text';
import {groupBy} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

interface DrawerMenuProps {
  selectedSectionId: string;
  onSelect(sectionId: string): void;
}

export function DrawerMenu({
  selectedSectionId,
  onSelect,
}: DrawerMenuProps): React.JSX.Element {
  const {t} = useTranslation();
  const {member} = useMembership();
  // A driver has too few sections to need groups.
  const sectionsByHeading = groupBy(useSections(), section =>
    member.role === 'driver'
      ? t('navigation.menu')
      : t(`navigation.groups.${section.group}`),
  );

  return (
    <View className="grow gap-4">
      {Object.entries(sectionsByHeading).map(([heading, sections]) => (
        <View key={heading} className="gap-1.5">
          <Text className="px-2 text-xs font-medium text-foregroundMuted">
            {heading}
          </Text>
          {sections.map(({id, icon, DrawerBadge}) => (
            <DrawerItem
              key={id}
              role="link"
              icon={icon}
              title={t(`navigation.sections.${id}`)}
              isSelected={id === selectedSectionId}
              badge={DrawerBadge && <DrawerBadge />}
              onPress={() => onSelect(id)}
            />
          ))}
        </View>
      ))}
    </View>
  );
}
