import type {PlatformComponents} from '../components';
import {WebDateTimeInput} from './WebDateTimeInput';
import {WebFocusRestorer} from './WebFocusRestorer';
import {WebMapFrame} from './WebMapFrame';
import {WebUnloadGuard} from './WebUnloadGuard';

export const webComponents: PlatformComponents = {
  DateTimeInput: WebDateTimeInput,
  MapFrame: WebMapFrame,
  UnloadGuard: WebUnloadGuard,
  FocusRestorer: WebFocusRestorer,
};
