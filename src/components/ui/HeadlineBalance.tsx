import { getBalanceTone } from './amountTones';
import { FittedText } from './FittedText';
import { RowContainer } from './RowContainer';
import { Text } from './Text';
import { useFormat } from '../../i18n/format';

interface HeadlineBalanceProps {
  label: string;
  balance: number;
  caption?: string;
}

/** The large balance that leads a card or a sheet. */
export function HeadlineBalance({ label, balance, caption }: HeadlineBalanceProps) {
  const value = useFormat().formatMoney(balance);
  return (
    <RowContainer labelParts={[label, value, caption]} className="shrink grow">
      <Text size={13} weight="medium" tone="secondary">
        {label}
      </Text>
      <FittedText capacity={11} size={30} weight="bold" tone={getBalanceTone(balance)}>
        {value}
      </FittedText>
      {caption !== undefined && (
        <Text size={12} tone="secondary">
          {caption}
        </Text>
      )}
    </RowContainer>
  );
}
