import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FittedText } from '../../../components/ui/FittedText';
import { RowContainer } from '../../../components/ui/RowContainer';
import type { DebtRow } from '../../../engine/debts/simulateDebt';
import { useFormat } from '../../../i18n/format';

/** The largest scale at which four columns stay apart on the narrowest phone. */
const MAX_TABLE_FONT_SCALE = 1.2;
const COLUMNS = ['date', 'interest', 'payment', 'balance'] as const;
const COLUMN_PROPS = {
  date: { className: 'w-[27%]', capacity: 12 },
  interest: { className: 'w-[22%] pl-1 text-right', capacity: 9 },
  payment: { className: 'w-[23%] pl-1 text-right', capacity: 9 },
  balance: { className: 'w-[28%] pl-1 text-right', capacity: 11 },
};

/** Hidden from screen readers, since each row names its own figures. */
export function ScheduleHeader() {
  const { t } = useTranslation();
  return (
    <View aria-hidden className="flex-row">
      {COLUMNS.map((column) => (
        <FittedText
          key={column}
          {...COLUMN_PROPS[column]}
          maxFontSizeMultiplier={MAX_TABLE_FONT_SCALE}
          size={12}
          weight="medium"
          tone="secondary"
        >
          {t(`debts.schedule.${column}`)}
        </FittedText>
      ))}
    </View>
  );
}

export const ScheduleRow = memo(function ScheduleRow({ row }: { row: DebtRow }) {
  const { t } = useTranslation();
  const { formatMoney, formatFullDay } = useFormat();
  const texts = {
    date: formatFullDay(row.date),
    interest: formatMoney(row.interest),
    payment: formatMoney(row.payment),
    balance: formatMoney(row.closing),
  };
  return (
    <RowContainer
      labelParts={[t('debts.schedule.row', { ...row })]}
      className="flex-row items-center border-b border-border pb-2"
    >
      {COLUMNS.map((column) => (
        <FittedText
          key={column}
          {...COLUMN_PROPS[column]}
          maxFontSizeMultiplier={MAX_TABLE_FONT_SCALE}
          size={13}
          weight={column === 'balance' ? 'medium' : 'regular'}
        >
          {texts[column]}
        </FittedText>
      ))}
    </RowContainer>
  );
});
