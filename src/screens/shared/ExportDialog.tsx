import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../../components/overlays/Dialog';
import { showToast } from '../../components/overlays/toast';
import { useAfterDismissal } from '../../components/overlays/useAfterDismissal';
import { exportCsv, type ExportMethod, type ExportOutcome } from '../../state/exportCsv';
import { useAppDispatch } from '../../state/hooks';

/** Asks where the export should go, runs it, reports it in a toast, and then calls `onClose`. */
export function ExportDialog({ onClose }: { onClose(outcome: ExportOutcome): void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [chosenMethod, setChosenMethod] = useState<ExportMethod>();

  async function runExport(method: ExportMethod) {
    const outcome = await dispatch(exportCsv(method));
    if (outcome === 'exported') showToast({ message: t(`csv.export.done.${method}`) });
    if (outcome === 'failed') showToast({ message: t('csv.export.failed'), isError: true });
    onClose(outcome);
  }

  function chooseMethod(method: ExportMethod) {
    // A large plan takes seconds to encode on a phone.
    showToast({ message: t('csv.export.preparing') });
    setChosenMethod(method);
  }

  // The share sheet and the document dialog are modals too, so this one closes first.
  useAfterDismissal(chosenMethod !== undefined, () => chosenMethod && void runExport(chosenMethod));

  if (chosenMethod) return null;
  return (
    <Dialog
      icon="share-outline"
      title={t('csv.export.title')}
      message={t('csv.export.message')}
      actions={[
        {
          label: t('csv.export.save'),
          icon: 'folder-open-outline',
          onPress: () => chooseMethod('saveFile'),
        },
        {
          label: t('csv.export.share'),
          icon: 'share-social-outline',
          variant: 'tonal',
          onPress: () => chooseMethod('shareFile'),
        },
      ]}
      onCancel={() => onClose('cancelled')}
    />
  );
}
