import { useEffect, useReducer, useRef, useState, type RefObject } from 'react';
import { Dimensions, Keyboard, type View } from 'react-native';
import type { IDropdownRef } from 'react-native-element-dropdown';

/** Opens the dropdown that is given `dropdownRef`, on the side of the anchor with more space. */
export function useAnchoredDropdown(anchorRef: RefObject<View | null>) {
  const dropdownRef = useRef<IDropdownRef>(null);
  const [position, setPosition] = useState<'top' | 'bottom'>('bottom');

  // A sheet moves down when the keyboard hides. Android moves it only in the render that follows
  // the event, so the anchor is measured in an effect of that render instead of in the listener.
  const [keyboardHideCount, countKeyboardHide] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidHide', () => countKeyboardHide());
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    anchorRef.current?.measureInWindow((_, top) => {
      setPosition(top > Dimensions.get('window').height / 2 ? 'top' : 'bottom');
      // `open` measures too, so it also moves a dropdown that is already open.
      dropdownRef.current?.open();
    });
  }, [anchorRef, keyboardHideCount]);

  return { dropdownRef, position };
}
