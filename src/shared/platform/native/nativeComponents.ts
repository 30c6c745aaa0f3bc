import type {PlatformComponents} from '../components';
import {NativeDateTimeInput} from './NativeDateTimeInput';
import {NativeMapFrame} from './NativeMapFrame';

export const nativeComponents: PlatformComponents = {
  DateTimeInput: NativeDateTimeInput,
  MapFrame: NativeMapFrame,
};
