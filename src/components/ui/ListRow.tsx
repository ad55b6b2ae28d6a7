import { SHADOWS } from '../../theme/tokens';
import { Icon } from './Icon';
import { IconCircle, type IconCircleProps } from './IconCircle';
import { RowBody, type RowBodyProps } from './RowBody';
import { RowContainer } from './RowContainer';

export interface ListRowProps extends RowBodyProps, Omit<IconCircleProps, 'size'> {
  onPress?(): void;
  /** Omits the row's own background, for use inside a card or a sheet. */
  isFlat?: boolean;
}

export function ListRow({ icon, tone, color, onPress, isFlat, ...texts }: ListRowProps) {
  const { title, subtitle, value, valueCaption } = texts;
  return (
    <RowContainer
      labelParts={[title, subtitle, value, valueCaption]}
      onPress={onPress}
      className={`flex-row items-center gap-3 rounded-control ${isFlat ? 'py-1' : 'bg-card p-3'}`}
      style={isFlat ? undefined : SHADOWS.card}
    >
      <IconCircle icon={icon} tone={tone} color={color} />
      <RowBody {...texts} />
      {value === undefined && onPress && <Icon name="chevron-forward" size={18} />}
    </RowContainer>
  );
}
