import { FittedText } from './FittedText';
import { RowContainer } from './RowContainer';
import { Text, type TextTone } from './Text';

const ALIGN_CLASSES = { start: 'items-start', center: 'items-center', end: 'items-end' };

interface FigureProps {
  label: string;
  value: string;
  tone?: TextTone;
  align?: keyof typeof ALIGN_CLASSES;
}

/** A small label over a bold value. Up to three share a `flex-row`. */
export function Figure({ label, value, tone, align = 'start' }: FigureProps) {
  return (
    <RowContainer labelParts={[label, value]} className={`flex-1 ${ALIGN_CLASSES[align]}`}>
      <Text size={12} tone="secondary">
        {label}
      </Text>
      <FittedText capacity={10} weight="bold" tone={tone}>
        {value}
      </FittedText>
    </RowContainer>
  );
}
