import { useEffect, useMemo, type RefObject } from 'react';
import { AppState, Pressable, StatusBar, StyleSheet, type View } from 'react-native';
import { Dropdown } from 'react-native-element-dropdown';
import { useThemeColors } from '../../theme/theme';
import { ThemeScope } from '../../theme/ThemeScope';
import { MAX_CONTROL_FONT_SCALE, RADII, SHADOWS } from '../../theme/tokens';
import { ColorDot } from '../ui/ColorDot';
import { Icon } from '../ui/Icon';
import type { Option } from '../ui/option';
import { Text } from '../ui/Text';
import { useAnchoredDropdown } from './useAnchoredDropdown';

export interface MenuEntry extends Omit<Option<unknown>, 'value'> {
  /** Undefined for an entry that is an action instead of a choice. */
  isSelected?: boolean;
  onPress(): void;
}

interface PickerMenuProps {
  label: string;
  entries: readonly MenuEntry[];
  anchorRef: RefObject<View | null>;
  onClose(): void;
}

function MenuRow({ entry }: { entry: MenuEntry }) {
  const { label, icon, color, isSelected, onPress } = entry;
  const isAction = isSelected === undefined;
  return (
    <ThemeScope>
      <Pressable
        role={isAction ? 'button' : 'radio'}
        aria-label={entry.accessibilityLabel ?? label}
        aria-checked={isSelected}
        onPress={onPress}
        className={`min-h-12 flex-row items-center gap-2 border-border px-3 py-2 active:bg-inset ${isAction ? 'border-t' : ''} ${isSelected ? 'bg-positive-tint' : ''}`}
      >
        {color !== undefined && <ColorDot color={color} />}
        {icon && <Icon name={icon} size={18} tone={isAction ? 'positive' : 'secondary'} />}
        <Text
          size={14}
          weight={isSelected === false ? 'regular' : 'medium'}
          tone={isAction ? 'positive' : 'primary'}
          numberOfLines={3}
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          className="min-w-0 flex-1"
        >
          {label}
        </Text>
        {isSelected && <Icon name="checkmark" size={18} tone="positive" />}
      </Pressable>
    </ThemeScope>
  );
}

/**
 * A dropdown list that is open while it is mounted, anchored to its parent view. The library's own
 * trigger and rows have no accessibility role, so `Picker` and `MenuRow` replace them.
 */
export function PickerMenu({ label, entries, anchorRef, onClose }: PickerMenuProps) {
  const colors = useThemeColors();
  const { dropdownRef, position } = useAnchoredDropdown(anchorRef);
  // On iOS, a sheet that is unmounted together with its open menu stays presented and blocks all
  // touches. The app is inactive before the lock hides sheets, so the menu closes then.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', onClose);
    return () => subscription.remove();
  }, [onClose]);
  const data = useMemo(() => entries.map((entry, index) => ({ entry, index })), [entries]);

  return (
    <Dropdown
      ref={dropdownRef}
      data={data}
      labelField="label"
      valueField="index"
      placeholder=""
      dropdownPosition={position}
      mode="auto"
      inverted={false}
      autoScroll={false}
      maxHeight={360}
      renderRightIcon={() => null}
      renderItem={({ entry }: { entry: MenuEntry }) => <MenuRow entry={entry} />}
      onChange={({ entry }: { entry: MenuEntry }) => entry.onPress()}
      onBlur={onClose}
      flatListProps={{ role: 'radiogroup', accessibilityLabel: label, initialNumToRender: 16 }}
      style={StyleSheet.absoluteFill}
      containerStyle={{
        ...SHADOWS.raised,
        // The library adds Android's status bar to a position that already includes it.
        top: -(StatusBar.currentHeight ?? 0),
        overflow: 'hidden',
        marginVertical: 4,
        borderWidth: 1,
        borderRadius: RADII.control,
        borderColor: colors.border,
        backgroundColor: colors.card,
      }}
    />
  );
}
