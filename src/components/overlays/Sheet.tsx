import { useEffect, useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import BottomSheet from 'react-native-raw-bottom-sheet';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useThemeColors } from '../../theme/theme';
import { ThemeScope } from '../../theme/ThemeScope';
import {
  FIXED_COLORS,
  MAX_CONTROL_FONT_SCALE,
  MOTION_DURATION_MS,
  RADII,
} from '../../theme/tokens';
import { useLatest } from '../hooks/useLatest';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { useIsPresented } from './OverlayProvider';

const DRAG_HANDLE_HEIGHT = 25;
const MIN_TOP_GAP = 32;
const HEADER_TEXT_PROPS = { numberOfLines: 2, maxFontSizeMultiplier: MAX_CONTROL_FONT_SCALE };

export interface SheetProps {
  title: string;
  subtitle?: string;
  /** Called after the user dismisses the sheet. The owner then unmounts it. */
  onClose(): void;
  /** Controls beside the close button. */
  headerActions?: ReactNode;
  /** Actions pinned under the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
}

function PresentedSheet({ title, subtitle, onClose, headerActions, footer, children }: SheetProps) {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const insets = useSafeAreaInsets();
  const topGap = insets.top + MIN_TOP_GAP;
  const maxHeight = useWindowDimensions().height - topGap;
  const sheetRef = useRef<ComponentRef<typeof BottomSheet>>(null);
  const [headerHeight, setHeaderHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const [footerHeight, setFooterHeight] = useState(0);
  const fullHeight = Math.ceil(DRAG_HANDLE_HEIGHT + headerHeight + contentHeight + footerHeight);
  const height = Math.min(fullHeight, maxHeight);

  // `open` animates to the current `height`, so it also resizes a sheet that is already open.
  useEffect(() => sheetRef.current?.open(), [height]);

  // The library's drag handler keeps the `onClose` of its first render.
  const onCloseRef = useLatest(onClose);
  const closeSheet = () => sheetRef.current?.close();

  return (
    <BottomSheet
      ref={sheetRef}
      height={height}
      openDuration={MOTION_DURATION_MS}
      draggable
      closeOnPressBack
      onClose={() => onCloseRef.current()}
      customModalProps={{
        'aria-label': title,
        statusBarTranslucent: true,
        navigationBarTranslucent: true,
      }}
      customAvoidingViewProps={{ behavior: 'padding', keyboardVerticalOffset: -insets.bottom }}
      customStyles={{
        wrapper: { backgroundColor: FIXED_COLORS.scrim, paddingTop: topGap },
        draggableIcon: { backgroundColor: colors.outline },
        container: {
          flexShrink: 1,
          backgroundColor: colors.card,
          borderTopLeftRadius: RADII.sheet,
          borderTopRightRadius: RADII.sheet,
        },
      }}
    >
      <ThemeScope className="flex-1" onAccessibilityEscape={closeSheet}>
        <View
          className="flex-row items-center pb-2 pl-4 pr-2"
          onLayout={(event) => setHeaderHeight(event.nativeEvent.layout.height)}
        >
          <View className="flex-1">
            <Text role="heading" size={18} weight="bold" {...HEADER_TEXT_PROPS}>
              {title}
            </Text>
            {subtitle !== undefined && (
              <Text size={13} tone="secondary" {...HEADER_TEXT_PROPS}>
                {subtitle}
              </Text>
            )}
          </View>
          {headerActions}
          <IconButton icon="close" label={t('common.close')} onPress={closeSheet} />
        </View>
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          onContentSizeChange={(_, measuredHeight) => setContentHeight(measuredHeight)}
        >
          <View className="gap-3 px-4 py-1">{children}</View>
        </ScrollView>
        <View
          className={`gap-2 px-4 ${footer ? 'pt-3' : ''}`}
          style={{ paddingBottom: insets.bottom + 12 }}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        >
          {footer}
        </View>
      </ThemeScope>
    </BottomSheet>
  );
}

/**
 * A bottom sheet that is open while it is mounted. Its children unmount whenever the lock or a
 * later overlay hides it, so state and other overlays belong in the component that renders it.
 */
export function Sheet(props: SheetProps) {
  return useIsPresented() ? <PresentedSheet {...props} /> : null;
}
