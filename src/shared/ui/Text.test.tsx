import {render} from '@testing-library/react-native';
import {Text} from './Text';

it('uses Pretendard on a phone', async () => {
  const view = await render(<Text>길로그</Text>);

  expect(view.getByText('길로그')).toHaveStyle({fontFamily: 'Pretendard'});
});
