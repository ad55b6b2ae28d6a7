import { FittedText } from '../../components/ui/FittedText';
import { RowContainer } from '../../components/ui/RowContainer';
import { Text } from '../../components/ui/Text';

/** The figure that a screen leads with, under its label. */
export function HeadlineFigure({ label, value }: { label: string; value: string }) {
  return (
    <RowContainer labelParts={[label, value]} className="shrink grow">
      <Text size={14} tone="secondary">
        {label}
      </Text>
      <FittedText capacity={14} size={30} weight="bold">
        {value}
      </FittedText>
    </RowContainer>
  );
}
