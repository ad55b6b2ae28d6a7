import { View } from 'react-native';
import { useIsTextLarge } from '../../theme/largeText';
import { FittedText } from './FittedText';
import { RowContainer } from './RowContainer';
import { Text, type TextTone } from './Text';

const ALIGN_CLASSES = { start: 'items-start', center: 'items-center', end: 'items-end' };

export interface Figure {
  label: string;
  value: string;
  tone?: TextTone;
  /** A small line under `value`. */
  caption?: string;
  captionTone?: TextTone;
  align?: keyof typeof ALIGN_CLASSES;
}

/** Up to three labelled figures side by side, or one to a line when text is large. */
export function FigureRow({ figures }: { figures: readonly Figure[] }) {
  const isStacked = useIsTextLarge();
  return (
    <View className={isStacked ? 'gap-2' : 'flex-row gap-2'}>
      {figures.map(
        ({ label, value, tone, caption, captionTone = 'secondary', align = 'start' }) => (
          <RowContainer
            key={label}
            labelParts={[label, value, caption]}
            className={
              isStacked
                ? 'flex-row flex-wrap items-center justify-between gap-x-3'
                : `flex-1 ${ALIGN_CLASSES[align]}`
            }
          >
            <Text size={12} tone="secondary">
              {label}
            </Text>
            <FittedText capacity={isStacked ? 20 : 10} weight="bold" tone={tone}>
              {value}
            </FittedText>
            {caption !== undefined && (
              <Text size={12} tone={captionTone} className={isStacked ? 'w-full' : ''}>
                {caption}
              </Text>
            )}
          </RowContainer>
        ),
      )}
    </View>
  );
}
