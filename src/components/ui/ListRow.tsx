import { View } from 'react-native';
import { SHADOWS } from '../../theme/tokens';
import { FittedText } from './FittedText';
import { Icon } from './Icon';
import { IconCircle, type IconCircleProps } from './IconCircle';
import { RowContainer } from './RowContainer';
import { Text, type TextTone } from './Text';

export interface ListRowProps extends Omit<IconCircleProps, 'size'> {
  title: string;
  /** Never truncates `title`, for a sentence that ends in a date or an amount. */
  isSentence?: boolean;
  subtitle?: string;
  value?: string;
  valueTone?: TextTone;
  /** A second, smaller line under `value`. */
  valueCaption?: string;
  onPress?(): void;
  /** Omits the row's own background, for use inside a card or a sheet. */
  isFlat?: boolean;
}

export function ListRow(props: ListRowProps) {
  const { title, subtitle, value, valueTone, valueCaption, onPress, isFlat } = props;
  return (
    <RowContainer
      labelParts={[title, subtitle, value, valueCaption]}
      onPress={onPress}
      className={`flex-row items-center gap-3 rounded-control ${isFlat ? 'py-1' : 'bg-card p-3'}`}
      style={isFlat ? undefined : SHADOWS.card}
    >
      <IconCircle icon={props.icon} tone={props.tone} color={props.color} />
      <View className="flex-1">
        <Text weight="medium" numberOfLines={props.isSentence ? undefined : 3}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text size={13} tone="secondary" numberOfLines={5}>
            {subtitle}
          </Text>
        )}
      </View>
      {value !== undefined && (
        <View className="max-w-[45%] items-end">
          <FittedText capacity={13} weight="bold" tone={valueTone}>
            {value}
          </FittedText>
          {valueCaption !== undefined && (
            <Text size={12} tone="secondary" className="text-right">
              {valueCaption}
            </Text>
          )}
        </View>
      )}
      {value === undefined && onPress && <Icon name="chevron-forward" size={18} />}
    </RowContainer>
  );
}
