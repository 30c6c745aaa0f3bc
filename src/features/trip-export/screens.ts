import type {ScreenDefinition} from '@/shared/navigation/section';

export const tripExportScreens: readonly ScreenDefinition[] = [];
