import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../../components/overlays/Dialog';
import { Button, type ButtonProps } from '../../components/ui/Button';
import { CheckRow } from '../../components/ui/CheckRow';
import { Notice } from '../../components/ui/Notice';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { eraseAllData } from '../../state/persistence/eraseAllData';

interface DialogText {
  title?: string;
  message?: string;
}

function ConfirmationDialog({ title, message, onCancel }: DialogText & { onCancel(): void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isErasing = useAppSelector((state) => state.storage.isErasing);
  const [isAcknowledged, setIsAcknowledged] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  const eraseAction: ButtonProps = {
    label: t('storage.erase.confirm'),
    variant: 'destructive',
    isDisabled: !isAcknowledged || isErasing,
    onPress: async () => setHasFailed(!(await dispatch(eraseAllData()))),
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
      <CheckRow
        title={t('storage.erase.acknowledgement')}
        isChecked={isAcknowledged}
        onPress={() => setIsAcknowledged(!isAcknowledged)}
      />
      {hasFailed && <Notice tone="negative" message={t('storage.erase.failed')} />}
    </Dialog>
  );
}

type EraseButtonProps = DialogText & Partial<Pick<ButtonProps, 'label' | 'variant'>>;

/** Erases all data from a screen on which Settings cannot be reached. */
export function EraseButton({
  label,
  variant = 'destructiveText',
  ...dialogText
}: EraseButtonProps) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        label={label ?? t('storage.erase.action')}
        variant={variant}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmationDialog {...dialogText} onCancel={() => setIsConfirming(false)} />
      )}
    </>
  );
}
