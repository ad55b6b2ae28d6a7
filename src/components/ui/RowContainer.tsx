import type { ReactNode } from 'react';
import { Pressable, View, type ViewStyle } from 'react-native';

interface RowContainerProps {
  /** The texts of the row, which screen readers read as one label. */
  labelParts: readonly (string | undefined)[];
  onPress?(): void;
  className: string;
  style?: ViewStyle;
  children: ReactNode;
}

export function joinLabelParts(parts: RowContainerProps['labelParts']): string {
  return parts.filter(Boolean).join(', ');
}

/** One accessible element: a button if it has `onPress`, and a labelled group otherwise. */
export function RowContainer({ labelParts, onPress, className, ...props }: RowContainerProps) {
  const label = joinLabelParts(labelParts);
  if (!onPress) {
    return <View accessible role="group" aria-label={label} className={className} {...props} />;
  }
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className={`active:opacity-70 ${className}`}
      {...props}
    />
  );
}
