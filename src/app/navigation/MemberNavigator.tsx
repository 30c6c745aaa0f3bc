import {GeocodingProvider} from '@/entities/order/model/GeocodingProvider';
import {TripSheets} from '@/features/today/trip/TripSheets';
import type {Membership} from '@/shared/auth/session';
import {MembershipContext} from '@/shared/auth/useSession';
import {useIsWideScreen} from '@/shared/lib/useIsWideScreen';
import {SectionsContext} from '@/shared/navigation/section';
import {useServices} from '@/shared/services/ServicesContext';
import {OverlayProvider} from '@gluestack-ui/core/overlay/aria';
import {createDrawerNavigator} from '@react-navigation/drawer';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {DrawerContent} from './DrawerContent';
import {getHomeSectionId, selectSections} from './sections';
import {SectionStack} from './SectionStack';

const SIDEBAR_WIDTH = 264;
const MAX_DRAWER_WIDTH = 340;
const DRAWER_WIDTH_FRACTION = 0.86;

const Drawer = createDrawerNavigator();

interface MemberNavigatorProps {
  membership: Membership;
  /** The member has just set up the company, which leads to Vehicles. */
  isNewCompany: boolean;
}

/** The drawer with the sections of the member's role. */
export function MemberNavigator({
  membership,
  isNewCompany,
}: MemberNavigatorProps): React.JSX.Element {
  const {t} = useTranslation();
  const {role} = membership.member;
  const isPhone = useServices().phone !== null;
  const isWideScreen = useIsWideScreen();
  const drawerWidth = Math.min(
    useWindowDimensions().width * DRAWER_WIDTH_FRACTION,
    MAX_DRAWER_WIDTH,
  );
  const sections = useMemo(
    () => selectSections(role, isPhone),
    [role, isPhone],
  );
  const homeSectionId = isNewCompany ? 'vehicles' : getHomeSectionId(role);

  return (
    <MembershipContext value={membership}>
      <SectionsContext value={sections}>
        <GestureHandlerRootView>
          {/* Sheets render here, so that they can use the two contexts above. */}
          <OverlayProvider>
            <GeocodingProvider>
              <Drawer.Navigator
                initialRouteName={
                  sections.find(section => section.id === homeSectionId)?.id
                }
                backBehavior="fullHistory"
                drawerContent={props => <DrawerContent {...props} />}
                screenOptions={{
                  headerShown: false,
                  drawerType: isWideScreen ? 'permanent' : 'front',
                  drawerStyle: {
                    width: isWideScreen ? SIDEBAR_WIDTH : drawerWidth,
                    borderTopRightRadius: 0,
                    borderBottomRightRadius: 0,
                  },
                  overlayAccessibilityLabel: t('navigation.closeMenu'),
                  // The edge swipe belongs to the system's back gesture and to the maps.
                  swipeEdgeWidth: 0,
                }}>
                {sections.map(section => (
                  <Drawer.Screen key={section.id} name={section.id}>
                    {() => <SectionStack section={section} />}
                  </Drawer.Screen>
                ))}
              </Drawer.Navigator>
            </GeocodingProvider>
            {isPhone && <TripSheets />}
          </OverlayProvider>
        </GestureHandlerRootView>
      </SectionsContext>
    </MembershipContext>
  );
}
