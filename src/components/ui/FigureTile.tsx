import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useThemeColors } from '../../theme/theme';
import type { Tone } from '../../theme/tokens';
import { Card } from './Card';
import { FittedText } from './FittedText';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { PressableCard } from './PressableCard';
import { joinLabelParts, RowContainer } from './RowContainer';
import { Text, type TextTone } from './Text';

export interface FigureTileProps {
  icon: IconName;
  tone: Tone;
  label: string;
  value: string;
  valueTone?: TextTone;
  /** Small lines under the value. */
  captions?: readonly string[];
  onPress?(): void;
  /** A separate control at the bottom of the tile. */
  footer?: ReactNode;
}

/** One cell of a `TileGrid`. */
export function FigureTile(props: FigureTileProps) {
  const { icon, tone, label, value, valueTone, captions = [], onPress, footer } = props;
  const colors = useThemeColors();
  const labelParts = [label, value, ...captions];
  const edgeStyle = { borderLeftColor: colors[tone] };
  const content = (
    <>
      <View className="mb-1 flex-row items-center gap-2">
        <IconCircle icon={icon} tone={tone} size={36} />
        <Text size={12} weight="medium" tone="secondary" className="flex-1">
          {label}
        </Text>
      </View>
      <FittedText capacity={12} size={20} weight="bold" tone={valueTone}>
        {value}
      </FittedText>
      {captions.map((caption, index) => (
        <Text key={index} size={12} tone="secondary" numberOfLines={5}>
          {caption}
        </Text>
      ))}
    </>
  );

  if (!onPress || footer) {
    return (
      <Card className="grow">
        <View className="grow rounded-card border-l-4" style={edgeStyle}>
          <RowContainer labelParts={labelParts} onPress={onPress} className="grow p-3">
            {content}
          </RowContainer>
          {footer}
        </View>
      </Card>
    );
  }
  return (
    <PressableCard
      accessibilityLabel={joinLabelParts(labelParts)}
      onPress={onPress}
      className=""
      fillsHeight
    >
      <View className="grow rounded-card border-l-4 p-3" style={edgeStyle}>
        {content}
      </View>
    </PressableCard>
  );
}
