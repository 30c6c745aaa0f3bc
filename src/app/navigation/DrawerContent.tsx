import {useIsWideScreen} from '@/shared/lib/useIsWideScreen';
import {useSections} from '@/shared/navigation/section';
import {
  useDrawerStatus,
  type DrawerContentComponentProps,
} from '@react-navigation/drawer';
import {cn} from '@gluestack-ui/utils/nativewind-utils';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {DrawerHeader, SidebarAccount, SidebarHeader} from './DrawerIdentity';
import {DrawerMenu} from './DrawerMenu';

export function DrawerContent({
  state,
  navigation,
}: DrawerContentComponentProps): React.JSX.Element {
  const sections = useSections();
  const insets = useSafeAreaInsets();
  const isSidebar = useIsWideScreen();
  const isClosed = useDrawerStatus() === 'closed' && !isSidebar;

  function openSection(sectionId: string): void {
    navigation.navigate(sectionId);
    navigation.closeDrawer();
  }

  return (
    // A closed drawer is only moved off screen, where the keyboard and screen readers could still reach it.
    <View
      role="navigation"
      aria-hidden={isClosed}
      className={cn(
        'flex-1 web:transition-[visibility] web:duration-300',
        isClosed && 'web:invisible',
      )}
      style={{paddingBottom: insets.bottom}}>
      {isSidebar ? <SidebarHeader /> : <DrawerHeader />}
      <ScrollView contentContainerClassName="grow gap-3 p-4">
        {!isSidebar &&
          sections.map(
            ({id, DrawerCard}) => DrawerCard && <DrawerCard key={id} />,
          )}
        <DrawerMenu
          selectedSectionId={state.routes[state.index].name}
          onSelect={openSection}
        />
        {sections.map(
          ({id, DrawerFooter}) => DrawerFooter && <DrawerFooter key={id} />,
        )}
        {isSidebar && <SidebarAccount />}
      </ScrollView>
    </View>
  );
}
