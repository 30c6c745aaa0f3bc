import {companyScreens, monthFuelRateScreen} from '@/features/company/screens';
import {dispatchSection} from '@/features/dispatch/section';
import {fuelSettlementSection} from '@/features/fuel-settlement/section';
import {liveMapSection} from '@/features/live-map/section';
import {membersSection} from '@/features/members/section';
import {ordersSection} from '@/features/orders/section';
import {settingsSection} from '@/features/settings/section';
import {todaySection} from '@/features/today/section';
import {tripExportScreens} from '@/features/trip-export/screens';
import {tripLogSection} from '@/features/trip-log/section';
import {vehiclesSection} from '@/features/vehicles/section';
import type {Section} from '@/shared/navigation/section';
import {hasRole, type Role} from '@domain/model/member';

/** In drawer order. */
export const SECTIONS: readonly Section[] = [
  todaySection,
  dispatchSection,
  ordersSection,
  liveMapSection,
  {
    ...tripLogSection,
    screens: [...tripLogSection.screens, ...tripExportScreens],
  },
  {
    ...fuelSettlementSection,
    screens: [...fuelSettlementSection.screens, monthFuelRateScreen],
  },
  vehiclesSection,
  membersSection,
  {
    ...settingsSection,
    screens: [...settingsSection.screens, ...companyScreens],
  },
];

export function selectSections(role: Role, isPhone: boolean): Section[] {
  return SECTIONS.filter(
    section =>
      hasRole({role}, section.minimumRole) &&
      (isPhone || !section.requiresPhone),
  ).map(section => ({
    ...section,
    screens: section.screens.filter(screen =>
      hasRole({role}, screen.minimumRole ?? section.minimumRole),
    ),
  }));
}

export function getHomeSectionId(role: Role): Section['id'] {
  return role === 'driver' ? 'today' : 'dispatch';
}
