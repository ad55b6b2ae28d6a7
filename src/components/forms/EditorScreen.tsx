import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { ScreenScroll } from '../layout/screenContent';
import { StackScreen, type StackScreenProps } from '../layout/StackScreen';
import { DiscardDialog } from './DiscardDialog';
import { SaveBar, type SaveBarProps } from './SaveBar';
import type { EditorForm } from './useEditorForm';

function UnsavedEditsGuard<Input, Result>({ form }: { form: EditorForm<Input, Result> }) {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction>();
  usePreventRemove(useFormState({ control: form.control }).isDirty, ({ data }) => {
    if (form.hasUnsavedEdits()) setPendingAction(data.action);
    else navigation.dispatch(data.action);
  });
  if (!pendingAction) return null;
  return (
    <DiscardDialog
      onDiscard={() => {
        setPendingAction(undefined);
        navigation.dispatch(pendingAction);
      }}
      onKeepEditing={() => setPendingAction(undefined)}
    />
  );
}

/** Returns the function that leaves an editor after saving or deleting, without asking. */
export function useCloseEditor(form: { markSaved(): void }): () => void {
  const navigation = useNavigation();
  return () => {
    form.markSaved();
    if (navigation.isFocused()) navigation.goBack();
  };
}

interface EditorScreenProps<Input, Result>
  extends SaveBarProps<Input, Result>, Pick<StackScreenProps, 'title' | 'subtitle' | 'action'> {
  children: ReactNode;
}

/** A scrolling form with Save pinned, which asks before unsaved edits are discarded. */
export function EditorScreen<Input, Result>(props: EditorScreenProps<Input, Result>) {
  const { title, subtitle, action, children, ...saveBar } = props;
  return (
    <StackScreen
      title={title}
      subtitle={subtitle}
      action={action}
      footer={<SaveBar {...saveBar} />}
    >
      <ScreenScroll>{children}</ScreenScroll>
      <UnsavedEditsGuard form={saveBar.form} />
    </StackScreen>
  );
}
