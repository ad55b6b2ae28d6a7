import { useState } from 'react';
import { Sheet, type SheetProps } from '../overlays/Sheet';
import { DiscardDialog } from './DiscardDialog';
import { SaveBar, type SaveBarProps } from './SaveBar';

type FormSheetProps<Input, Result> = SaveBarProps<Input, Result> & Omit<SheetProps, 'footer'>;

/** A `Sheet` with Save pinned, which asks before unsaved edits are discarded. */
export function FormSheet<Input, Result>(props: FormSheetProps<Input, Result>) {
  const { title, subtitle, headerActions, onClose, children, ...saveBar } = props;
  const [isDiscardDialogOpen, setIsAskingToDiscard] = useState(false);
  if (isDiscardDialogOpen) {
    return <DiscardDialog onDiscard={onClose} onKeepEditing={() => setIsAskingToDiscard(false)} />;
  }
  return (
    <Sheet
      title={title}
      subtitle={subtitle}
      headerActions={headerActions}
      footer={<SaveBar {...saveBar} />}
      onClose={() => (saveBar.form.hasUnsavedEdits() ? setIsAskingToDiscard(true) : onClose())}
    >
      {children}
    </Sheet>
  );
}
