import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { parseIsoDay, type Day } from '../../domain/day';
import { useFormat } from '../../i18n/format';
import { readToday } from '../../services/clock';
import { useServices } from '../../services/services';
import { useThemeColors, useThemeScheme } from '../../theme/theme';
import { useAreOverlaysHidden } from '../overlays/OverlayProvider';
import { IconButton } from '../ui/IconButton';
import { buildDateMask, formatDateText } from './dateText';
import type { FieldName } from './formSchema';
import { TextField, type TypedFieldProps } from './TextField';
import { useInputValue, type FieldProps } from './useField';

type FieldCalendarProps<Input> = Pick<FieldProps<Input>, 'form' | 'name'> & { onClose(): void };

function FieldCalendar<Input>({ form, name, onClose }: FieldCalendarProps<Input>) {
  const { datePicker, clock } = useServices();
  const day = useInputValue(form, name) as Day | undefined;
  return (
    <datePicker.Picker
      value={day ?? readToday(clock)}
      colorScheme={useThemeScheme()}
      accentColor={useThemeColors()['positive-text']}
      weekStart={useFormat().weekStart}
      onCancel={onClose}
      onChange={(pickedDay) => {
        if (datePicker.presentation === 'dialog') onClose();
        form.setInput(name, pickedDay as Input[FieldName<Input>]);
      }}
    />
  );
}

/** A date typed under a mask or picked. It needs the full width, for the inline calendar. */
export function DateField<Input>(props: TypedFieldProps<Input>) {
  const { t } = useTranslation();
  const { datePattern } = useFormat();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const isHidden = useAreOverlaysHidden();

  function rewriteIsoDate(text: string): string {
    const day = parseIsoDay(text.trim());
    return day === undefined ? text.trimStart() : formatDateText(day, datePattern);
  }

  function toggleCalendar() {
    Keyboard.dismiss();
    setIsCalendarOpen(!isCalendarOpen);
  }

  return (
    <View>
      <TextField
        placeholder={datePattern.order
          .map((part) => t(`common.form.datePlaceholder.${part}`))
          .join(datePattern.separator)}
        {...props}
        inputMode="numeric"
        mask={(text = '') => buildDateMask(text, datePattern)}
        normaliseText={rewriteIsoDate}
        suffix={
          <View className="-mr-2.5">
            <IconButton
              icon={isCalendarOpen ? 'chevron-up' : 'calendar-outline'}
              label={t('common.form.pickDate', { label: props.label })}
              tone="positive"
              onPress={toggleCalendar}
            />
          </View>
        }
      />
      {isCalendarOpen && !isHidden && (
        <FieldCalendar
          form={props.form}
          name={props.name}
          onClose={() => setIsCalendarOpen(false)}
        />
      )}
    </View>
  );
}
