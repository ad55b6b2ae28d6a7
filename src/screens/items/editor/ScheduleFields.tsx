import { useTranslation } from 'react-i18next';
import { ChipField, PickerField } from '../../../components/forms/choiceFields';
import { DateField } from '../../../components/forms/DateField';
import { IntegerField } from '../../../components/forms/numberFields';
import { useInputValue } from '../../../components/forms/useField';
import { TileGrid } from '../../../components/layout/TileGrid';
import { getDayOfMonth } from '../../../domain/day';
import { SCHEDULE_UNITS } from '../../../domain/records';
import { useFormat } from '../../../i18n/format';
import { describeNth } from '../describeSchedule';
import { AlreadyInBalanceField } from './AlreadyInBalanceField';
import { listVisibleFields, REPEATS } from './scheduleInput';
import type { ItemForm } from './useItemForm';

const NTH_VALUES = [1, 2, 3, 4, -1];
const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
const ANCHORS = ['dayOfMonth', 'weekday'] as const;

function IntervalFields({ form, hasAnchor }: { form: ItemForm; hasAnchor: boolean }) {
  const { t } = useTranslation();
  return (
    <>
      <TileGrid>
        <IntegerField
          form={form}
          name="scheduleEvery"
          label={t('items.editor.every')}
          placeholder="1"
        />
        <PickerField
          form={form}
          name="scheduleUnit"
          label={t('items.editor.unit')}
          options={SCHEDULE_UNITS.map((value) => ({ value, label: t(`schedules.units.${value}`) }))}
        />
      </TileGrid>
      {hasAnchor && (
        <ChipField
          form={form}
          name="anchor"
          label={t('items.editor.anchor')}
          options={ANCHORS.map((value) => ({ value, label: t(`schedules.anchors.${value}`) }))}
        />
      )}
    </>
  );
}

function WeekdayFields({ form }: { form: ItemForm }) {
  const { t } = useTranslation();
  const { formatWeekday } = useFormat();
  return (
    <TileGrid>
      <PickerField
        form={form}
        name="scheduleNth"
        label={t('items.editor.nth')}
        options={NTH_VALUES.map((value) => ({ value, label: describeNth(t, value) }))}
      />
      <PickerField
        form={form}
        name="scheduleWeekday"
        label={t('items.editor.weekday')}
        options={WEEKDAYS.map((value) => ({ value, label: formatWeekday(value) }))}
      />
    </TileGrid>
  );
}

function DayOfMonthField({ form }: { form: ItemForm }) {
  const { t } = useTranslation();
  const start = useInputValue(form, 'start');
  return (
    <IntegerField
      form={form}
      name="scheduleDayOfMonth"
      label={t('items.editor.dayOfMonth')}
      placeholder={start === undefined ? undefined : String(getDayOfMonth(start))}
      hint={t('items.editor.dayOfMonthHint')}
    />
  );
}

export function ScheduleFields({ form }: { form: ItemForm }) {
  const { t } = useTranslation();
  const repeat = useInputValue(form, 'repeat');
  const visibleFields = listVisibleFields({
    repeat,
    anchor: useInputValue(form, 'anchor'),
    scheduleUnit: useInputValue(form, 'scheduleUnit'),
    scheduleEvery: useInputValue(form, 'scheduleEvery'),
  });
  const showsWeekday = visibleFields.includes('scheduleWeekday');
  const showsDay = visibleFields.includes('scheduleDayOfMonth');
  const showsSecondDay = visibleFields.includes('scheduleSecondDay');

  return (
    <>
      <DateField
        form={form}
        name="start"
        label={t(repeat === 'once' ? 'common.date' : 'items.editor.start')}
      />
      <AlreadyInBalanceField form={form} />
      <PickerField
        form={form}
        name="repeat"
        label={t('items.editor.repeat')}
        options={REPEATS.map((value) => ({ value, label: t(`schedules.repeats.${value}`) }))}
      />
      {repeat === 'custom' && <IntervalFields form={form} hasAnchor={showsWeekday || showsDay} />}
      {showsWeekday && <WeekdayFields form={form} />}
      {(showsDay || showsSecondDay) && (
        <TileGrid>
          {showsDay && <DayOfMonthField form={form} />}
          {showsSecondDay && (
            <IntegerField
              form={form}
              name="scheduleSecondDay"
              label={t('items.editor.secondDay')}
              placeholder={repeat === 'custom' ? t('common.form.optional') : undefined}
            />
          )}
        </TileGrid>
      )}
    </>
  );
}
