import { View } from 'react-native';
import { FittedText } from '../../../components/ui/FittedText';
import { Icon, type IconName } from '../../../components/ui/Icon';
import { RowContainer } from '../../../components/ui/RowContainer';
import { Text } from '../../../components/ui/Text';
import { useThemeColors } from '../../../theme/theme';
import type { Tone } from '../../../theme/tokens';

export interface AnswerHeadlineProps {
  tone: Tone;
  icon?: IconName;
  figure: string;
  /** Follows the figure, such as "more a month". */
  unit?: string;
  sentence: string;
}

/** The one figure and one sentence that lead an answer. */
export function AnswerHeadline({ tone, icon, figure, unit, sentence }: AnswerHeadlineProps) {
  const colors = useThemeColors();
  return (
    <RowContainer
      labelParts={[figure, unit, sentence]}
      className="gap-1 rounded-card p-4"
      style={{ backgroundColor: colors[`${tone}-tint`] }}
    >
      <View className="flex-row flex-wrap items-baseline gap-x-2">
        <View className="max-w-full flex-row items-center gap-2">
          {icon && <Icon name={icon} size={28} tone={tone} />}
          <FittedText
            capacity={18}
            size={icon ? 24 : 30}
            weight="bold"
            tone={tone}
            className="shrink"
          >
            {figure}
          </FittedText>
        </View>
        {unit !== undefined && (
          <Text weight="medium" tone={tone}>
            {unit}
          </Text>
        )}
      </View>
      <Text size={14}>{sentence}</Text>
    </RowContainer>
  );
}
