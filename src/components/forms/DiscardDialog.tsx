import { useTranslation } from 'react-i18next';
import { Dialog } from '../overlays/Dialog';

interface DiscardDialogProps {
  onDiscard(): void;
  onKeepEditing(): void;
}

export function DiscardDialog({ onDiscard, onKeepEditing }: DiscardDialogProps) {
  const { t } = useTranslation();
  return (
    <Dialog
      icon="create-outline"
      tone="warning"
      title={t('common.form.discardTitle')}
      message={t('common.form.discardMessage')}
      actions={[{ label: t('common.form.discard'), variant: 'destructive', onPress: onDiscard }]}
      cancelLabel={t('common.form.keepEditing')}
      onCancel={onKeepEditing}
    />
  );
}
