import type {MapFrameProps} from '@/shared/platform/components';
import {View} from 'react-native';

export function FakeMapFrame({title}: MapFrameProps): React.JSX.Element {
  return <View aria-label={title} />;
}
