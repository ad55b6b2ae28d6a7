import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../../../components/overlays/Dialog';
import { showToast } from '../../../components/overlays/toast';
import { Notice } from '../../../components/ui/Notice';
import { ValueRow } from '../../../components/ui/ValueRow';
import { useAppDispatch } from '../../../state/hooks';
import { eraseAllData } from '../../../state/persistence/eraseAllData';
import { ExportDialog } from '../../shared/ExportDialog';
import { useLastExportText } from '../useLastExportText';
import { SettingsCard } from './SettingsCard';

export function EraseSection() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const lastExportText = useLastExportText();
  const [openDialog, setOpenDialog] = useState<'erase' | 'export'>();

  async function eraseData() {
    setOpenDialog(undefined);
    const isErased = await dispatch(eraseAllData());
    showToast({
      message: t(isErased ? 'settings.erased' : 'storage.erase.failed'),
      isError: !isErased,
    });
  }

  return (
    <>
      <SettingsCard>
        <ValueRow
          isDestructive
          icon="trash-outline"
          title={t('storage.erase.action')}
          onPress={() => setOpenDialog('erase')}
        />
      </SettingsCard>
      {openDialog === 'erase' && (
        <Dialog
          icon="trash-outline"
          tone="negative"
          title={t('storage.erase.title')}
          message={t('storage.erase.message')}
          actions={[
            {
              label: t('settings.exportFirst'),
              variant: 'tonal',
              onPress: () => setOpenDialog('export'),
            },
            { label: t('storage.erase.confirm'), variant: 'destructive', onPress: eraseData },
          ]}
          onCancel={() => setOpenDialog(undefined)}
        >
          <Notice icon="share-outline" message={lastExportText} />
        </Dialog>
      )}
      {openDialog === 'export' && (
        // Erasing is offered again only once the backup exists.
        <ExportDialog
          onClose={(outcome) => setOpenDialog(outcome === 'exported' ? 'erase' : undefined)}
        />
      )}
    </>
  );
}
