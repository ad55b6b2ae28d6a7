import { useTranslation } from 'react-i18next';
import { Dialog, type DialogProps } from './Dialog';

interface DeleteDialogProps extends Pick<
  DialogProps,
  'title' | 'message' | 'onCancel' | 'children'
> {
  onDelete(): void;
}

export function DeleteDialog({ onDelete, ...props }: DeleteDialogProps) {
  const { t } = useTranslation();
  return (
    <Dialog
      {...props}
      icon="trash-outline"
      tone="negative"
      actions={[{ label: t('common.delete'), variant: 'destructive', onPress: onDelete }]}
    />
  );
}
