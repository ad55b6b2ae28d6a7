import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, View } from 'react-native';
import { useIsTextLarge } from '../../theme/largeText';
import { MAX_CONTROL_FONT_SCALE, MAX_FONT_SCALE } from '../../theme/tokens';
import { ColorDot } from '../ui/ColorDot';
import { Icon, type IconName } from '../ui/Icon';
import type { SingleChoiceProps } from '../ui/option';
import { joinLabelParts } from '../ui/RowContainer';
import { Text } from '../ui/Text';
import { useAreOverlaysHidden } from './OverlayProvider';
import { PickerMenu, type MenuEntry } from './PickerMenu';
import { useAfterDismissal } from './useAfterDismissal';

const VARIANT_CLASSES = {
  field: 'min-h-12 border-outline bg-card',
  invalidField: 'min-h-12 border-negative bg-card',
  filter: 'min-h-11 border-border bg-card',
  scenarioFilter: 'min-h-11 border-scenario bg-scenario-tint',
};

export interface PickerProps<Value> extends SingleChoiceProps<Value> {
  variant?: keyof typeof VARIANT_CLASSES;
  icon?: IconName;
  /** A last entry that does something other than choosing, such as "Manage accounts". */
  action?: Pick<MenuEntry, 'label' | 'icon' | 'onPress'>;
}

export function Picker<Value>(props: PickerProps<Value>) {
  const { label, options, value, onChange, variant = 'field', icon, action } = props;
  const { t } = useTranslation();
  const anchorRef = useRef<View>(null);
  const [isOpen, setIsOpen] = useState(false);
  const isHidden = useAreOverlaysHidden();
  const isTextLarge = useIsTextLarge();
  const selected = options.find((option) => option.value === value);
  const selectedLabel = selected?.label ?? t('common.form.choose');
  const isFilter = variant === 'filter' || variant === 'scenarioFilter';

  // The action may present a modal of its own.
  const [isActionPending, setIsActionPending] = useState(false);
  useAfterDismissal(isActionPending, () => {
    setIsActionPending(false);
    action?.onPress();
  });

  function openMenu() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function closeMenu() {
    setIsOpen(false);
  }

  function listEntries(): MenuEntry[] {
    const choices = options.map((option) => ({
      ...option,
      isSelected: option === selected,
      onPress() {
        closeMenu();
        onChange(option.value);
      },
    }));
    if (!action) return choices;
    const runAction = () => {
      closeMenu();
      setIsActionPending(true);
    };
    return [...choices, { ...action, onPress: runAction }];
  }

  const entries = listEntries();
  return (
    <View ref={anchorRef} collapsable={false}>
      <Pressable
        role="button"
        aria-label={joinLabelParts([label, selectedLabel])}
        aria-expanded={isOpen}
        // The library's list is a single element to VoiceOver, so each entry is also an action here.
        accessibilityActions={entries.map((entry, index) => ({
          name: String(index),
          label: entry.label,
        }))}
        onAccessibilityAction={(event) => entries[Number(event.nativeEvent.actionName)]?.onPress()}
        onPress={openMenu}
        className={`flex-row items-center gap-1.5 rounded-control border px-3 active:opacity-70 ${VARIANT_CLASSES[variant]}`}
      >
        {icon && !isTextLarge && <Icon name={icon} size={18} />}
        {selected?.color !== undefined && <ColorDot color={selected.color} />}
        <Text
          size={isFilter ? 14 : 16}
          weight={isFilter ? 'medium' : 'regular'}
          tone={selected ? 'primary' : 'secondary'}
          numberOfLines={isFilter ? 1 : 2}
          maxFontSizeMultiplier={isFilter ? MAX_CONTROL_FONT_SCALE : MAX_FONT_SCALE}
          className="min-w-0 flex-1"
        >
          {selectedLabel}
        </Text>
        <Icon name="chevron-down" size={16} />
      </Pressable>
      {isOpen && !isHidden && (
        <PickerMenu label={label} entries={entries} anchorRef={anchorRef} onClose={closeMenu} />
      )}
    </View>
  );
}
