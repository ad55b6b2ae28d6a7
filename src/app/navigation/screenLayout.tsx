import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StateMirror } from '../../state/StateMirror';

/** Holds a hidden screen at the state it last showed, so that an edit renders only one screen. */
function PausedWhileHidden({ children }: { children: ReactNode }) {
  return <StateMirror isPaused={!useIsFocused()}>{children}</StateMirror>;
}

/** The `screenLayout` of both navigators. */
export function renderScreenLayout({ children }: { children: ReactNode }) {
  return <PausedWhileHidden>{children}</PausedWhileHidden>;
}
