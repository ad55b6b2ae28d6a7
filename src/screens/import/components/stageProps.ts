import type { StackScreenProps } from '../../../components/layout/StackScreen';

/** Each stage of an import fills the screen, and brings its own footer. */
export interface StageProps {
  header: Omit<StackScreenProps, 'footer' | 'children'>;
}
