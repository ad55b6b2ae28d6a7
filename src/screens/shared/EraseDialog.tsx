import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../../components/overlays/Dialog';
import { showToast } from '../../components/overlays/toast';
import type { ButtonProps } from '../../components/ui/Button';
import { CheckRow } from '../../components/ui/CheckRow';
import { Notice } from '../../components/ui/Notice';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { eraseAllData } from '../../state/persistence/eraseAllData';

export interface EraseDialogProps {
  title?: string;
  message?: string;
  onCancel(): void;
  /** Shown above the acknowledgement. */
  children?: ReactNode;
}

/** Erases all data once the user acknowledges it. Success restarts the app, which unmounts this. */
export function EraseDialog({ title, message, onCancel, children }: EraseDialogProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isErasing = useAppSelector((state) => state.storage.isErasing);
  const [isAcknowledged, setIsAcknowledged] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);

  async function eraseData() {
    const isErased = await dispatch(eraseAllData());
    setHasFailed(!isErased);
    if (isErased) showToast({ message: t('storage.erase.done') });
  }

  const eraseAction: ButtonProps = {
    label: t('storage.erase.confirm'),
    variant: 'destructive',
    isDisabled: !isAcknowledged || isErasing,
    onPress: eraseData,
  };
  return (
    <Dialog
      icon="trash-outline"
      tone="negative"
      title={title ?? t('storage.erase.title')}
      message={message ?? t('storage.erase.message')}
      actions={[eraseAction]}
      onCancel={onCancel}
    >
      {children}
      <CheckRow
        title={t('storage.erase.acknowledgement')}
        isChecked={isAcknowledged}
        onPress={() => setIsAcknowledged(!isAcknowledged)}
      />
      {hasFailed && <Notice tone="negative" message={t('storage.erase.failed')} />}
    </Dialog>
  );
}
