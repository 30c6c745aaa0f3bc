import type {en} from '@/shared/i18n/en';
import {createRequiredContext} from '@/shared/lib/createRequiredContext';
import type {Role} from '@domain/model/member';
import type {LucideIcon} from 'lucide-react-native';
import type {ComponentType} from 'react';
import type {ScreenName} from './screenParams';

export interface ScreenDefinition {
  name: ScreenName;
  component: ComponentType;
  /** Restricts the screen further than its section. */
  minimumRole?: Role;
}

/** One drawer item and its stack of screens. */
export interface Section {
  id: keyof typeof en.navigation.sections;
  group: keyof typeof en.navigation.groups;
  icon: LucideIcon;
  minimumRole: Role;
  /** The section needs the phone's adapters, so the web build omits it. */
  requiresPhone?: boolean;
  /** The first screen is the one that the drawer item opens. */
  screens: readonly ScreenDefinition[];
  /** Shown at the end of the drawer item. */
  DrawerBadge?: ComponentType;
  /** Shown above the items of the phone's drawer. */
  DrawerCard?: ComponentType;
  /** Shown below the items of the drawer. */
  DrawerFooter?: ComponentType;
}

/** The sections and screens that the member may open. */
export const [SectionsContext, useSections] =
  createRequiredContext<readonly Section[]>('SectionsContext');
