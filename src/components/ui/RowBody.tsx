import { View } from 'react-native';
import { useIsTextLarge } from '../../theme/largeText';
import { FittedText } from './FittedText';
import { Text, type TextTone } from './Text';

/** A longer value leaves too little room for a title beside it. */
const MAX_INLINE_VALUE_LENGTH = 11;

export interface RowBodyProps {
  title: string;
  /** Never truncates `title`, for a sentence that ends in a date or an amount. */
  isSentence?: boolean;
  subtitle?: string;
  value?: string;
  valueTone?: TextTone;
  /** A second, smaller line under `value`. */
  valueCaption?: string;
}

/** The texts of a `flex-row`. The value is at the right, or under the title if it needs the room. */
export function RowBody(props: RowBodyProps & { isSubdued?: boolean }) {
  const { title, subtitle, value, valueTone, valueCaption, isSubdued } = props;
  const isStacked = useIsTextLarge() || (value?.length ?? 0) > MAX_INLINE_VALUE_LENGTH;
  const valueTexts = value !== undefined && (
    <View className={isStacked ? 'items-start' : 'max-w-[45%] items-end'}>
      <FittedText capacity={24} weight={isSubdued ? 'medium' : 'bold'} tone={valueTone}>
        {value}
      </FittedText>
      {valueCaption !== undefined && (
        <Text size={12} tone="secondary" className={isStacked ? '' : 'text-right'}>
          {valueCaption}
        </Text>
      )}
    </View>
  );
  return (
    <>
      <View className="flex-1">
        <Text
          weight={isSubdued ? 'regular' : 'medium'}
          numberOfLines={props.isSentence ? undefined : 4}
        >
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text size={13} tone="secondary" numberOfLines={8}>
            {subtitle}
          </Text>
        )}
        {isStacked && valueTexts}
      </View>
      {!isStacked && valueTexts}
    </>
  );
}
