import type {PlatformComponents} from '@/shared/platform/components';
import {FakeDateTimeInput} from './FakeDateTimeInput';
import {FakeMapFrame} from './FakeMapFrame';

export const fakeComponents: PlatformComponents = {
  DateTimeInput: FakeDateTimeInput,
  MapFrame: FakeMapFrame,
};
