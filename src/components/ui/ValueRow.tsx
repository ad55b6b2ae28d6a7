import { View } from 'react-native';
import { useIsTextLarge } from '../../theme/largeText';
import { Icon, type IconName } from './Icon';
import { RowContainer } from './RowContainer';
import { Text, type TextTone } from './Text';

interface ValueRowProps {
  title: string;
  subtitle?: string;
  value?: string;
  valueTone?: TextTone;
  icon?: IconName;
  /** Makes the row a button with a chevron. */
  onPress?(): void;
  isDestructive?: boolean;
}

/** A title and a value on one line of a card: a setting, or a fact on a detail screen. */
export function ValueRow(props: ValueRowProps) {
  const { title, subtitle, value, valueTone, icon, onPress, isDestructive } = props;
  const size = onPress ? 16 : 14;
  const titleTone = onPress ? 'primary' : 'secondary';
  const isStacked = useIsTextLarge();
  const valueText = value !== undefined && (
    <Text
      size={size}
      weight={onPress ? 'regular' : 'medium'}
      tone={valueTone ?? (onPress ? 'secondary' : 'primary')}
      className={isStacked ? '' : 'max-w-[55%] text-right'}
    >
      {value}
    </Text>
  );
  return (
    <RowContainer
      labelParts={[title, subtitle, value]}
      onPress={onPress}
      className={`flex-row items-center gap-3 ${onPress ? 'min-h-11' : ''}`}
    >
      {icon && <Icon name={icon} size={22} tone={isDestructive ? 'negative' : 'secondary'} />}
      <View className="flex-1">
        <Text size={size} tone={isDestructive ? 'negative' : titleTone}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text size={13} tone="secondary">
            {subtitle}
          </Text>
        )}
        {isStacked && valueText}
      </View>
      {!isStacked && valueText}
      {onPress && <Icon name="chevron-forward" size={18} />}
    </RowContainer>
  );
}
