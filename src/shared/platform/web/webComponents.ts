import type {PlatformComponents} from '../components';
import {WebDateTimeInput} from './WebDateTimeInput';
import {WebMapFrame} from './WebMapFrame';

export const webComponents: PlatformComponents = {
  DateTimeInput: WebDateTimeInput,
  MapFrame: WebMapFrame,
};
