import { Icon } from '../../../components/ui/Icon';
import { RowContainer } from '../../../components/ui/RowContainer';
import { Text } from '../../../components/ui/Text';

/** The footer of a callout tile, which opens an answer. */
export function TileOffer({ label, onPress }: { label: string; onPress(): void }) {
  return (
    <RowContainer
      labelParts={[label]}
      onPress={onPress}
      className="min-h-11 flex-row items-center gap-1 border-t border-border py-2 pl-3 pr-2"
    >
      <Text size={13} weight="medium" tone="positive" className="flex-1">
        {label}
      </Text>
      <Icon name="chevron-forward" size={16} tone="positive" />
    </RowContainer>
  );
}
