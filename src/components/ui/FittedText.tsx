import { Text, type TextProps } from './Text';

interface FittedTextProps extends Omit<TextProps, 'style'> {
  children: string;
  /** How many characters fit at full size on the narrowest phone. */
  capacity: number;
}

/** One line of text that shrinks instead of wrapping or truncating. Use it for figures. */
export function FittedText({ capacity, size = 16, children, ...props }: FittedTextProps) {
  const scale = capacity / children.length;
  return (
    <Text
      {...props}
      size={size}
      style={scale < 1 ? { fontSize: Math.floor(size * scale) } : undefined}
      numberOfLines={1}
      adjustsFontSizeToFit
    >
      {children}
    </Text>
  );
}
