import { render, screen } from '@testing-library/react-native';
import { ScreenList } from '../../src/components/layout/screenContent';

test('a list keeps clipped rows attached, since detaching one dismisses its native modal', () => {
  render(<ScreenList testID="list" data={[]} renderItem={() => null} />);

  expect(screen.getByTestId('list')).toHaveProp('removeClippedSubviews', false);
});
