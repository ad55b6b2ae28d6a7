import { FittedText } from './FittedText';
import { RowContainer } from './RowContainer';
import { Text, type TextTone } from './Text';

const ALIGN_CLASSES = { start: 'items-start', center: 'items-center', end: 'items-end' };

export interface FigureProps {
  label: string;
  value: string;
  tone?: TextTone;
  /** A small line under `value`. */
  caption?: string;
  captionTone?: TextTone;
  align?: keyof typeof ALIGN_CLASSES;
}

/** A small label over a bold value. Up to three share a `flex-row`. */
export function Figure(props: FigureProps) {
  const { label, value, tone, caption, captionTone = 'secondary', align = 'start' } = props;
  return (
    <RowContainer labelParts={[label, value, caption]} className={`flex-1 ${ALIGN_CLASSES[align]}`}>
      <Text size={12} tone="secondary">
        {label}
      </Text>
      <FittedText capacity={10} weight="bold" tone={tone}>
        {value}
      </FittedText>
      {caption !== undefined && (
        <Text size={12} tone={captionTone}>
          {caption}
        </Text>
      )}
    </RowContainer>
  );
}
