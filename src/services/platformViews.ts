import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { Day } from '../domain/day';

/** A view with a gradient background that runs from its top left to its bottom right. */
export interface GradientProps {
  colors: string[];
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export interface DatePickerProps {
  value: Day;
  colorScheme: 'light' | 'dark';
  accentColor: string;
  /** 0 for Sunday to 6 for Saturday. */
  weekStart: number;
  onChange(day: Day): void;
  /** Called by a `dialog` picker that closes without a selection. */
  onCancel(): void;
}

export interface DatePickerService {
  /**
   * A `dialog` picker opens its own window on mount and reports one result (Android). An `inline`
   * picker is a view that the app presents, and reports every change (iOS).
   */
  presentation: 'dialog' | 'inline';
  Picker(props: DatePickerProps): ReactNode;
}
