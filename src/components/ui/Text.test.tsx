import { render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { Text } from './Text';

test('text that adjusts its font size to fit has no fixed line height', () => {
  render(
    <Text adjustsFontSizeToFit style={{ fontSize: 16, lineHeight: 22 }}>
      £12.00
    </Text>,
  );

  expect(StyleSheet.flatten(screen.getByText('£12.00').props.style)).toEqual({ fontSize: 16 });
});
