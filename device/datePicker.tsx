import DateTimePicker, { type AndroidNativeProps } from '@react-native-community/datetimepicker';
import { useCallback } from 'react';
import { Platform } from 'react-native';
import { useLatest } from '../src/components/hooks/useLatest';
import { fromLocalDate, MAX_DAY, MIN_DAY, toLocalDate } from '../src/domain/day';
import type { DatePickerProps, DatePickerService } from '../src/services/platformViews';

const DATE_LIMITS = { minimumDate: toLocalDate(MIN_DAY), maximumDate: toLocalDate(MAX_DAY) };

function AndroidDatePicker({ value, weekStart, onChange, onCancel }: DatePickerProps) {
  // The dialog resets its selection to `value` whenever a handler's identity changes.
  const handlers = useLatest({ onChange, onCancel });
  const handleValueChange = useCallback(
    (_event: unknown, date: Date) => handlers.current.onChange(fromLocalDate(date)),
    [handlers],
  );
  const handleDismiss = useCallback(() => handlers.current.onCancel(), [handlers]);

  return (
    <DateTimePicker
      {...DATE_LIMITS}
      value={toLocalDate(value)}
      firstDayOfWeek={weekStart as AndroidNativeProps['firstDayOfWeek']}
      onValueChange={handleValueChange}
      onDismiss={handleDismiss}
    />
  );
}

/** UIDatePicker takes the first day of the week from the phone's settings, not from `weekStart`. */
function IosDatePicker({ value, colorScheme, accentColor, onChange }: DatePickerProps) {
  return (
    <DateTimePicker
      {...DATE_LIMITS}
      value={toLocalDate(value)}
      display="inline"
      // The calendar has a fixed width, which can exceed a card's content on a small phone.
      style={{ alignSelf: 'center' }}
      themeVariant={colorScheme}
      accentColor={accentColor}
      onValueChange={(_event, date) => onChange(fromLocalDate(date))}
    />
  );
}

export const datePicker: DatePickerService =
  Platform.OS === 'ios'
    ? { presentation: 'inline', Picker: IosDatePicker }
    : { presentation: 'dialog', Picker: AndroidDatePicker };
