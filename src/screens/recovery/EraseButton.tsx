import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '../../components/ui/Button';
import { EraseDialog, type EraseDialogProps } from '../shared/EraseDialog';

type EraseButtonProps = Pick<EraseDialogProps, 'title' | 'message'> &
  Partial<Pick<ButtonProps, 'label' | 'variant'>>;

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
      {isConfirming && <EraseDialog {...dialogText} onCancel={() => setIsConfirming(false)} />}
    </>
  );
}
